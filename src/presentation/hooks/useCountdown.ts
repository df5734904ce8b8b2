import { useEffect, useReducer } from 'react';

/** Returns the seconds until `endsAt` (Unix time in milliseconds), and renders again each second. */
export function useCountdown(endsAt: number): number {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingSec = Math.max(Math.ceil((endsAt - Date.now()) / 1000), 0);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(requestRender, 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSec;
}
