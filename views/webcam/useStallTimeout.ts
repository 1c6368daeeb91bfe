import {useCallback, useEffect, useEffectEvent, useState} from 'react';

export const STALL_TIMEOUT_MS = 15_000;

/**
 * Calls `onStall` when no frame arrives within `STALL_TIMEOUT_MS` of when it
 * is due. `frameIntervalMs` is null for a source that reports only its first frame.
 */
export const useStallTimeout = (
  frameIntervalMs: number | null,
  onStall: () => void,
) => {
  const [frameCount, setFrameCount] = useState(0);
  const handleStall = useEffectEvent(onStall);
  useEffect(() => {
    const dueInMs = frameCount === 0 ? 0 : frameIntervalMs;
    if (dueInMs === null) {
      return;
    }
    const timer = setTimeout(() => handleStall(), dueInMs + STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [frameCount, frameIntervalMs]);
  const reportFrame = useCallback(() => setFrameCount(count => count + 1), []);
  return {hasFrame: frameCount > 0, reportFrame};
};
