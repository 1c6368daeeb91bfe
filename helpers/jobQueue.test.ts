import {createJobQueue} from './jobQueue';

test('a job starts after the previous one has finished', async () => {
  const enqueueJob = createJobQueue();
  const events: string[] = [];

  enqueueJob(async () => {
    await new Promise(resolve => setTimeout(() => resolve(null), 0));
    events.push('first finished');
  });
  await enqueueJob(async () => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

test('a rejected job does not block the next', async () => {
  const enqueueJob = createJobQueue();

  enqueueJob(() => Promise.reject(new Error('The first job failed.')));

  await expect(enqueueJob(async () => 'second')).resolves.toBe('second');
});
