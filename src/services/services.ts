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
  apiUrl: string;
  sendRequest: typeof fetch;
  archiveFiles: ArchiveFiles;
  shareSheet: ShareSheet;
  alarm: Alarm;
  notificationScheduler: NotificationScheduler;
  photoPicker: PhotoPicker;
  speechRecognizer: SpeechRecognizer;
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
