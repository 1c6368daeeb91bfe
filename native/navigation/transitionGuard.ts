/** The library never settles a command whose target screen or activity is gone. */
const MAX_TRANSITION_MS = 2000;

/**
 * Returns a function that runs `startTransition` unless one with the same `key` is in progress.
 * A screen takes taps until its transition ends, and the library executes each command it gets.
 */
export const createTransitionGuard = () => {
  const activeKeys = new Set<string>();
  return async (key: string, startTransition: () => Promise<unknown>) => {
    if (activeKeys.has(key)) {
      return;
    }
    activeKeys.add(key);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<void>(resolve => {
      timer = setTimeout(resolve, MAX_TRANSITION_MS);
    });
    try {
      await Promise.race([startTransition(), timeout]);
    } finally {
      clearTimeout(timer);
      activeKeys.delete(key);
    }
  };
};
