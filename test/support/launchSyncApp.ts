import { MS_PER_DAY } from '@Domain/duration';
import { createSyncCoordinator } from '@Services/sync/syncCoordinator';

import { FakeCloudAccount } from '../../dev/FakeCloudAccount';
import { FakePushGateway } from '../../dev/FakePushGateway';
import { FakeSyncStore } from '../../dev/FakeSyncStore';
import { createTestDevice, loadTestStores, type TestDevice } from './createTestDevice';

/** Launches the app on `device`. It syncs only on `syncNow()` until `start()` is called. */
export async function launchSyncApp(device: TestDevice, syncStore) {
  const { stores, actions, recordRepository } = await loadTestStores(device);
  const pushGateway = new FakePushGateway();
  const coordinator = createSyncCoordinator({
    ...device,
    stores,
    recordRepository,
    syncStore,
    pushGateway,
  });
  return {
    ...coordinator,
    device,
    stores,
    actions,
    syncStore,
    pushGateway,
    getCityIds: () => stores.userData.getState().savedCities.map(({ cityId }) => cityId),
    getReminderTitles: () => stores.userData.getState().reminders.map(({ title }) => title),
    getRecordKeys: () => [...stores.userData.getState().records.keys()],
    getSyncStatus: () => stores.syncStatus.getState(),
  };
}

export type SyncApp = Awaited<ReturnType<typeof launchSyncApp>>;

export async function createSyncApp(account = new FakeCloudAccount()) {
  return launchSyncApp(await createTestDevice(), new FakeSyncStore(account));
}

export function restartSyncApp({ device, syncStore }: SyncApp) {
  return launchSyncApp(device, syncStore);
}

/** Returns two apps on separate devices that are signed in to one account. */
export async function createSyncPair() {
  const account = new FakeCloudAccount();
  return { account, phone: await createSyncApp(account), tablet: await createSyncApp(account) };
}

export async function syncInOrder(...apps: SyncApp[]) {
  for (const app of apps) await app.syncNow();
}

export function advanceDays(dayCount: number, ...apps: SyncApp[]) {
  for (const { device } of apps) {
    device.deviceEnvironment.setNow(device.deviceEnvironment.getNow() + dayCount * MS_PER_DAY);
  }
}
