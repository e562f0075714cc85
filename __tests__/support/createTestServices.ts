import { createMemoryArchiveFiles } from '../../dev/standIns/archiveFiles';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { createMemoryCredentialStorage } from '../../dev/standIns/credentialStorage';
import { createMemoryFileStorage } from '../../dev/standIns/fileStorage';
import { createNodeSqlDriver } from '../../dev/standIns/nodeSqlDriver';
import { createFakeChangeSocket } from './changeSocket';

/** Every confirmation is accepted, unless a test overrides `dialogs.requestConfirmation`. */
export function createTestServices(sendRequest: typeof fetch) {
  return {
    ...createStandIns(sendRequest),
    apiUrl: 'http://localhost',
    appleSignIn: { isAvailable: jest.fn(async () => false), requestCredential: jest.fn() },
    archiveFiles: createMemoryArchiveFiles(),
    changeSocket: createFakeChangeSocket(),
    credentialStorage: createMemoryCredentialStorage(),
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    fileStorage: createMemoryFileStorage(),
    shareSheet: { shareText: jest.fn(async () => undefined) },
    sqlDriver: createNodeSqlDriver(),
    systemSettings: { openAppSettings: jest.fn(async () => undefined) },
  };
}
