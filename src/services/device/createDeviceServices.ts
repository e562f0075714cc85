import type { Services } from '../services';
import { createChangeSocket } from '../sync/changeSocket';
import { alarm } from './alarm';
import { appleSignIn } from './appleSignIn';
import { archiveFiles } from './archiveFiles';
import { unavailableBilling } from './billing';
import { credentialStorage } from './credentialStorage';
import { dialogs } from './dialogs';
import { fileStorage } from './fileStorage';
import { createNetworkMonitor } from './networkMonitor';
import { createNotificationScheduler } from './notifications';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { speechRecognizer } from './speechRecognizer';
import { sqlDriver } from './sqlDriver';
import { systemSettings } from './systemSettings';

export function createDeviceServices(apiUrl: string): Services {
  return {
    alarm,
    apiUrl,
    appleSignIn,
    archiveFiles,
    billing: unavailableBilling,
    changeSocket: createChangeSocket(apiUrl),
    credentialStorage,
    dialogs,
    fileStorage,
    networkMonitor: createNetworkMonitor(),
    notificationScheduler: createNotificationScheduler(),
    photoPicker,
    sendRequest: fetch,
    shareSheet,
    speechRecognizer,
    sqlDriver,
    systemSettings,
  };
}
