import { useEffect, useEffectEvent, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts down to a wall-clock deadline, so that time passes while the app is suspended too. */
export function useCountdown(initialSeconds: number, onFinish: () => void) {
  const [totalSeconds, setTotalSeconds] = useState(initialSeconds);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const [deadline, setDeadline] = useState<number>();
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (deadline === undefined) return;
    const interval = setInterval(() => {
      const seconds = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
      setRemainingSeconds(seconds);
      if (seconds === 0) {
        clearInterval(interval);
        setDeadline(undefined);
        handleFinish();
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deadline]);

  return {
    totalSeconds,
    remainingSeconds,
    isRunning: deadline !== undefined,
    startCountdown() {
      const seconds = remainingSeconds || totalSeconds;
      setRemainingSeconds(seconds);
      setDeadline(Date.now() + seconds * 1000);
    },
    pauseCountdown: () => setDeadline(undefined),
    resetCountdown(seconds: number) {
      setDeadline(undefined);
      setTotalSeconds(seconds);
      setRemainingSeconds(seconds);
    },
  };
}
