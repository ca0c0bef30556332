import type { City } from '@Domain/city';
import type { CityRepository } from '@Services/CityRepository';
import { createSerialQueue } from '@Utils/serialQueue';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LoadStatus, UserDataStore } from './userDataStore';

interface CityState {
  loadStatus: LoadStatus;
  /** The cities that saved cities and reminders refer to. An unknown id has no entry. */
  citiesById: ReadonlyMap<number, City>;
  /** The saved cities in display order, without those that the city database lacks. */
  visibleCities: City[];
  /** Loads the referenced cities that are missing from `citiesById`. Never rejects. */
  loadReferencedCities(): Promise<void>;
}

export type CityStore = StoreApi<CityState>;

/** Joins the user's records with the city database and updates when those records change. */
export function createCityStore(
  repository: CityRepository,
  userDataStore: UserDataStore,
): CityStore {
  const enqueueTask = createSerialQueue();
  const queriedCityIds = new Set<number>();

  function getMissingCityIds(): number[] {
    const { savedCities, reminders } = userDataStore.getState();
    const cityIds = new Set([...savedCities, ...reminders].flatMap(({ cityId }) => cityId ?? []));
    return [...cityIds].filter((cityId) => !queriedCityIds.has(cityId));
  }

  function getVisibleCities(citiesById: CityState['citiesById']): City[] {
    return userDataStore
      .getState()
      .savedCities.flatMap(({ cityId }) => citiesById.get(cityId) ?? []);
  }

  async function loadMissingCities(): Promise<void> {
    if (userDataStore.getState().loadStatus !== 'ready') return;
    const cityIds = getMissingCityIds();
    if (cityIds.length === 0) return store.setState({ loadStatus: 'ready' });

    const citiesById = new Map(store.getState().citiesById);
    try {
      for (const city of await repository.getCitiesByIds(cityIds)) citiesById.set(city.id, city);
    } catch {
      return store.setState({ loadStatus: 'failed' });
    }
    cityIds.forEach((cityId) => queriedCityIds.add(cityId));
    store.setState({
      loadStatus: 'ready',
      citiesById,
      visibleCities: getVisibleCities(citiesById),
    });
  }

  const store = createStore<CityState>(() => ({
    loadStatus: 'loading',
    citiesById: new Map(),
    visibleCities: [],
    loadReferencedCities: () => enqueueTask(loadMissingCities),
  }));

  userDataStore.subscribe((state, previousState) => {
    if (state.savedCities !== previousState.savedCities) {
      store.setState({ visibleCities: getVisibleCities(store.getState().citiesById) });
    }
    if (state.records !== previousState.records) void store.getState().loadReferencedCities();
  });
  return store;
}
