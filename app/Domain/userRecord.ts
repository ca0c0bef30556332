import * as z from 'zod/mini';

import { reminderSchema } from './reminder';
import { savedCitySchema } from './savedCity';
import { widgetSelectionSchema } from './widgetSelection';

const RECORD_FORMAT_VERSION = 1;
const WIDGET_SELECTION_KEY = 'widgetSelection';

export const userRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('savedCity'), value: savedCitySchema }),
  z.object({ kind: z.literal('reminder'), value: reminderSchema }),
  z.object({ kind: z.literal('widgetSelection'), value: widgetSelectionSchema }),
]);

const payloadSchema = z.object({
  version: z.literal(RECORD_FORMAT_VERSION),
  record: userRecordSchema,
});

/** The unit of storage and of sync. A record with `value.deleted` is a tombstone. */
export type UserRecord = z.infer<typeof userRecordSchema>;
export type UserRecordMap = ReadonlyMap<string, UserRecord>;

export interface RecordChanges {
  upsertedRecords: UserRecord[];
  /** Keys to remove without leaving a tombstone. */
  purgedKeys: string[];
}

export function getSavedCityKey(cityId: number): string {
  return `savedCity:${cityId}`;
}

export function getReminderKey(reminderId: string): string {
  return `reminder:${reminderId}`;
}

export function getRecordKey(record: UserRecord): string {
  switch (record.kind) {
    case 'savedCity':
      return getSavedCityKey(record.value.cityId);
    case 'reminder':
      return getReminderKey(record.value.id);
    case 'widgetSelection':
      return WIDGET_SELECTION_KEY;
  }
}

export function serializeRecord(record: UserRecord): string {
  return JSON.stringify({ version: RECORD_FORMAT_VERSION, record });
}

/** Returns the key and the payload under which the database and the sync store hold `record`. */
export function getRecordEntry(record: UserRecord): [key: string, payload: string] {
  return [getRecordKey(record), serializeRecord(record)];
}

/** Returns null if `payload` is invalid, has a newer format version, or does not belong to `key`. */
export function parseRecord(key: string, payload: string): UserRecord | null {
  try {
    const { record } = payloadSchema.parse(JSON.parse(payload));
    return getRecordKey(record) === key ? record : null;
  } catch {
    return null;
  }
}

/** Returns max(now, previous + 1 ms), so that a slow clock cannot lose a later edit. */
export function getNextUpdatedAt(previousRecord: UserRecord | undefined, now: number): string {
  const earliestInstant = previousRecord ? Date.parse(previousRecord.value.updatedAt) + 1 : now;
  return new Date(Math.max(now, earliestInstant)).toISOString();
}
