import { createApiClient, type ApiClient } from '../api/client';
import type { Credentials } from '../device/credentialStorage';
import type { Services } from '../services';
import { createSyncEngine, type SyncEngine, type SyncListener } from '../sync/syncEngine';
import type { AccountStorage } from './accountStorage';

export interface Session extends Credentials, AccountStorage {
  api: ApiClient;
  sync: SyncEngine;
}

export function createSession(
  services: Pick<Services, 'apiUrl' | 'sendRequest'>,
  credentials: Credentials,
  storage: AccountStorage,
  listener: SyncListener & { onUnauthorized: () => void }
): Session {
  const { userId, token } = credentials;
  const api = createApiClient(services, { token, onUnauthorized: listener.onUnauthorized });
  const sync = createSyncEngine({ ...storage, userId, api }, listener);
  return { ...credentials, ...storage, api, sync };
}
