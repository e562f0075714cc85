import type { Credentials, CredentialStorage } from '../../src/services/device/credentialStorage';

export function createMemoryCredentialStorage(): CredentialStorage {
  let storedCredentials: Credentials | null = null;

  return {
    loadCredentials: async () => storedCredentials,
    async saveCredentials(credentials) {
      storedCredentials = credentials;
    },
    async deleteCredentials() {
      storedCredentials = null;
    },
  };
}
