import {createTransitionGuard} from './transitionGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startEndlessTransition = () => new Promise(() => {});

test('a transition with another key is not held back', async () => {
  const runTransition = createTransitionGuard();
  const startTransition = jest.fn();
  runTransition('close editor', startEndlessTransition);

  await runTransition('close detail', startTransition);

  expect(startTransition).toHaveBeenCalled();
});

test('a transition that never settles stops blocking after 2 seconds', async () => {
  const runTransition = createTransitionGuard();
  const startTransition = jest.fn();
  runTransition('open', startEndlessTransition);
  await jest.advanceTimersByTimeAsync(2000);

  await runTransition('open', startTransition);

  expect(startTransition).toHaveBeenCalled();
});

test('a failed transition can be repeated', async () => {
  const runTransition = createTransitionGuard();
  const startTransition = jest.fn().mockRejectedValue(new Error('No stack'));

  await expect(runTransition('open', startTransition)).rejects.toThrow();
  await expect(runTransition('open', startTransition)).rejects.toThrow();
});
