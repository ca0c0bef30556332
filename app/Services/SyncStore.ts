import type { UserRecord } from '@Domain/userRecord';
import type { Unsubscribe } from '@Utils/emitter';

export type SyncStoreStatus = 'available' | 'offline' | 'signedOut';

/** 'statusChanged' means that the result of `getStatus` may have changed. */
export type RemoteChange = 'recordsChanged' | 'statusChanged' | 'accountChanged' | 'quotaExceeded';

/** The complete content of the store. It is empty before the device's first download. */
export interface RemoteSnapshot {
  /** Identifies this content; pass it to the next `pullRecords`. */
  token: string;
  /** Opaque ids of the signed-in account. Ids are only ever added, and each belongs to one account. */
  accountIds: [string, ...string[]];
  /** Serialized records by key, not validated. */
  payloads: ReadonlyMap<string, string>;
}

export class SyncQuotaError extends Error {
  constructor(recordCount: number) {
    super(`Writing ${recordCount} records would exceed the quota of the sync store`);
  }
}

/** A remote key-value store. It resolves same-key conflicts without reading `updatedAt`. */
export interface SyncStore {
  getStatus(): Promise<SyncStoreStatus>;
  /** Resolves to null if the content still matches `sinceToken`. */
  pullRecords(sinceToken: string | null): Promise<RemoteSnapshot | null>;
  /** Rejects with SyncQuotaError, and writes nothing, unless all `records` fit. */
  pushRecords(records: UserRecord[]): Promise<void>;
  /** Removes `keys` without leaving tombstones. */
  purgeRecords(keys: string[]): Promise<void>;
  /** Events are not buffered, and this device's own writes emit none. */
  onRemoteChange(listener: (change: RemoteChange) => void): Unsubscribe;
}
