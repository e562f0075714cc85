import { expect, test } from '@playwright/test';
import { buildRecipeContent } from '../__tests__/support/factories';
import { createNodeSessionManager, type NodeSessionManager } from '../dev/standIns/nodeSession';
import { loadRecipe } from '../src/services/database/recipeRepository';
import { createRecipe } from '../src/services/recipes/recipeActions';
import { createChangeSocket } from '../src/services/sync/changeSocket';
import { createAccount, type TestAccount } from './support/accounts';
import { fetchRecipeTitles, uploadRecipe } from './support/recipes';
import { OUTAGE_KINDS, startApiProxy, type ApiProxy } from './syncRecovery/apiProxy';

/** Socket.IO abandons a stalled connection attempt after 20 s. */
const RECOVERY_TIMEOUT_MS = 45_000;

let account: TestAccount;
let proxy: ApiProxy;
let sessionManager: NodeSessionManager;
let closeSocket: (() => void) | undefined;

test.beforeEach(async () => {
  account = await createAccount();
  proxy = await startApiProxy();
  sessionManager = createNodeSessionManager(proxy.url, fetch);
  await sessionManager.signIn(account);
});

test.afterEach(async () => {
  closeSocket?.();
  await sessionManager.closeSession();
  proxy.close();
});

/** Resolves once the socket has connected and the sync that this triggers has ended. */
function openSocket() {
  const { token, sync } = sessionManager.getSession();
  return new Promise((resolve) => {
    closeSocket = createChangeSocket(proxy.url).subscribe(token, () => resolve(sync.syncRecords()));
  });
}

function waitForLocalRecipe(id: string) {
  const { database } = sessionManager.getSession();
  return expect
    .poll(() => loadRecipe(database, id), { timeout: RECOVERY_TIMEOUT_MS })
    .not.toBeNull();
}

for (const outageKind of OUTAGE_KINDS) {
  test(`the retry loop pushes a saved recipe after an outage with ${outageKind}`, async () => {
    proxy.startOutage(outageKind);
    await createRecipe(sessionManager.getSession(), {
      content: buildRecipeContent({ title: 'Waffles' }),
      source: 'manual',
      householdId: null,
    });
    await sessionManager.getSession().sync.syncRecords();
    expect(await fetchRecipeTitles(account)).toEqual([]);

    proxy.endOutage();

    await expect.poll(() => fetchRecipeTitles(account)).toEqual(['Waffles']);
  });

  test(`the socket delivers missed and new changes after an outage with ${outageKind}`, async () => {
    await openSocket();
    proxy.startOutage(outageKind);
    const missedRecipeId = await uploadRecipe(account);
    await expect.poll(proxy.getFailedConnectionCount).toBeGreaterThan(0);

    proxy.endOutage();

    await waitForLocalRecipe(missedRecipeId);
    await waitForLocalRecipe(await uploadRecipe(account));
  });
}
