import { summarizeSyncStatus } from '../../../src/components/sync/syncSummary';

const syncedStatus = {
  isOffline: false,
  hasServerError: false,
  hasSynced: true,
  pendingCount: 0,
  rejectedCount: 0,
  failedPhotoCount: 0,
};

it.each([
  [{ rejectedCount: 1, failedPhotoCount: 1, hasServerError: true }, '2 changes didn’t sync'],
  [{ hasServerError: true, isOffline: true, pendingCount: 1 }, 'Syncing is delayed'],
  [{ pendingCount: 1, isOffline: true }, '1 change waiting to sync'],
  [{ isOffline: true, hasSynced: false }, 'You’re offline'],
  [{ hasSynced: false }, 'Getting your recipes'],
  [{}, 'Everything is synced'],
])('summarizes %j as "%s"', (overrides, expectedTitle) => {
  expect(summarizeSyncStatus({ ...syncedStatus, ...overrides }).title).toBe(expectedTitle);
});
