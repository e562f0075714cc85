import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  // Timers are suspended while the app is in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Derives a slowly changing value from the current time, and re-renders only when it changes. */
export function useClockValue<Value extends string | number | null>(
  getValue: (now: Date) => Value
): Value {
  return useSyncExternalStore(subscribeToClock, () => getValue(new Date()));
}
