import { MS_PER_DAY } from '@Domain/duration';
import { createSyncCoordinator } from '@Services/sync/syncCoordinator';

import { FakeCloudAccount } from '../../dev/FakeCloudAccount';
import { FakePushGateway } from '../../dev/FakePushGateway';
import { FakeSyncStore } from '../../dev/FakeSyncStore';
import { createTestDevice, loadTestStores, type TestDevice } from './createTestDevice';

/** Launches the app on `device`. It syncs only on `syncRecords()` until `start()` is called. */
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

type SyncApp = Awaited<ReturnType<typeof launchSyncApp>>;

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

export async function syncAppsInOrder(...apps: SyncApp[]) {
  for (const app of apps) await app.syncRecords();
}

export function advanceDays(dayCount: number, ...apps: SyncApp[]) {
  for (const { device } of apps) {
    device.deviceEnvironment.setNow(device.deviceEnvironment.getNow() + dayCount * MS_PER_DAY);
  }
}

/** Returns a synced pair on which `cityIds` are saved. */
export async function createPairWithCities(...cityIds) {
  const pair = await createSyncPair();
  for (const cityId of cityIds) await pair.phone.actions.addCity(cityId);
  await syncAppsInOrder(pair.phone, pair.tablet);
  return pair;
}

/** Removes `cityId` on `phone` and purges its tombstone, while `tablet` does not sync. */
export async function removeAndPurgeCity({ phone, tablet }, cityId) {
  await phone.actions.removeCity(cityId);
  await phone.syncRecords();
  advanceDays(31, phone, tablet);
  await phone.syncRecords();
}

/** Requires fake timers. Completes every sync that is not waiting for a timer. */
export async function flushSyncs() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Requires fake timers. Starts the coordinator of a new app and waits for its first sync. */
export async function startSyncApp() {
  const app = await createSyncApp();
  const stopSync = app.start();
  await flushSyncs();
  return { ...app, stopSync };
}
