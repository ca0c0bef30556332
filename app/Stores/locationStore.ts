import { buildZoneLocation, type ClockLocation } from '@Domain/city';
import type { PermissionStatus } from '@Services/PermissionStatus';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface LocationState {
  permission: PermissionStatus;
  /** Names the pinned row. Its `timeZone` is always the user's zone. */
  location: ClockLocation;
}

export type LocationStore = StoreApi<LocationState>;

/** Only the location coordinator writes this store. */
export function createLocationStore(userTimeZone: string): LocationStore {
  return createStore<LocationState>(() => ({
    permission: 'unknown',
    location: buildZoneLocation(userTimeZone),
  }));
}
