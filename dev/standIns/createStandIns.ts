import { createFakeAlarm, type FakeAlarm } from './alarm';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNotificationScheduler, type FakeNotificationScheduler } from './notifications';
import { createFakePhotoPicker, type FakePhotoPicker } from './photoPicker';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './speechRecognizer';

/** The stand-ins that the dev panel and the tests control, under their names in `Services`. */
export interface StandIns {
  alarm: FakeAlarm;
  billing: FakeBilling;
  networkMonitor: FakeNetwork;
  notificationScheduler: FakeNotificationScheduler;
  photoPicker: FakePhotoPicker;
  sendRequest: typeof fetch;
  speechRecognizer: FakeSpeechRecognizer;
}

export function createStandIns(sendRequest: typeof fetch): StandIns {
  const networkMonitor = createFakeNetwork(sendRequest);
  return {
    alarm: createFakeAlarm(),
    billing: createFakeBilling(),
    networkMonitor,
    notificationScheduler: createFakeNotificationScheduler(),
    photoPicker: createFakePhotoPicker(),
    sendRequest: networkMonitor.sendRequest,
    speechRecognizer: createFakeSpeechRecognizer(),
  };
}
