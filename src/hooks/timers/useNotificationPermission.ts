import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { loadSetting, saveSetting } from '../../services/database/settingsRepository';
import type { NotificationPermission } from '../../services/device/notifications';
import { showErrorToast } from '../ui/showErrorToast';
import { useIsInForeground } from '../ui/useIsInForeground';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

const QUERY_KEY = ['notificationPermission'];

/** Returns undefined until the permission is known. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notificationScheduler } = useServices();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notificationScheduler.getPermission(),
    // The query refetches when it is enabled again, which detects a change in the system settings.
    enabled: useIsInForeground(),
  });
  return permission;
}

/** Runs `changePermission` after earlier changes have settled, then reloads the permission. */
function usePermissionMutation(
  changePermission: () => Promise<void>
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'notificationPermission' },
    mutationFn: changePermission,
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

/** Requests notifications, and once per account also Android's exact alarms. */
export function useRequestNotificationPermission(): UseMutationResult<void, Error, void> {
  const { dialogs, notificationScheduler } = useServices();
  const { database } = useSession();
  const queryClient = useQueryClient();

  return usePermissionMutation(async () => {
    const permission = await notificationScheduler.requestPermission();
    // Schedules the notifications now: the user may not return from the settings.
    queryClient.setQueryData(QUERY_KEY, permission);
    if (permission !== 'inexact' || (await loadSetting(database, 'hasRequestedExactAlarms'))) {
      return;
    }
    await saveSetting(database, 'hasRequestedExactAlarms', true);
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Let timers ring on time',
      message: 'Turn on “Alarms & reminders” for Tellspoon, or Android may ring your timers late.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await notificationScheduler.openExactAlarmSettings();
    }
  });
}

/** Opens the page of the system settings that grants the missing permission. */
export function useOpenNotificationSettings(): UseMutationResult<void, Error, void> {
  const { notificationScheduler, systemSettings } = useServices();
  const permission = useNotificationPermission();

  return usePermissionMutation(() =>
    permission === 'inexact'
      ? notificationScheduler.openExactAlarmSettings()
      : systemSettings.openAppSettings()
  );
}
