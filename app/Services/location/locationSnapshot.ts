import { LANGUAGES } from '@Domain/language';
import * as z from 'zod/mini';

import type { KeyValueStorage } from '../KeyValueStorage';
import { PERMISSION_STATUSES } from '../PermissionStatus';
import { readStoredValue, writeOptionalValue } from '../storedValue';

const SNAPSHOT_KEY = 'location';

const localizedNamesSchema = z.record(z.enum(LANGUAGES), z.string());

const clockLocationSchema = z.object({
  id: z.nullable(z.int()),
  names: localizedNamesSchema,
  countryCode: z.nullable(z.string()),
  countryNames: localizedNamesSchema,
  population: z.number(),
  timeZone: z.string(),
});

const snapshotSchema = z.object({
  permission: z.enum(PERMISSION_STATUSES),
  location: clockLocationSchema,
  /** The city of the last fix, with its own zone. Coordinates are never stored. */
  lastKnownCity: z.nullable(clockLocationSchema),
});

/** The pinned row as last displayed, so that a launch shows it before any query completes. */
export type LocationSnapshot = z.infer<typeof snapshotSchema>;

export function readLocationSnapshot(storage: KeyValueStorage): LocationSnapshot | null {
  return readStoredValue(storage, SNAPSHOT_KEY, z.nullable(snapshotSchema), null);
}

/** Never throws. The snapshot is a cache: the next launch recomputes it. */
export function writeLocationSnapshot(storage: KeyValueStorage, snapshot: LocationSnapshot): void {
  writeOptionalValue(storage, SNAPSHOT_KEY, snapshot);
}
