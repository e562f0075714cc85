import { useScreenWakeLock } from '../../hooks/ui/useScreenWakeLock';

/** `useScreenWakeLock` for a condition: the display stays on while this is rendered. */
export function ScreenWakeLock(): null {
  useScreenWakeLock();
  return null;
}
