import * as SecureStore from 'expo-secure-store';

export interface Credentials {
  userId: string;
  token: string;
}

export interface CredentialStorage {
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}

const STORAGE_KEY = 'credentials';
const STORAGE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const credentialStorage: CredentialStorage = {
  async loadCredentials() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as Credentials);
  },

  saveCredentials: (credentials) =>
    SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), STORAGE_OPTIONS),

  deleteCredentials: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
