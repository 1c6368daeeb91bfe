/** Runs a synchronous `action` with `Date.now()` shifted by `offsetMs`. */
export const runWithClockOffset = (offsetMs: number, action: () => unknown) => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + offsetMs);
  try {
    action();
  } finally {
    clock.mockRestore();
  }
};

export const HOUR_MS = 3_600_000;
