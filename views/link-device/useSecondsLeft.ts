import {useEffect, useReducer} from 'react';

/** Returns the whole seconds until `deadline`, in epoch milliseconds, and updates each second. */
export const useSecondsLeft = (deadline: number): number => {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const secondsLeft = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  const isRunning = secondsLeft > 0;
  useEffect(() => {
    const timer = isRunning ? setInterval(rerender, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);
  return secondsLeft;
};
