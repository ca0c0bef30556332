import { useRuntime } from '@Contexts/RuntimeContext';
import type { Formatter } from '@Locales/formatter';
import type { Stores } from '@Stores/createStores';
import { type StoreApi, useStore } from 'zustand';

type StoreHook<State> = <Selection>(select: (state: State) => Selection) => Selection;

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>): StoreHook<State> {
  return function useSelection(select) {
    return useStore(getStore(useRuntime().stores), select);
  };
}

export const useCityStore = createStoreHook((stores) => stores.city);
export const useDeliveryStore = createStoreHook((stores) => stores.delivery);
export const useDeviceStore = createStoreHook((stores) => stores.device);
export const useLocationStore = createStoreHook((stores) => stores.location);
export const useOverlayStore = createStoreHook((stores) => stores.overlay);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useSyncStatusStore = createStoreHook((stores) => stores.syncStatus);
export const useUserDataStore = createStoreHook((stores) => stores.userData);

export function useFormatter(): Formatter {
  return useStore(useRuntime().stores.formatter, (state) => state.formatter);
}
