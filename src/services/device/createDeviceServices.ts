import { appleSignIn } from './appleSignIn';
import { unavailableBilling } from './billing';
import { createChangeSocket } from '../sync/changeSocket';
import { fileStorage } from './fileStorage';
import type { Services } from '../services';
import { credentialStorage } from './credentialStorage';
import { dialogs } from './dialogs';
import { createNetworkMonitor } from './networkMonitor';
import { sqlDriver } from './sqlDriver';
import { systemSettings } from './systemSettings';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    sendRequest: fetch,
    appleSignIn,
    billing: unavailableBilling,
    changeSocket: createChangeSocket(apiUrl),
    fileStorage,
    credentialStorage,
    dialogs,
    networkMonitor: createNetworkMonitor(),
    sqlDriver,
    systemSettings,
  };
}
