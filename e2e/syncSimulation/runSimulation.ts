import fc from 'fast-check';
import { loadQuotaUsage } from '../../src/services/recipes/quotaUsage';
import { loadSyncStatus } from '../../src/services/sync/syncStatus';
import { createAccount } from '../support/accounts';
import { createHousehold } from '../support/households';
import { STABLE_CONNECTION, startDevice, type SimulatedDevice } from './simulatedDevice';
import { createUser, type UserAction, type History } from './simulatedUser';

const STEP_COUNT = 60;
const HOUR_MS = 3_600_000;

const ACTION_WEIGHTS: Record<UserAction, number> = {
  dictateRecipe: 2,
  editRecipe: 8,
  openForm: 3,
  deleteRecipe: 3,
  undoDeletion: 3,
  restoreNotice: 2,
  restartApp: 2,
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as UserAction),
      weight,
    }))
  ),
  choice: fc.nat(1000),
  // After its action, the device stays offline, syncs, loses the connection midway, or gets 502s.
  connection: fc.oneof(
    fc.constant(null),
    fc.constant(STABLE_CONNECTION),
    fc.record({ requestLimit: fc.integer({ min: 1, max: 3 }), losesLastResponse: fc.boolean() }),
    fc
      .array(fc.constantFrom('before', 'after', null, null), { minLength: 6 })
      .map((serverErrors) => ({ ...STABLE_CONNECTION, serverErrors }))
  ),
});

/**
 * Runs random steps on a household's three devices, two of the owner and one of a member, and then
 * lets them all sync. Only the first `editorCount` devices write.
 */
export async function runSimulation(seed: number, editorCount: number) {
  const member = await createAccount({ tier: 'pro' });
  const { owner, householdId } = await createHousehold(member);
  const devices = [
    await startDevice(owner.handle, 5 * HOUR_MS),
    await startDevice(owner.handle, 0),
    await startDevice(member.handle, -72 * HOUR_MS),
  ];
  const history: History = {
    savedTitles: [],
    replacedTitles: [],
    dictationHandles: [],
  };
  const users = devices
    .slice(0, editorCount)
    .map((device) => createUser(device, householdId, history));

  await users[0].dictateRecipe(1);
  await syncDevices(devices);
  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    await users[step.deviceIndex]?.[step.action](step.choice);
    if (step.connection) {
      await devices[step.deviceIndex].syncWithConnection(step.connection);
    }
  }
  // The first round pushes every outbox, and the second pulls the result.
  await syncDevices(devices);
  await syncDevices(devices);

  return { history, outcomes: await Promise.all(devices.map(collectOutcome)) };
}

async function syncDevices(devices: SimulatedDevice[]) {
  for (const device of devices) {
    await device.syncWithConnection(STABLE_CONNECTION);
  }
}

/** Reads the final state of `device`, and the server's state through a new device, and closes both. */
async function collectOutcome(device: SimulatedDevice) {
  const newDevice = await startDevice(device.handle, 0);
  await newDevice.syncWithConnection(STABLE_CONNECTION);
  const { database } = device.getSession();
  const outcome = {
    handle: device.handle,
    recipes: await device.listRecipes(),
    serverRecipes: await newDevice.listRecipes(),
    notices: await device.listNotices(),
    syncStatus: await loadSyncStatus(database),
    quotaUsage: await loadQuotaUsage(database),
  };
  await Promise.all([device.closeSession(), newDevice.closeSession()]);
  return outcome;
}
