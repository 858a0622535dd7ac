import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toWarsawTime, type WarsawTime } from '@/utils/warsawTime';

const MINUTE_MS = 60_000;

let snapshot = { minuteIndex: 0, now: toWarsawTime(0) };

function getNow(): WarsawTime {
  const minuteIndex = Math.floor(Date.now() / MINUTE_MS);
  if (minuteIndex !== snapshot.minuteIndex)
    snapshot = { minuteIndex, now: toWarsawTime(Date.now()) };
  return snapshot.now;
}

function subscribeToMinutes(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    onChange();
  }
  scheduleTick();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Warsaw wall-clock time. Re-renders every minute and on resume. */
export function useNow(): WarsawTime {
  return useSyncExternalStore(subscribeToMinutes, getNow);
}

/** The Warsaw date. Re-renders when it changes, at midnight or on resume. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToMinutes, () => getNow().date);
}
