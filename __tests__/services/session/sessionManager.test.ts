import { createMemoryCredentialStorage } from '../../../dev/standIns/credentialStorage';
import { createMemoryFileStorage } from '../../../dev/standIns/fileStorage';
import { createNodeSqlDriver } from '../../../dev/standIns/nodeSqlDriver';
import { countPersonalRecipes } from '../../../src/services/database/recipeRepository';
import { createRecipe } from '../../../src/services/recipes/recipeActions';
import { createSessionManager } from '../../../src/services/session/sessionManager';
import { createApiStub } from '../../support/apiStub';
import { buildRecipeContent, buildUser } from '../../support/factories';

const user = buildUser();
const otherUser = buildUser({ id: 'other-user-id', email: 'other@example.com' });
const CREATION = {
  content: buildRecipeContent(),
  source: 'manual',
  householdId: null,
  photoUri: 'file:///cache/photo.jpg',
} as const;

function setUpManager() {
  const api = createApiStub();
  const services = {
    apiUrl: 'http://localhost',
    sendRequest: jest.fn(api.sendRequest),
    credentialStorage: createMemoryCredentialStorage(),
    fileStorage: createMemoryFileStorage(),
    sqlDriver: createNodeSqlDriver(),
  };
  const listener = {
    onStart: jest.fn(),
    onChange: jest.fn(),
    onSyncAttempt: jest.fn(),
    onEnd: jest.fn(),
  };
  const manager = createSessionManager(services, listener);

  async function signIn(signedInUser = user) {
    await manager.signIn({ token: 'token', user: signedInUser });
    const [session, snapshot] = listener.onStart.mock.lastCall;
    return { session, snapshot };
  }

  /** Signs in, saves a recipe with a photo offline, and then receives a 401. */
  async function expireSessionWithChanges() {
    const { session } = await signIn();
    await createRecipe(session, CREATION);
    api.stubError('get', '/me', 'unauthorized');
    const sessionEnd = new Promise((resolve) => listener.onEnd.mockImplementationOnce(resolve));
    await Promise.allSettled([session.api.GET('/me'), sessionEnd]);
  }

  return { api, services, listener, manager, signIn, expireSessionWithChanges };
}

// Keeps the retries of a failed sync from outliving a test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

describe('restoreSession', () => {
  it('resumes the stored account without a request', async () => {
    const { services, listener, manager, signIn } = setUpManager();
    await signIn();
    await manager.closeSession();

    await manager.restoreSession();

    expect(listener.onStart.mock.calls[1][1].account).toEqual({ user, household: null });
    expect(services.sendRequest).not.toHaveBeenCalled();
  });

  it('discards credentials that outlived the database', async () => {
    const { services, listener, manager } = setUpManager();
    await services.credentialStorage.saveCredentials({ userId: user.id, token: 'token' });

    await manager.restoreSession();

    expect(listener.onEnd).toHaveBeenCalledWith('signedOut');
    expect(await services.credentialStorage.loadCredentials()).toBeNull();
  });
});

describe('signOut', () => {
  it('revokes the token and deletes the credentials', async () => {
    const { api, services, manager, signIn } = setUpManager();
    await signIn();

    await manager.signOut();

    expect(api.getRequests('delete', '/auth/session')).toHaveLength(1);
    expect(await services.credentialStorage.loadCredentials()).toBeNull();
  });

  it('deletes the database and the photos, even offline', async () => {
    const { manager, signIn } = setUpManager();
    await createRecipe((await signIn()).session, CREATION);

    await manager.signOut();

    const { session } = await signIn();
    expect(await countPersonalRecipes(session.database)).toBe(0);
    expect(await session.photoDirectory.listFileNames()).toEqual([]);
  });

  it('deletes the data of a session that has just expired', async () => {
    const { manager, signIn, expireSessionWithChanges } = setUpManager();
    await expireSessionWithChanges();

    await manager.signOut();

    expect(await countPersonalRecipes((await signIn()).session.database)).toBe(0);
  });
});

describe('after a 401', () => {
  it('ends the session as expired', async () => {
    const { listener, expireSessionWithChanges } = setUpManager();

    await expireSessionWithChanges();

    expect(listener.onEnd.mock.calls).toEqual([['expired']]);
  });

  it('keeps the queued recipe and photo for the same user', async () => {
    const { signIn, expireSessionWithChanges } = setUpManager();
    await expireSessionWithChanges();

    const { snapshot } = await signIn();

    expect(snapshot.syncStatus).toMatchObject({ pendingCount: 2 });
  });

  it('finds the account again after a restart', async () => {
    const { listener, manager, expireSessionWithChanges } = setUpManager();
    await expireSessionWithChanges();

    await manager.restoreSession();

    expect(listener.onStart.mock.calls[1][1].syncStatus).toMatchObject({ pendingCount: 2 });
  });

  it('reports a sign-out, which clears the caches, when another user signs in', async () => {
    const { listener, signIn, expireSessionWithChanges } = setUpManager();
    await expireSessionWithChanges();

    await signIn(otherUser);

    expect(listener.onEnd).toHaveBeenLastCalledWith('signedOut');
  });

  it.each([
    ['keeps', 'another address', otherUser, 1],
    ['deletes', 'the same address', { ...otherUser, email: user.email }, 0],
  ])(
    '%s the data when a new user id signs in with %s',
    async (_result, _address, nextUser, expectedCount) => {
      const { signIn, expireSessionWithChanges } = setUpManager();
      await expireSessionWithChanges();

      await signIn(nextUser);

      expect(await countPersonalRecipes((await signIn()).session.database)).toBe(expectedCount);
    }
  );

  it('shows another user none of the data', async () => {
    const { signIn, expireSessionWithChanges } = setUpManager();
    await expireSessionWithChanges();

    const { session, snapshot } = await signIn(otherUser);

    expect(await countPersonalRecipes(session.database)).toBe(0);
    expect(snapshot.syncStatus).toMatchObject({ pendingCount: 0 });
  });
});
