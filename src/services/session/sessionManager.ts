import { Mutex } from 'async-mutex';
import type { Account, User } from '../../types/account';
import type { ApiSchemas } from '../../types/api';
import type { SyncOutcome } from '../../types/sync';
import { loadAccount, mergeAccount } from '../database/accountRepository';
import { loadSetting, saveSetting } from '../database/settingsRepository';
import type { Credentials } from '../device/credentialStorage';
import type { Services } from '../services';
import { loadSyncStatus, type StoredSyncStatus } from '../sync/syncStatus';
import { openAccountStorage, type AccountStorage } from './accountStorage';
import { createSession, type Session } from './session';

export interface SessionManager {
  /** Resumes the stored session, if there is one. Uses no network. */
  restoreSession(): Promise<void>;
  signIn(response: ApiSchemas['SignInResponse']): Promise<void>;
  /** Revokes the token if the server is reachable, and deletes the account's data on this device. */
  signOut(): Promise<void>;
  /** Stores the result of an API call that changed the account, ahead of the next pull. */
  updateAccount(changes: Partial<Account>): Promise<void>;
  /** Releases the session's resources. The user stays signed in. */
  closeSession(): Promise<void>;
}

/** The stored values that screens read synchronously. */
interface SessionSnapshot {
  account: Account;
  syncStatus: StoredSyncStatus;
}

interface SessionListener {
  onStart(session: Session, snapshot: SessionSnapshot): void;
  /** Called after the database has changed. A local write waits for it. */
  onChange(snapshot: SessionSnapshot): Promise<void>;
  onSyncAttempt(outcome: SyncOutcome): void;
  /** `expired` follows a 401, and leaves the account's data on the device. */
  onEnd(status: 'signedOut' | 'expired'): Promise<void>;
}

type ExpiredSession = Session & Pick<User, 'email'>;

type SessionServices = Pick<
  Services,
  'apiUrl' | 'sendRequest' | 'credentialStorage' | 'sqlDriver' | 'fileStorage'
>;

export function createSessionManager(
  services: SessionServices,
  listener: SessionListener
): SessionManager {
  const { credentialStorage } = services;
  const mutex = new Mutex();
  let activeSession: Session | null = null;
  // Deleting the account revokes the token, so a 401 can arrive just before `signOut` is called.
  let expiredSession: ExpiredSession | null = null;

  async function startSession(credentials: Credentials, storage: AccountStorage): Promise<void> {
    // Requests that are in flight when a session ends still call these.
    const session = createSession(services, credentials, storage, {
      async onChange() {
        const snapshot = await loadSnapshot(session).catch(() => null);
        if (snapshot !== null && session === activeSession) {
          await listener.onChange(snapshot);
        }
      },
      onSyncAttempt(outcome) {
        if (session === activeSession) {
          listener.onSyncAttempt(outcome);
        }
      },
      onUnauthorized: () => void mutex.runExclusive(() => expireSession(session)),
    });
    const snapshot = await loadSnapshot(session);
    activeSession = session;
    listener.onStart(session, snapshot);
  }

  function stopSession(): Session | null {
    const session = activeSession;
    activeSession = null;
    session?.sync.stop();
    return session;
  }

  async function closeSession(): Promise<void> {
    await stopSession()?.database.close();
  }

  async function restoreSession(): Promise<void> {
    const credentials = await credentialStorage.loadCredentials();
    if (credentials !== null) {
      const storage = await openAccountStorage(services, credentials.userId);
      if ((await loadSetting(storage.database, 'account')) !== null) {
        return startSession(credentials, storage);
      }
      // The iOS keychain outlives an uninstall, but the database does not.
      await storage.deleteStorage();
      await credentialStorage.deleteCredentials();
    }
    await listener.onEnd('signedOut');
  }

  async function signIn({ token, user }: ApiSchemas['SignInResponse']): Promise<void> {
    await closeSession();
    await releaseExpiredSession(user);
    const storage = await openAccountStorage(services, user.id);
    const household = (await loadSetting(storage.database, 'account'))?.household ?? null;
    await saveSetting(storage.database, 'account', { user, household });
    const credentials = { userId: user.id, token };
    await credentialStorage.saveCredentials(credentials);
    await startSession(credentials, storage);
  }

  /** Another account's unsynced changes stay on the device, unless that account was deleted. */
  async function releaseExpiredSession(nextUser: User): Promise<void> {
    const session = expiredSession;
    expiredSession = null;
    if (session === null || session.userId === nextUser.id) {
      return;
    }
    await listener.onEnd('signedOut');
    // An address gets a new user id only after its account is deleted.
    if (nextUser.email !== null && nextUser.email === session.email) {
      await session.deleteStorage();
    }
  }

  async function signOut(): Promise<void> {
    const session = stopSession();
    // Sign-out works offline; the token then stays valid on the server until it expires.
    session?.api.DELETE('/auth/session').catch(() => undefined);
    await Promise.all([
      listener.onEnd('signedOut'),
      credentialStorage.deleteCredentials(),
      (session ?? expiredSession)?.deleteStorage(),
    ]);
    expiredSession = null;
  }

  /** Keeps the credentials, so that after a restart the data can still be resumed or deleted. */
  async function expireSession(session: Session): Promise<void> {
    if (session === activeSession) {
      const { user } = await loadAccount(session.database);
      expiredSession = { ...session, email: user.email };
      await Promise.all([closeSession(), listener.onEnd('expired')]);
    }
  }

  return {
    restoreSession: () => mutex.runExclusive(restoreSession),
    signIn: (response) => mutex.runExclusive(() => signIn(response)),
    signOut: () => mutex.runExclusive(signOut),
    closeSession: () => mutex.runExclusive(closeSession),
    async updateAccount(changes) {
      await activeSession?.sync.commitChanges((transaction) => mergeAccount(transaction, changes));
    },
  };
}

function loadSnapshot({ database }: Session): Promise<SessionSnapshot> {
  return database.runTransaction(async (transaction) => ({
    account: await loadAccount(transaction),
    syncStatus: await loadSyncStatus(transaction),
  }));
}
