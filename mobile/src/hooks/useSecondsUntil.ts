import { useEffect, useReducer } from 'react';

/** Counts down to a moment on this device's clock, in milliseconds since the epoch. */
export function useSecondsUntil(deadline: number): number {
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  const running = seconds > 0;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(redraw, 1000);
    return () => clearInterval(timer);
  }, [running]);
  return seconds;
}
