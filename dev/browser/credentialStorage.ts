import * as indexedDb from 'idb-keyval';
import type { Credentials, CredentialStorage } from '../../src/services/device/credentialStorage';

const STORAGE_KEY = 'credentials';

export const browserCredentialStorage: CredentialStorage = {
  loadCredentials: async () => (await indexedDb.get<Credentials>(STORAGE_KEY)) ?? null,
  saveCredentials: (credentials) => indexedDb.set(STORAGE_KEY, credentials),
  deleteCredentials: () => indexedDb.del(STORAGE_KEY),
};
