import { createStore, type StoreApi } from 'zustand/vanilla';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'unavailable' | 'off';

/** 'accountChanged' accompanies 'off'; the other reasons accompany 'unavailable'. */
type SyncStatusReason =
  'unsupportedPlatform' | 'signedOut' | 'quotaExceeded' | 'requestFailed' | 'accountChanged';

export interface SyncStatusState {
  status: SyncStatus;
  reason: SyncStatusReason | null;
}

export type SyncStatusStore = StoreApi<SyncStatusState>;

/** Only the sync coordinator writes this store. */
export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatusState>(() => ({ status: 'syncing', reason: null }));
}
