import {
  acknowledgeRecords,
  buildEmptyCheckpoint,
  type SyncCheckpoint,
} from '@Domain/sync/syncCheckpoint';
import { getExpiredLocalKeys, planSync, type SyncPlan } from '@Domain/sync/syncMerge';
import type { UserRecord } from '@Domain/userRecord';
import type { UserDataStore } from '@Stores/userDataStore';
import { withTimeout } from '@Utils/withTimeout';

import type { DeviceEnvironment } from '../DeviceEnvironment';
import { type RemoteSnapshot, SyncQuotaError, type SyncStore } from '../SyncStore';
import type { RecordRepository } from '../userDatabase/recordRepository';
import type { SyncConsent } from './syncConsent';

type ExchangeResult = 'synced' | 'quotaExceeded' | 'accountChanged';

interface RecordSynchronizer {
  /** Pulls, merges and pushes once. Rejects if a call fails or times out, or if sync turns off. */
  exchangeRecords(syncStore: SyncStore): Promise<ExchangeResult>;
  /** Purges the tombstones that expire without a sync. */
  purgeLocalTombstones(): Promise<void>;
}

/** The calls of the returned object must not overlap. */
export function createRecordSynchronizer(
  userData: UserDataStore,
  repository: RecordRepository,
  consent: SyncConsent,
  environment: DeviceEnvironment,
): RecordSynchronizer {
  let lastSnapshot: RemoteSnapshot | null = null;

  async function pullSnapshot(syncStore: SyncStore): Promise<RemoteSnapshot> {
    const sinceToken = lastSnapshot?.token ?? null;
    const snapshot = await withTimeout(syncStore.pullRecords(sinceToken), 'pullRecords');
    if (snapshot !== null) lastSnapshot = snapshot;
    if (!lastSnapshot) throw new Error(`pullRecords returned no snapshot for token ${sinceToken}`);
    return lastSnapshot;
  }

  function readCheckpoint(): Promise<SyncCheckpoint | null> {
    return withTimeout(repository.readCheckpoint(), 'readCheckpoint');
  }

  function writeCheckpoint(checkpoint: SyncCheckpoint): Promise<void> {
    return withTimeout(repository.writeCheckpoint(checkpoint), 'writeCheckpoint');
  }

  /** Plans inside the write queue, so that the plan includes every edit made during the pull. */
  async function mergeSnapshot(
    { payloads }: RemoteSnapshot,
    checkpoint: SyncCheckpoint,
  ): Promise<SyncPlan> {
    let plan!: SyncPlan;
    await userData.getState().commitChanges(({ records }) => {
      const now = environment.getNow();
      plan = planSync({ localRecords: records, remotePayloads: payloads, checkpoint, now });
      return plan.localChanges;
    });
    return plan;
  }

  async function exchangeRecords(syncStore: SyncStore): Promise<ExchangeResult> {
    const assertConsent = consent.captureConsent();
    const storedCheckpoint = await readCheckpoint();
    const snapshot = await pullSnapshot(syncStore);
    assertConsent();

    const isSameAccount =
      storedCheckpoint && snapshot.accountIds.includes(storedCheckpoint.accountId);
    if (storedCheckpoint && !isSameAccount && !consent.hasPendingAccountChange()) {
      return 'accountChanged';
    }

    const { checkpoint, recordsToPush, remoteKeysToPurge } = await mergeSnapshot(
      snapshot,
      isSameAccount
        ? storedCheckpoint
        : buildEmptyCheckpoint(snapshot.accountIds[0], environment.getNow()),
    );
    await writeCheckpoint(checkpoint);
    assertConsent();
    consent.completeAccountChange();

    if (remoteKeysToPurge.length > 0) {
      await withTimeout(syncStore.purgeRecords(remoteKeysToPurge), 'purgeRecords');
    }
    if (recordsToPush.length === 0) return 'synced';

    const pushedCount = await pushRecordsWithinQuota(recordsToPush, (records) => {
      assertConsent();
      return withTimeout(syncStore.pushRecords(records), 'pushRecords');
    });
    const pushedRecords = recordsToPush.slice(0, pushedCount);
    await writeCheckpoint(acknowledgeRecords(checkpoint, pushedRecords, environment.getNow()));
    return pushedCount === recordsToPush.length ? 'synced' : 'quotaExceeded';
  }

  async function purgeLocalTombstones(): Promise<void> {
    const checkpoint = await readCheckpoint();
    await userData.getState().commitChanges(({ records }) => ({
      upsertedRecords: [],
      purgedKeys: getExpiredLocalKeys(records, checkpoint, environment.getNow()),
    }));
  }

  return { exchangeRecords, purgeLocalTombstones };
}

/** Pushes the longest prefix of `records` that fits, found by bisection, and returns its length. */
async function pushRecordsWithinQuota(
  records: UserRecord[],
  pushRecords: (records: UserRecord[]) => Promise<void>,
): Promise<number> {
  try {
    await pushRecords(records);
    return records.length;
  } catch (error) {
    if (!(error instanceof SyncQuotaError)) throw error;
  }
  if (records.length === 1) return 0;

  const middleIndex = Math.floor(records.length / 2);
  const pushedCount = await pushRecordsWithinQuota(records.slice(0, middleIndex), pushRecords);
  if (pushedCount < middleIndex) return pushedCount;
  return middleIndex + (await pushRecordsWithinQuota(records.slice(middleIndex), pushRecords));
}
