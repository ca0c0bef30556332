import * as z from 'zod/mini';

import { getRecordKey, type UserRecord } from '../userRecord';

/** The version of one record that this device last saw in the sync store. */
const observationSchema = z.object({
  updatedAt: z.string(),
  /** On this device's clock, so that durations do not depend on the clock of another device. */
  firstSeenAt: z.number(),
  /** True if the device has since gone without a sync for longer than tombstones are retained. */
  isStale: z.boolean(),
});

const syncCheckpointSchema = z.object({
  accountId: z.string(),
  lastSyncAt: z.number(),
  /** By record key. Null marks a record whose push may or may not have reached the store. */
  observations: z.record(z.string(), z.nullable(observationSchema)),
});

export type Observation = z.infer<typeof observationSchema>;

/** The last observed state of one account's sync store. It is stored locally and never synced. */
export type SyncCheckpoint = z.infer<typeof syncCheckpointSchema>;

export function buildEmptyCheckpoint(accountId: string, now: number): SyncCheckpoint {
  return { accountId, lastSyncAt: now, observations: {} };
}

/** An invalid `payload` gives a checkpoint of no account, so the user must confirm the next sync. */
export function parseCheckpoint(payload: string): SyncCheckpoint {
  try {
    return syncCheckpointSchema.parse(JSON.parse(payload));
  } catch {
    return buildEmptyCheckpoint('', 0);
  }
}

export function buildObservation(record: UserRecord, now: number): Observation {
  return { updatedAt: record.value.updatedAt, firstSeenAt: now, isStale: false };
}

/** Returns `checkpoint` with the store's acceptance of `pushedRecords` recorded. */
export function acknowledgeRecords(
  checkpoint: SyncCheckpoint,
  pushedRecords: UserRecord[],
  now: number,
): SyncCheckpoint {
  const observations = { ...checkpoint.observations };
  for (const record of pushedRecords) {
    observations[getRecordKey(record)] = buildObservation(record, now);
  }
  return { ...checkpoint, observations };
}
