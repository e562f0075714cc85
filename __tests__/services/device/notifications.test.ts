import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';
import appConfig from '../../../app.json';
import { createNotificationScheduler } from '../../../src/services/device/notifications';

jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'pending' }]),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getPresentedNotificationsAsync: jest.fn(async () => [{ request: { identifier: 'delivered' } }]),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (_id, channel) => channel),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const target = { recipeId: 'recipe', timerId: 'timer' };
const tapResponse = { notification: { request: { content: { data: target } } } };

beforeEach(() => {
  jest.mocked(canScheduleExactAlarms).mockResolvedValue(true);
});

async function getScheduledRequest(triggerAt = 60_000) {
  await createNotificationScheduler().scheduleNotification({
    id: 'id',
    title: 'Title',
    body: 'Body',
    triggerAt,
    target,
  });
  return nativeModule.scheduleNotificationAsync.mock.calls[0][0];
}

it('schedules a time-sensitive notification with a date trigger on the timer channel', async () => {
  expect(await getScheduledRequest()).toMatchObject({
    identifier: 'id',
    content: { data: target, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: 60_000, channelId: 'timers' },
  });
});

it('rounds the trigger date up to a whole second', async () => {
  expect((await getScheduledRequest(60_001)).trigger).toMatchObject({ date: 61_000 });
});

it('uses the sound that the config plugin bundles', async () => {
  const [, { sounds }] = appConfig.expo.plugins.find(([name]) => name === 'expo-notifications');

  const { content } = await getScheduledRequest();

  expect(sounds).toContain(`./assets/sounds/${content.sound}`);
});

it('presents a notification with sound in the foreground', async () => {
  createNotificationScheduler();
  const [[handler]] = nativeModule.setNotificationHandler.mock.calls;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('lists pending and delivered notifications', async () => {
  expect(await createNotificationScheduler().listNotificationIds()).toEqual([
    'pending',
    'delivered',
  ]);
});

it('both cancels and dismisses a removed notification', async () => {
  await createNotificationScheduler().removeNotification('id');

  expect(nativeModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id');
  expect(nativeModule.dismissNotificationAsync).toHaveBeenCalledWith('id');
});

it('reports the tap that launched the app, and clears it', () => {
  nativeModule.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  const listener = jest.fn();

  createNotificationScheduler().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createNotificationScheduler().subscribeToTaps(listener);
  const [[emitResponse]] = nativeModule.addNotificationResponseReceivedListener.mock.calls;

  emitResponse(tapResponse);

  expect(listener.mock.calls).toEqual([[target]]);
});

it.each(['granted', 'denied', 'undetermined'])(
  'reports the permission status %s',
  async (status) => {
    nativeModule.getPermissionsAsync.mockResolvedValueOnce({ status });

    expect(await createNotificationScheduler().getPermission()).toBe(status);
  }
);

it('requires the exact alarm permission on Android only', async () => {
  jest.mocked(canScheduleExactAlarms).mockResolvedValue(false);

  expect(await createNotificationScheduler().getPermission()).toBe(
    Platform.select({ android: 'inexact', ios: 'granted' })
  );
});

if (Platform.OS === 'android') {
  it('creates the channel before it requests the permission', async () => {
    await createNotificationScheduler().requestPermission();

    expect(nativeModule.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      nativeModule.requestPermissionsAsync.mock.invocationCallOrder[0]
    );
  });

  it('reports a blocked channel as denied', async () => {
    nativeModule.setNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createNotificationScheduler().getPermission()).toBe('denied');
  });
}
