import {act, renderHook} from '@testing-library/react-native';
import {STALL_TIMEOUT_MS, useStallTimeout} from './useStallTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const renderStallTimeout = (frameIntervalMs: number | null) => {
  const onStall = jest.fn();
  const {result} = renderHook(() => useStallTimeout(frameIntervalMs, onStall));
  return {onStall, reportFrame: () => act(result.current.reportFrame)};
};

test('a camera that never sends a frame stalls', () => {
  const {onStall} = renderStallTimeout(60_000);

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(onStall).toHaveBeenCalled();
});

test('a stream that stops sending frames stalls', () => {
  const {onStall, reportFrame} = renderStallTimeout(0);
  reportFrame();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(onStall).toHaveBeenCalled();
});

test('the wait between two stills is not a stall', () => {
  const {onStall, reportFrame} = renderStallTimeout(60_000);

  for (let count = 0; count < 3; count++) {
    reportFrame();
    jest.advanceTimersByTime(61_000);
  }

  expect(onStall).not.toHaveBeenCalled();
});

test('a page that has loaded never stalls', () => {
  const {onStall, reportFrame} = renderStallTimeout(null);
  reportFrame();

  jest.advanceTimersByTime(100 * STALL_TIMEOUT_MS);

  expect(onStall).not.toHaveBeenCalled();
});
