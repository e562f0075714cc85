import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while the calling component is mounted. */
export function useScreenWakeLock(): void {
  // Releasing the lock rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
