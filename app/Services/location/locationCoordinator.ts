import { buildZoneLocation, type City, type ClockLocation } from '@Domain/city';
import type { Stores } from '@Stores/createStores';
import { hasEnteredForeground } from '@Stores/deviceStore';
import type { Unsubscribe } from '@Utils/emitter';
import { withTimeout } from '@Utils/withTimeout';

import type { CityRepository } from '../CityRepository';
import type { Geolocator } from '../Geolocator';
import type { KeyValueStorage } from '../KeyValueStorage';
import {
  type LocationSnapshot,
  readLocationSnapshot,
  writeLocationSnapshot,
} from './locationSnapshot';

export interface LocationCoordinator {
  /** Restores the previous launch's row synchronously; refreshes on foreground and zone change. */
  start(): Unsubscribe;
  /** Never rejects: a failed step falls back to the city of the user's zone. */
  refreshLocation(): Promise<void>;
  /** Shows the system prompt and refreshes. Rejects if the prompt cannot be shown. */
  requestPermission(): Promise<void>;
}

interface LocationDependencies {
  stores: Pick<Stores, 'device' | 'location'>;
  geolocator: Geolocator;
  cityRepository: CityRepository;
  keyValueStorage: KeyValueStorage;
}

/** The first position fix can take longer than other service calls, and nothing waits for it. */
const POSITION_TIMEOUT_MS = 20_000;

/** Names the pinned row. The row's zone is always the device's zone, whatever the position. */
export function createLocationCoordinator({
  stores,
  geolocator,
  cityRepository,
  keyValueStorage,
}: LocationDependencies): LocationCoordinator {
  let snapshot: LocationSnapshot = readLocationSnapshot(keyValueStorage) ?? {
    ...stores.location.getState(),
    lastKnownCity: null,
  };
  let latestRefreshId = 0;

  /** Stores `changes`, and replaces a location of another zone with the name of the user's zone. */
  function updateSnapshot(changes: Partial<LocationSnapshot>): void {
    const { timeZone } = stores.device.getState();
    snapshot = { ...snapshot, ...changes };
    if (snapshot.location.timeZone !== timeZone) snapshot.location = buildZoneLocation(timeZone);

    const state = { permission: snapshot.permission, location: snapshot.location };
    if (JSON.stringify(state) !== JSON.stringify(stores.location.getState())) {
      stores.location.setState(state);
    }
    writeLocationSnapshot(keyValueStorage, snapshot);
  }

  async function locateCity(timeZone: string): Promise<City | null> {
    const coordinates = await withTimeout(
      geolocator.getCoordinates(),
      'getCoordinates',
      POSITION_TIMEOUT_MS,
    );
    return coordinates ? cityRepository.findNearestCity(coordinates, timeZone) : null;
  }

  async function refreshLocation(): Promise<void> {
    const refreshId = ++latestRefreshId;
    const { timeZone } = stores.device.getState();
    const permissionRequest = withTimeout(geolocator.getPermission(), 'getPermission').catch(
      () => null,
    );

    const zoneCity = await cityRepository.findZoneCity(timeZone).catch(() => null);
    if (refreshId !== latestRefreshId) return;
    const { lastKnownCity } = snapshot;
    const isLastKnownCityInZone = lastKnownCity?.timeZone === (zoneCity?.timeZone ?? timeZone);
    const fallbackCity = isLastKnownCityInZone ? lastKnownCity : zoneCity;
    if (snapshot.location.id === null) {
      updateSnapshot({ location: buildLocation(fallbackCity, timeZone) });
    }

    const permission = (await permissionRequest) ?? snapshot.permission;
    if (refreshId !== latestRefreshId) return;
    if (permission !== 'granted') {
      const location = buildLocation(zoneCity, timeZone);
      return updateSnapshot({ permission, location, lastKnownCity: null });
    }
    updateSnapshot({ permission });

    const nearestCity = await locateCity(timeZone).catch(() => null);
    if (refreshId !== latestRefreshId) return;
    updateSnapshot({
      location: buildLocation(nearestCity ?? fallbackCity, timeZone),
      lastKnownCity: nearestCity ?? lastKnownCity,
    });
  }

  function publishAndRefreshLocation(): void {
    updateSnapshot({});
    void refreshLocation();
  }

  return {
    refreshLocation,

    start() {
      publishAndRefreshLocation();
      return stores.device.subscribe((state, previousState) => {
        if (
          hasEnteredForeground(state, previousState) ||
          state.timeZone !== previousState.timeZone
        ) {
          publishAndRefreshLocation();
        }
      });
    },

    async requestPermission() {
      await geolocator.requestPermission();
      await refreshLocation();
    },
  };
}

function buildLocation(city: ClockLocation | null, timeZone: string): ClockLocation {
  if (!city) return buildZoneLocation(timeZone);
  const { id, names, countryCode, countryNames, population } = city;
  return { id, names, countryCode, countryNames, population, timeZone };
}
