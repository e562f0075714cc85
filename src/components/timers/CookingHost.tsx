import { useEffect, type ReactElement } from 'react';
import { useNotificationPermission } from '../../hooks/timers/useNotificationPermission';
import {
  useNotificationTaps,
  useTimerAlarm,
  useTimerClock,
  useTimerNotifications,
} from '../../hooks/timers/useTimerEffects';
import { useTimers } from '../../hooks/timers/useTimers';
import { useIsInForeground } from '../../hooks/ui/useIsInForeground';
import { usePersistedStore } from '../../hooks/usePersistedStore';
import { getTimerStatus, isAlarmDue } from '../../services/timers/timer';
import { removeExpiredProgress, useCookingProgressStore } from '../../stores/cookingProgressStore';
import { useTimerClockStore, useTimerStore } from '../../stores/timerStore';
import { ScreenWakeLock } from '../ui';
import { FinishedTimerOverlay } from './FinishedTimerOverlay';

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
  if (!areTimersLoaded) return null;
  return (
    <>
      <TimerEffects />
      <FinishedTimerOverlay />
    </>
  );
}

function TimerEffects(): ReactElement | null {
  useTimerClock();
  useTimerNotifications();
  useNotificationTaps();
  useTimerAlarm();

  const permission = useNotificationPermission();
  const timers = useTimers();
  const hasPendingAlarm = useTimerClockStore(({ now }) =>
    timers.some((timer) => getTimerStatus(timer, now) === 'running' || isAlarmDue(timer, now))
  );
  // Without notifications only the in-app alarm rings, and auto-lock would suspend it.
  return permission === 'denied' && hasPendingAlarm ? <ScreenWakeLock /> : null;
}
