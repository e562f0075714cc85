import type { Session } from '../../src/services/session/session';
import {
  createSessionManager,
  type SessionManager,
} from '../../src/services/session/sessionManager';
import { createMemoryCredentialStorage } from './credentialStorage';
import { createMemoryFileStorage } from './fileStorage';
import { createNodeSqlDriver } from './nodeSqlDriver';

export interface NodeSessionManager extends SessionManager {
  getSession(): Session;
}

/** Runs the app's session and sync code on Node, with in-memory storage and no screens. */
export function createNodeSessionManager(
  apiUrl: string,
  sendRequest: typeof fetch
): NodeSessionManager {
  const services = {
    apiUrl,
    sendRequest,
    credentialStorage: createMemoryCredentialStorage(),
    fileStorage: createMemoryFileStorage(),
    sqlDriver: createNodeSqlDriver(),
  };
  let latestSession: Session | null = null;

  const sessionManager = createSessionManager(services, {
    onStart(session) {
      latestSession = session;
    },
    onChange: async () => undefined,
    onSyncAttempt: () => undefined,
    onEnd: async () => undefined,
  });

  return {
    ...sessionManager,
    getSession() {
      if (latestSession === null) {
        throw new Error('getSession was called before signIn.');
      }
      return latestSession;
    },
  };
}
