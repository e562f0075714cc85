import type { AppleSignIn } from './device/appleSignIn';
import type { Billing } from './device/billing';
import type { ChangeSocket } from './sync/changeSocket';
import type { FileStorage } from './device/fileStorage';
import type { SqlDriver } from './database/database';
import type { CredentialStorage } from './device/credentialStorage';
import type { Dialogs } from './device/dialogs';
import type { NetworkMonitor } from './device/networkMonitor';
import type { SystemSettings } from './device/systemSettings';

/** Everything that the app needs from its environment. The entry point supplies it. */
export interface Services {
  apiUrl: string;
  sendRequest: typeof fetch;
  appleSignIn: AppleSignIn;
  billing: Billing;
  changeSocket: ChangeSocket;
  fileStorage: FileStorage;
  credentialStorage: CredentialStorage;
  dialogs: Dialogs;
  networkMonitor: NetworkMonitor;
  sqlDriver: SqlDriver;
  systemSettings: SystemSettings;
}
