import type { ReactElement } from 'react';
import { useOpenNotificationSettings } from '../../hooks/timers/useNotificationPermission';
import { usePermissionWarning } from '../../hooks/timers/usePermissionWarning';
import { Banner } from '../ui';

export function TimerPermissionBanner(): ReactElement | null {
  const warning = usePermissionWarning();
  const { mutate: openSettings } = useOpenNotificationSettings();
  if (!warning) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={warning.title}
      message={warning.message}
      actions={[{ label: 'Open Settings', onPress: openSettings }]}
    />
  );
}
