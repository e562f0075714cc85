import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  NotificationPermission,
  NotificationScheduler,
  NotificationTarget,
  TimerNotification,
} from '../../src/services/device/notifications';

interface NotificationState {
  /** A request changes `undetermined` to `granted`. */
  permission: NotificationPermission;
  notifications: TimerNotification[];
  /** A tap that occurred while the app had no listener, as on a cold start. */
  unhandledTap: NotificationTarget | null;
}

export interface FakeNotificationScheduler extends NotificationScheduler {
  store: StoreApi<NotificationState>;
  /** Returns the notifications whose `triggerAt` has passed. */
  listDeliveredNotifications(): TimerNotification[];
  tapNotification(notification: TimerNotification): void;
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const store = createStore<NotificationState>(() => ({
    permission: 'undetermined',
    notifications: [],
    unhandledTap: null,
  }));

  function listOtherNotifications(id: string): TimerNotification[] {
    return store.getState().notifications.filter((notification) => notification.id !== id);
  }

  return {
    store,

    listDeliveredNotifications: () =>
      store.getState().notifications.filter(({ triggerAt }) => triggerAt <= Date.now()),

    tapNotification: ({ id, target }) =>
      store.setState({ notifications: listOtherNotifications(id), unhandledTap: target }),

    getPermission: async () => store.getState().permission,

    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState({ permission: 'granted' });
      }
      return store.getState().permission;
    },

    openExactAlarmSettings: async () => store.setState({ permission: 'granted' }),

    scheduleNotification: async (notification) =>
      store.setState({ notifications: [...listOtherNotifications(notification.id), notification] }),

    listNotificationIds: async () => store.getState().notifications.map(({ id }) => id),

    removeNotification: async (id) => store.setState({ notifications: listOtherNotifications(id) }),

    subscribeToTaps(listener) {
      function reportTap({ unhandledTap }: NotificationState): void {
        if (unhandledTap) {
          store.setState({ unhandledTap: null });
          listener(unhandledTap);
        }
      }
      reportTap(store.getState());
      return store.subscribe(reportTap);
    },
  };
}
