import type { SqlDriver } from './database/database';
import type { Alarm } from './device/alarm';
import type { AppleSignIn } from './device/appleSignIn';
import type { ArchiveFiles } from './device/archiveFiles';
import type { Billing } from './device/billing';
import type { CredentialStorage } from './device/credentialStorage';
import type { Dialogs } from './device/dialogs';
import type { FileStorage } from './device/fileStorage';
import type { NetworkMonitor } from './device/networkMonitor';
import type { NotificationScheduler } from './device/notifications';
import type { PhotoPicker } from './device/photoPicker';
import type { ShareSheet } from './device/shareSheet';
import type { SpeechRecognizer } from './device/speechRecognizer';
import type { SystemSettings } from './device/systemSettings';
import type { ChangeSocket } from './sync/changeSocket';

/** Everything that the app needs from its environment. The entry point supplies it. */
export interface Services {
  alarm: Alarm;
  apiUrl: string;
  appleSignIn: AppleSignIn;
  archiveFiles: ArchiveFiles;
  billing: Billing;
  changeSocket: ChangeSocket;
  credentialStorage: CredentialStorage;
  dialogs: Dialogs;
  fileStorage: FileStorage;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  photoPicker: PhotoPicker;
  sendRequest: typeof fetch;
  shareSheet: ShareSheet;
  speechRecognizer: SpeechRecognizer;
  sqlDriver: SqlDriver;
  systemSettings: SystemSettings;
}
