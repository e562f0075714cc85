import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { NotificationTarget } from '../../services/device/notifications';
import { isAlarmDue, silenceTimer } from '../../services/timers/timer';
import { syncTimerNotifications } from '../../services/timers/timerNotifications';
import { useSessionStore } from '../../stores/sessionStore';
import { updateTimer, updateTimerClock, useTimerClockStore } from '../../stores/timerStore';
import { openRecipe } from '../../utils/navigation';
import { showToast } from '../../utils/toast';
import { useIsInForeground } from '../ui/useIsInForeground';
import { useServices } from '../useServices';
import { useNotificationPermission } from './useNotificationPermission';
import { useTimers } from './useTimers';

const TICK_INTERVAL_MS = 250;

/** Advances the timer clock while a countdown can be visible. */
export function useTimerClock(): void {
  const isInForeground = useIsInForeground();
  const hasUnpausedTimer = useTimers().some((timer) => timer.pausedRemainingMs === null);

  // A layout effect, so that no frame is painted from an outdated clock.
  useLayoutEffect(() => {
    if (isInForeground && hasUnpausedTimer) {
      updateTimerClock();
      const intervalId = setInterval(updateTimerClock, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [hasUnpausedTimer, isInForeground]);
}

/** Rings in the foreground, regardless of the notification permission and the silent switch. */
export function useTimerAlarm(): void {
  const { alarm } = useServices();
  const isInForeground = useIsInForeground();
  const timers = useTimers();
  const dueLabel = useTimerClockStore(
    ({ now }) => timers.find((timer) => isAlarmDue(timer, now))?.label
  );

  useEffect(() => {
    if (isInForeground && dueLabel !== undefined) {
      AccessibilityInfo.announceForAccessibility(`Time’s up: ${dueLabel}`);
      return alarm.startRinging();
    }
  }, [alarm, dueLabel, isInForeground]);
}

export function useTimerNotifications(): void {
  const { notificationScheduler } = useServices();
  const timers = useTimers();
  const permission = useNotificationPermission();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');

  useEffect(() => {
    if (permission === undefined || !isSignedIn) return;
    const canNotify = permission === 'granted' || permission === 'inexact';
    syncTimerNotifications(notificationScheduler, canNotify ? timers : []).catch(() =>
      showToast('Couldn’t update timer notifications. Keep Tellspoon open to hear your timers.', {
        tone: 'error',
      })
    );
  }, [isSignedIn, notificationScheduler, permission, timers]);
}

/** Opens the recipe of a tapped notification, unless its cook mode is already open. */
export function useNotificationTaps(): void {
  const { notificationScheduler } = useServices();
  const pathname = usePathname();

  const handleTap = useEffectEvent(({ recipeId, timerId }: NotificationTarget) => {
    updateTimer(timerId, silenceTimer);
    if (pathname !== `/recipe/${recipeId}/cook`) {
      openRecipe({ id: recipeId });
    }
  });

  useEffect(
    () => notificationScheduler.subscribeToTaps((target) => handleTap(target)),
    [notificationScheduler]
  );
}
