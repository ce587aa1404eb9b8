import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

type Countdown = { remainingSeconds: number; restartCountdown: () => void };

/** Counts by the clock rather than by ticks, because timers pause while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTimeMs) / millisecondsInSecond);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [durationSeconds, isRunning, startTimeMs]);

  const restartCountdown = () => {
    setStartTimeMs(Date.now());
    setRemainingSeconds(durationSeconds);
  };
  return { remainingSeconds, restartCountdown };
}
