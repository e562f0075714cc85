import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, SegmentedControl, Text } from '../../src/components/ui';
import type { NotificationPermission } from '../../src/services/device/notifications';
import { useTimerClockStore } from '../../src/stores/timerStore';
import type { FakeAlarm } from '../standIns/alarm';
import type { FakeNotificationScheduler } from '../standIns/notifications';
import { PanelSection } from './PanelSection';

interface Props {
  scheduler: FakeNotificationScheduler;
  alarm: FakeAlarm;
}

const PERMISSION_OPTIONS: { label: string; value: NotificationPermission }[] = [
  { label: 'Ask', value: 'undetermined' },
  { label: 'Allow', value: 'granted' },
  { label: 'Inexact', value: 'inexact' },
  { label: 'Deny', value: 'denied' },
];

export function NotificationSection({ scheduler, alarm }: Props): ReactElement {
  const { permission, notifications } = useStore(scheduler.store);
  const { isRinging } = useStore(alarm.store);
  const { now } = useTimerClockStore();

  return (
    <PanelSection title="Notifications">
      <SegmentedControl
        label="Notification permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={(value) => scheduler.store.setState({ permission: value })}
      />
      <Text variant="bodySmall" color="secondary">
        The app reads the permission when a timer starts. The in-app alarm is{' '}
        {isRinging ? 'ringing' : 'silent'}.
      </Text>
      {notifications.map((notification) => (
        <Button
          key={notification.id}
          label={`${notification.triggerAt > now ? 'Pending' : 'Tap'} “${notification.title}”`}
          variant="secondary"
          size="small"
          isDisabled={notification.triggerAt > now}
          onPress={() => scheduler.tapNotification(notification)}
        />
      ))}
    </PanelSection>
  );
}
