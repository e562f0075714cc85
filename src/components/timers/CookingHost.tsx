import { useEffect, type ReactElement } from 'react';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { usePersistedStore } from '../../hooks/usePersistedStore';
import {
  useNotificationTaps,
  useTimerAlarm,
  useTimerClock,
  useTimerNotifications,
} from '../../hooks/useTimerEffects';
import { removeExpiredProgress, useCookingProgressStore } from '../../stores/cookingProgressStore';
import { useTimerStore } from '../../stores/timerStore';

/** Restores the account's timers and cooking progress, and runs the timers. Mount it once. */
export function CookingHost(): ReactElement | null {
  const areTimersLoaded = usePersistedStore('timers', useTimerStore);
  const isProgressLoaded = usePersistedStore('cookingProgress', useCookingProgressStore);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isProgressLoaded && isInForeground) {
      removeExpiredProgress();
    }
  }, [isInForeground, isProgressLoaded]);

  // Before the timers are loaded, the effects would remove their notifications.
  return areTimersLoaded ? <TimerEffects /> : null;
}

function TimerEffects(): null {
  useTimerClock();
  useTimerNotifications();
  useNotificationTaps();
  useTimerAlarm();
  return null;
}
