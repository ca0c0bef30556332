import { compareStrings } from '@Utils/compareStrings';

import { MS_PER_DAY } from '../duration';
import {
  getRecordKey,
  parseRecord,
  type RecordChanges,
  serializeRecord,
  type UserRecord,
  type UserRecordMap,
} from '../userRecord';
import { buildObservation, type Observation, type SyncCheckpoint } from './syncCheckpoint';

const TOMBSTONE_RETENTION_MS = 30 * MS_PER_DAY;

interface SyncInput {
  localRecords: UserRecordMap;
  remotePayloads: ReadonlyMap<string, string>;
  /** Must belong to the account that `remotePayloads` came from. */
  checkpoint: SyncCheckpoint;
  now: number;
}

export interface SyncPlan {
  localChanges: RecordChanges;
  /** In descending priority, for a store that has quota for only some of them. */
  recordsToPush: UserRecord[];
  remoteKeysToPurge: string[];
  /** To be stored after `localChanges` and before the push. */
  checkpoint: SyncCheckpoint;
}

/** 'purge' removes the key from the device and the store; 'drop' from the device only. */
type KeyResolution =
  | { action: 'upload'; record: UserRecord }
  | { action: 'download'; record: UserRecord; observation: Observation }
  | { action: 'keep'; observation: Observation | null }
  | { action: 'purge' | 'drop' };

/**
 * Returns a positive number if `first` wins over `second`, and 0 if they are identical. The order
 * is total: the later `updatedAt`, then a tombstone, then the greater payload.
 */
export function compareRecordVersions(first: UserRecord, second: UserRecord): number {
  if (first === second) return 0;
  return (
    compareStrings(first.value.updatedAt, second.value.updatedAt) ||
    Number(first.value.deleted) - Number(second.value.deleted) ||
    compareStrings(serializeRecord(first), serializeRecord(second))
  );
}

/** Returns the writes that make the device and the sync store consistent. */
export function planSync(input: SyncInput): SyncPlan {
  const { localRecords, remotePayloads, checkpoint, now } = input;
  const localChanges: RecordChanges = { upsertedRecords: [], purgedKeys: [] };
  const recordsToPush: UserRecord[] = [];
  const expiredKeys: string[] = [];
  const observations: SyncCheckpoint['observations'] = {};

  for (const key of new Set([...localRecords.keys(), ...remotePayloads.keys()])) {
    const resolution = resolveKey(key, input);
    switch (resolution.action) {
      case 'upload':
        recordsToPush.push(resolution.record);
        observations[key] = null;
        break;
      case 'download':
        localChanges.upsertedRecords.push(resolution.record);
        observations[key] = resolution.observation;
        break;
      case 'keep':
        observations[key] = resolution.observation;
        break;
      case 'purge':
        // No observation remains, so the retention period restarts if the tombstone is pushed again.
        if (localRecords.has(key)) localChanges.purgedKeys.push(key);
        expiredKeys.push(key);
        break;
      case 'drop':
        localChanges.purgedKeys.push(key);
        break;
    }
  }

  return {
    localChanges,
    recordsToPush: recordsToPush.sort(
      (first, second) => getPushRank(first, input) - getPushRank(second, input),
    ),
    // A stale device infers no deletion from an empty store, so the last tombstone is retained.
    remoteKeysToPurge: expiredKeys.sort().slice(0, remotePayloads.size - 1),
    checkpoint: { accountId: checkpoint.accountId, lastSyncAt: now, observations },
  };
}

/**
 * Returns the keys of the tombstones that expire without a sync. A record that may be in the sync
 * store keeps its tombstone, because the next sync would otherwise download it again.
 */
export function getExpiredLocalKeys(
  localRecords: UserRecordMap,
  checkpoint: SyncCheckpoint | null,
  now: number,
): string[] {
  return [...localRecords]
    .filter(([, { value }]) => value.deleted && isPastRetention(Date.parse(value.updatedAt), now))
    .map(([key]) => key)
    .filter((key) => checkpoint?.observations[key] === undefined);
}

function resolveKey(key: string, input: SyncInput): KeyResolution {
  const localRecord = input.localRecords.get(key);
  const payload = input.remotePayloads.get(key);
  const lastObservation = getObservation(key, input);

  if (payload === undefined) {
    const isKept = localRecord && !isPurgedRemotely(localRecord, lastObservation, input);
    return isKept ? { action: 'upload', record: localRecord } : { action: 'drop' };
  }

  // Most payloads equal the local record, and comparing is faster than validating.
  const isUnchanged = localRecord && serializeRecord(localRecord) === payload;
  const remoteRecord = isUnchanged ? localRecord : parseRecord(key, payload);
  if (!remoteRecord) return { action: 'keep', observation: null };

  const comparison = localRecord ? compareRecordVersions(localRecord, remoteRecord) : -1;
  if (localRecord && comparison > 0) return { action: 'upload', record: localRecord };

  const observation =
    lastObservation?.updatedAt === remoteRecord.value.updatedAt
      ? lastObservation
      : buildObservation(remoteRecord, input.now);
  // Retention counts from publication, so a deletion made offline is also visible for 30 days.
  if (remoteRecord.value.deleted && isPastRetention(observation.firstSeenAt, input.now)) {
    return { action: 'purge' };
  }
  return comparison < 0
    ? { action: 'download', record: remoteRecord, observation }
    : { action: 'keep', observation };
}

/** `isStale` stays set after the first sync, because that sync can read an outdated cache. */
function getObservation(key: string, { checkpoint, now }: SyncInput): Observation | null {
  const observation = checkpoint.observations[key];
  if (!observation) return null;
  return isPastRetention(checkpoint.lastSyncAt, now)
    ? { ...observation, isStale: true }
    : observation;
}

/** Returns whether the absence of `localRecord` from the store means that a device purged it. */
function isPurgedRemotely(
  { value }: UserRecord,
  observation: Observation | null,
  { remotePayloads }: SyncInput,
): boolean {
  if (remotePayloads.size === 0 || observation?.updatedAt !== value.updatedAt) return false;
  return value.deleted || observation.isStale;
}

/** Ranks deletions and edits, which need no new key, before new records and their tombstones. */
function getPushRank(record: UserRecord, { remotePayloads }: SyncInput): number {
  if (remotePayloads.has(getRecordKey(record))) return record.value.deleted ? 0 : 1;
  return record.value.deleted ? 3 : 2;
}

function isPastRetention(instant: number, now: number): boolean {
  return now - instant > TOMBSTONE_RETENTION_MS;
}
