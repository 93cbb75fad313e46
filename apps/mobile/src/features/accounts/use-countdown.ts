import { useEffect, useState } from "react";

interface Countdown {
  readonly remainingSeconds: number;
  readonly restartCountdown: () => void;
}

/** Reads the clock on every tick, because timers pause while the user is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
      if (elapsedSeconds >= durationSeconds) clearInterval(timer);
    }, 1000);
    return () => clearInterval(timer);
  }, [startTime, durationSeconds]);

  function restartCountdown(): void {
    setStartTime(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
