import { getRecordEntry, type UserRecord } from '@Domain/userRecord';
import type { RemoteChange, RemoteSnapshot, SyncStore, SyncStoreStatus } from '@Services/SyncStore';
import { createEmitter, type Unsubscribe } from '@Utils/emitter';

import { FakeCloudAccount } from './FakeCloudAccount';

export const SYNC_MODES = ['ok', 'slow', 'offline', 'refused'] as const;

type FakeSyncMode = (typeof SYNC_MODES)[number];
type RequestName = 'pullRecords' | 'pushRecords' | 'purgeRecords';

const SLOW_REQUEST_DELAY_MS = 3000;

const STATUS_BY_MODE: Record<FakeSyncMode, SyncStoreStatus> = {
  ok: 'available',
  slow: 'available',
  offline: 'offline',
  refused: 'signedOut',
};

/** One device's connection to `account`. */
export class FakeSyncStore implements SyncStore {
  mode: FakeSyncMode = 'ok';
  private isDownloadPending = false;
  private readonly failureCounts = new Map<RequestName, number>();
  private readonly changeEmitter = createEmitter<RemoteChange>();
  private unsubscribeFromAccount: Unsubscribe;

  readonly onRemoteChange = this.changeEmitter.addListener;
  readonly emitRemoteChange = this.changeEmitter.emitEvent;

  constructor(public account = new FakeCloudAccount()) {
    this.unsubscribeFromAccount = this.subscribeToAccount();
  }

  async getStatus(): Promise<SyncStoreStatus> {
    return STATUS_BY_MODE[this.mode];
  }

  async pullRecords(sinceToken: string | null): Promise<RemoteSnapshot | null> {
    await this.simulateRequest('pullRecords');
    const { id, revision, payloads } = this.account;
    const token = `${id}:${this.isDownloadPending ? 'empty' : revision}`;
    if (token === sinceToken) return null;
    return { token, accountIds: [id], payloads: new Map(this.isDownloadPending ? [] : payloads) };
  }

  async pushRecords(records: UserRecord[]): Promise<void> {
    await this.simulateRequest('pushRecords');
    this.account.writePayloads(records.map(getRecordEntry), this);
  }

  async purgeRecords(keys: string[]): Promise<void> {
    await this.simulateRequest('purgeRecords');
    this.account.removeKeys(keys, this);
  }

  setMode(mode: FakeSyncMode): void {
    this.mode = mode;
    this.emitRemoteChange('statusChanged');
  }

  /** While true, the store reads as empty, as iCloud does before its first download. */
  setDownloadPending(isDownloadPending: boolean): void {
    this.isDownloadPending = isDownloadPending;
    this.emitRemoteChange('recordsChanged');
  }

  failNextRequests(requestName: RequestName, requestCount = 1): void {
    this.failureCounts.set(requestName, requestCount);
  }

  /** Makes the account reject new keys. */
  fillQuota(): void {
    this.account.maxKeyCount = this.account.payloads.size;
  }

  /** Signs this device in to `account`, by default a new empty one. */
  changeAccount(account = new FakeCloudAccount(`${this.account.id}-next`)): void {
    this.unsubscribeFromAccount();
    this.account = account;
    this.unsubscribeFromAccount = this.subscribeToAccount();
    this.emitRemoteChange('accountChanged');
  }

  /** Writes `records` as another device would. */
  injectRecords(records: UserRecord[]): void {
    this.account.writePayloads(records.map(getRecordEntry));
  }

  private subscribeToAccount(): Unsubscribe {
    return this.account.onWrite((writer) => {
      if (writer !== this && STATUS_BY_MODE[this.mode] === 'available') {
        this.emitRemoteChange('recordsChanged');
      }
    });
  }

  private async simulateRequest(requestName: RequestName): Promise<void> {
    if (this.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_REQUEST_DELAY_MS));
    }
    if (STATUS_BY_MODE[this.mode] !== 'available') {
      throw new Error(`${requestName} failed in mode "${this.mode}"`);
    }
    const failureCount = this.failureCounts.get(requestName) ?? 0;
    if (failureCount > 0) {
      this.failureCounts.set(requestName, failureCount - 1);
      throw new Error(`${requestName} failed as configured by failNextRequests`);
    }
  }
}
