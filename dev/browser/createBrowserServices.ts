import { appleSignIn } from '../../src/services/device/appleSignIn';
import type { Services } from '../../src/services/services';
import { createChangeSocket } from '../../src/services/sync/changeSocket';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { browserArchiveFiles } from './archiveFiles';
import { browserCredentialStorage } from './credentialStorage';
import { browserDialogs } from './dialogs';
import { createBrowserFileStorage } from './fileStorage';
import { persistStore } from './persistStore';
import { createBrowserPhotoPicker } from './photoPicker';
import { browserShareSheet } from './shareSheet';
import { browserSqlDriver } from './sqlDriver';
import { browserSystemSettings } from './systemSettings';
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
    appleSignIn,
    archiveFiles: browserArchiveFiles,
    changeSocket: createChangeSocket(apiUrl),
    credentialStorage: browserCredentialStorage,
    dialogs: browserDialogs,
    fileStorage: createBrowserFileStorage(),
    photoPicker: createBrowserPhotoPicker(standIns.photoPicker),
    shareSheet: browserShareSheet,
    sqlDriver: browserSqlDriver,
    systemSettings: browserSystemSettings,
  };
}
