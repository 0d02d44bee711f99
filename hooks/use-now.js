import { useEffect, useState } from 'react';
import { useForegroundEffect } from './use-foreground-effect.js';

/** The current time in milliseconds, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 30_000) {
  const [nowMs, setNowMs] = useState(Date.now);
  useForegroundEffect(() => setNowMs(Date.now()));

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return nowMs;
}
