import {computeBackoffDelayMs} from './backoff';

const BACKOFF = {firstDelayMs: 1000, maxDelayMs: 5000};

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 1000],
  [2, 4000],
  [3, 5000],
  [2000, 5000],
])('after %i retries the delay is %i ms', (retryCount, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(computeBackoffDelayMs(BACKOFF, retryCount)).toBe(expectedDelayMs);
});

test('jitter shortens the delay by at most a quarter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(computeBackoffDelayMs(BACKOFF, 0)).toBe(750);
});
