import { appleSignIn } from '../../src/services/device/appleSignIn';
import type { Services } from '../../src/services/services';
import { createChangeSocket } from '../../src/services/sync/changeSocket';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { browserArchiveFiles } from './archiveFiles';
import { browserCredentialStorage } from './credentialStorage';
import { browserDialogs, browserSystemSettings } from './dialogs';
import { createBrowserFileStorage } from './fileStorage';
import { persistStore } from './persistStore';
import { createBrowserPhotoPicker } from './photoPicker';
import { browserShareSheet } from './shareSheet';
import { browserSqlDriver } from './sqlDriver';
import './preview.css';

export function createBrowserServices(apiUrl: string): Services & StandIns {
  const standIns = createStandIns(window.fetch.bind(window));
  persistStore('network', standIns.networkMonitor.store);
  persistStore('notifications', standIns.notificationScheduler.store);
  persistStore('speech', standIns.speechRecognizer.store);
  persistStore('billing', standIns.billing.store);

  return {
    ...standIns,
    apiUrl,
    archiveFiles: browserArchiveFiles,
    shareSheet: browserShareSheet,
    photoPicker: createBrowserPhotoPicker(standIns.photoPicker),
    appleSignIn,
    changeSocket: createChangeSocket(apiUrl),
    fileStorage: createBrowserFileStorage(),
    credentialStorage: browserCredentialStorage,
    dialogs: browserDialogs,
    sqlDriver: browserSqlDriver,
    systemSettings: browserSystemSettings,
  };
}
