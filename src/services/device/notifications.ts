import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

/** `inexact` means that Android permits notifications but not exact alarms. */
export type NotificationPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';

export interface NotificationTarget {
  recipeId: string;
  timerId: string;
}

export interface TimerNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. Must be in the future. */
  triggerAt: number;
  target: NotificationTarget;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the system still offers it. */
  requestPermission(): Promise<NotificationPermission>;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(notification: TimerNotification): Promise<void>;
  /** Returns the ids of the pending and the delivered notifications. */
  listNotificationIds(): Promise<string[]>;
  /** Cancels the notification if it is pending, and dismisses it if it is delivered. */
  removeNotification(id: string): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

const CHANNEL_ID = 'timers';
/** Bundled by the expo-notifications plugin in app.json. */
const SOUND_FILE_NAME = 'timer_alarm.wav';

/** Idempotent. Android takes the sound from the channel, and shows no prompt without one. */
async function createAndroidChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') {
    return null;
  }
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Timers',
    importance: Notifications.AndroidImportance.HIGH,
    sound: SOUND_FILE_NAME,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 600, 400, 600, 400, 600],
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const channel = await createAndroidChannel();
  // On Android, `granted` can be true while notifications are disabled; `status` covers both.
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') {
    return status;
  }
  if (channel?.importance === Notifications.AndroidImportance.NONE) {
    return 'denied';
  }
  return Platform.OS === 'android' && !(await canScheduleExactAlarms()) ? 'inexact' : 'granted';
}

export function createNotificationScheduler(): NotificationScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async requestPermission() {
      await createAndroidChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermission();
    },

    openExactAlarmSettings: () => openSettings('alarms'),

    async scheduleNotification({ id, title, body, triggerAt, target }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { ...target },
          sound: SOUND_FILE_NAME,
          interruptionLevel: 'timeSensitive',
          priority: Notifications.AndroidNotificationPriority.MAX,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          // The iOS module truncates `date` to whole seconds, and throws if that is in the past.
          date: Math.ceil(triggerAt / 1000) * 1000,
          channelId: CHANNEL_ID,
        },
      });
    },

    async listNotificationIds() {
      // In this order, a notification that is delivered between the two calls is not missed.
      const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
      const deliveredNotifications = await Notifications.getPresentedNotificationsAsync();
      const deliveredRequests = deliveredNotifications.map(({ request }) => request);
      return [...pendingRequests, ...deliveredRequests].map(({ identifier }) => identifier);
    },

    async removeNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const { recipeId, timerId } = response?.notification.request.content.data ?? {};
        if (typeof recipeId === 'string' && typeof timerId === 'string') {
          Notifications.clearLastNotificationResponse();
          listener({ recipeId, timerId });
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
