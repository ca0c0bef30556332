import type { CityRepository } from '@Services/CityRepository';
import type { DeviceEnvironment } from '@Services/DeviceEnvironment';
import type { KeyValueStorage } from '@Services/KeyValueStorage';
import type { RecordRepository } from '@Services/userDatabase/recordRepository';
import type { i18n as I18n } from 'i18next';

import { type CityStore, createCityStore } from './cityStore';
import { createDeliveryStore, type DeliveryStore } from './deliveryStore';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createFormatterStore, type FormatterStore } from './formatterStore';
import { createLocationStore, type LocationStore } from './locationStore';
import { createOverlayStore, type OverlayStore } from './overlayStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSyncStatusStore, type SyncStatusStore } from './syncStatusStore';
import { createUserDataStore, type UserDataStore } from './userDataStore';

export interface Stores {
  device: DeviceStore;
  settings: SettingsStore;
  formatter: FormatterStore;
  userData: UserDataStore;
  city: CityStore;
  location: LocationStore;
  delivery: DeliveryStore;
  syncStatus: SyncStatusStore;
  overlay: OverlayStore;
}

interface StoreDependencies {
  deviceEnvironment: DeviceEnvironment;
  keyValueStorage: KeyValueStorage;
  recordRepository: RecordRepository;
  cityRepository: CityRepository;
  i18n: I18n;
}

export function createStores(dependencies: StoreDependencies): Stores {
  const device = createDeviceStore(dependencies.deviceEnvironment);
  const settings = createSettingsStore(dependencies.keyValueStorage);
  const userData = createUserDataStore(dependencies.recordRepository);
  return {
    device,
    settings,
    userData,
    formatter: createFormatterStore(dependencies.i18n, device, settings),
    city: createCityStore(dependencies.cityRepository, userData),
    location: createLocationStore(device.getState().timeZone),
    delivery: createDeliveryStore(),
    syncStatus: createSyncStatusStore(),
    overlay: createOverlayStore(),
  };
}
