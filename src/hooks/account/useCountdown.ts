import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts down from mount by the clock, so time spent in the background counts too. */
export function useCountdown(durationSeconds: number): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const startTime = Date.now();
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, 1000);
    return () => clearInterval(intervalId);
  }, [isRunning, durationSeconds]);

  return { remainingSeconds, restartCountdown: () => setRemainingSeconds(durationSeconds) };
}
