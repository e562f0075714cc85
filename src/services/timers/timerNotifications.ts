import { Mutex } from 'async-mutex';
import type { Timer } from '../../types/cooking';
import type { NotificationScheduler, TimerNotification } from '../device/notifications';

const mutex = new Mutex();

function createNotification(timer: Timer): TimerNotification {
  return {
    // With `endsAt` in the id, extending a finished timer also dismisses its delivered notification.
    id: `${timer.id}.${timer.endsAt}`,
    title: `Time’s up: ${timer.label}`,
    body: timer.instruction,
    triggerAt: timer.endsAt,
    target: { recipeId: timer.recipeId, timerId: timer.id },
  };
}

/**
 * Leaves the system with one notification for each unpaused timer in `timers`, and no other.
 * Calls run in order, so the last call determines the result.
 */
export function syncTimerNotifications(
  scheduler: NotificationScheduler,
  timers: Timer[]
): Promise<void> {
  const notifications = timers
    .filter((timer) => timer.pausedRemainingMs === null)
    .map(createNotification);
  const expectedIds = new Set(notifications.map(({ id }) => id));

  return mutex.runExclusive(async () => {
    for (const id of await scheduler.listNotificationIds()) {
      if (!expectedIds.has(id)) {
        await scheduler.removeNotification(id);
      }
    }
    // Listed notifications are scheduled again: Android also lists one whose alarm is inexact, or
    // was dropped by a force stop.
    const futureNotifications = notifications.filter(({ triggerAt }) => triggerAt > Date.now());
    await Promise.all(futureNotifications.map((item) => scheduler.scheduleNotification(item)));
  });
}
