import { appleSignIn } from '../../src/services/device/appleSignIn';
import { createChangeSocket } from '../../src/services/sync/changeSocket';
import { createBrowserFileStorage } from './fileStorage';
import type { Services } from '../../src/services/services';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { browserCredentialStorage } from './credentialStorage';
import { browserDialogs, browserSystemSettings } from './dialogs';
import { persistStore } from './persistStore';
import { browserSqlDriver } from './sqlDriver';

export function createBrowserServices(apiUrl: string): Services & StandIns {
  const standIns = createStandIns(window.fetch.bind(window));
  persistStore('network', standIns.networkMonitor.store);
  persistStore('billing', standIns.billing.store);

  return {
    ...standIns,
    apiUrl,
    appleSignIn,
    changeSocket: createChangeSocket(apiUrl),
    fileStorage: createBrowserFileStorage(),
    credentialStorage: browserCredentialStorage,
    dialogs: browserDialogs,
    sqlDriver: browserSqlDriver,
    systemSettings: browserSystemSettings,
  };
}
