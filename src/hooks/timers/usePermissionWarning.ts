import type { NotificationPermission } from '../../services/device/notifications';
import { useNotificationPermission } from './useNotificationPermission';

interface PermissionWarning {
  title: string;
  message: string;
  /** One line, for the timer bar. */
  summary: string;
}

const WARNINGS: Partial<Record<NotificationPermission, PermissionWarning>> = {
  denied: {
    title: 'Notifications are off',
    message:
      'Timers only ring while Tellspoon is open, so the screen stays on. Allow notifications to hear them with your phone locked.',
    summary: 'Rings only while Tellspoon is open',
  },
  inexact: {
    title: 'Timers may ring late',
    message:
      'Android can delay them while Tellspoon is closed. Turn on “Alarms & reminders” so they ring on time.',
    summary: 'May ring late if you leave Tellspoon',
  },
};

export function usePermissionWarning(): PermissionWarning | undefined {
  const permission = useNotificationPermission();
  return permission && WARNINGS[permission];
}
