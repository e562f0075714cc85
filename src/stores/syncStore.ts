import { create } from 'zustand';
import type { SyncStatus } from '../types/sync';

export const useSyncStore = create<SyncStatus>(() => ({
  isOffline: false,
  hasServerError: false,
  hasSynced: false,
  pendingCount: 0,
  rejectedCount: 0,
  failedPhotoCount: 0,
}));
