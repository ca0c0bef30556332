import { randomUUID } from 'node:crypto';

import { createI18n } from '@Locales/i18n';
import type { CityRepository } from '@Services/CityRepository';
import type { DeviceSettings } from '@Services/DeviceEnvironment';
import { createRecordRepository } from '@Services/userDatabase/recordRepository';
import { createStores } from '@Stores/createStores';
import { refreshDeviceStore } from '@Stores/deviceStore';
import { createUserDataActions } from '@Stores/userDataActions';
import initSqlJs from 'sql.js';

import { FakeDeviceEnvironment } from '../../dev/FakeDeviceEnvironment';
import { MemoryKeyValueStorage } from '../../dev/MemoryKeyValueStorage';
import { SqlJsDatabase } from '../../dev/SqlJsDatabase';
import { TOKYO } from './builders';

export const TEST_NOW = Date.parse('2027-01-15T12:00:00Z');

export async function openTestDatabase(fileContent?: Uint8Array) {
  const { Database } = await initSqlJs();
  return new SqlJsDatabase(new Database(fileContent));
}

/**
 * Returns the state that survives a restart of the app: clock, settings and storage. The clock
 * is frozen at TEST_NOW until `deviceEnvironment.setNow` moves it.
 */
export async function createTestDevice(settings: Partial<DeviceSettings> = {}) {
  return {
    deviceEnvironment: new FakeDeviceEnvironment(settings, () => TEST_NOW),
    keyValueStorage: new MemoryKeyValueStorage(),
    userDatabase: await openTestDatabase(),
  };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

const tokyoOnlyRepository: CityRepository = {
  getCitiesByIds: async (cityIds) => (cityIds.includes(TOKYO.id) ? [TOKYO] : []),
  searchCities: async () => [],
  findZoneCity: async () => null,
  findNearestCity: async () => null,
};

/** Creates and loads the stores on `device`, without coordinators. A second call is a restart. */
export async function loadTestStores(device: TestDevice, cityRepository = tokyoOnlyRepository) {
  const { deviceEnvironment, keyValueStorage } = device;
  const recordRepository = createRecordRepository(async () => device.userDatabase);
  const stores = createStores({
    deviceEnvironment,
    keyValueStorage,
    recordRepository,
    cityRepository,
    i18n: createI18n(),
  });
  deviceEnvironment.onSettingsChange(() => refreshDeviceStore(stores.device, deviceEnvironment));
  await stores.userData.getState().loadRecords();
  await stores.city.getState().loadReferencedCities();

  const actions = createUserDataActions(stores.userData, deviceEnvironment, {
    generateUuid: randomUUID,
  });
  return { stores, actions, recordRepository };
}
