import { MAX_SAVED_CITY_COUNT } from '@Domain/savedCity';
import { serializeRecord } from '@Domain/userRecord';

import { buildReminder, buildSavedCity } from '../../support/builders';
import { createTestDevice } from '../../support/createTestDevice';
import {
  advanceDays,
  createSyncApp,
  createSyncPair,
  launchSyncApp,
  syncInOrder,
} from '../../support/launchSyncApp';

async function createPairWithCities(...cityIds) {
  const pair = await createSyncPair();
  for (const cityId of cityIds) await pair.phone.actions.addCity(cityId);
  await syncInOrder(pair.phone, pair.tablet);
  return pair;
}

/** Removes `cityId` on `phone` and purges its tombstone, while `tablet` does not sync. */
async function removeAndPurgeCity({ phone, tablet }, cityId) {
  await phone.actions.removeCity(cityId);
  await phone.syncNow();
  advanceDays(31, phone, tablet);
  await phone.syncNow();
}

describe('merging', () => {
  it('syncs reminders and widget cities', async () => {
    const { phone, tablet } = await createSyncPair();
    await phone.actions.saveReminder('id', buildReminder(), 'paused');
    await phone.actions.setWidgetCityIds([20, 10]);

    await syncInOrder(phone, tablet);

    expect(tablet.stores.userData.getState()).toMatchObject({
      reminders: [{ title: 'Standup', state: 'paused' }],
      widgetCityIds: [20, 10],
    });
  });

  it('merges the same city added on two devices into one', async () => {
    const { phone, tablet } = await createSyncPair();
    await phone.actions.addCity(10);
    await tablet.actions.addCity(10);

    await syncInOrder(phone, tablet, phone);

    const { savedCities } = phone.stores.userData.getState();
    expect(savedCities).toHaveLength(1);
    expect(tablet.stores.userData.getState().savedCities).toEqual(savedCities);
  });

  it('keeps more than 50 cities after a merge', async () => {
    const { phone, tablet } = await createSyncPair();
    for (let index = 0; index < MAX_SAVED_CITY_COUNT; index++) await phone.actions.addCity(index);
    await tablet.actions.addCity(999);

    await syncInOrder(tablet, phone);

    expect(phone.getCityIds()).toHaveLength(51);
  });

  it('keeps a later edit from a device with a slow clock', async () => {
    const { phone, tablet } = await createPairWithCities(10);
    advanceDays(-365, tablet);

    await tablet.actions.removeCity(10);
    await syncInOrder(tablet, phone);

    expect(phone.getCityIds()).toEqual([]);
  });

  it('syncs the undo of a deletion that was already uploaded', async () => {
    const { phone, tablet } = await createPairWithCities(10);
    await phone.actions.removeCity(10);
    await syncInOrder(phone, tablet);

    await phone.actions.restoreCity(10);
    await syncInOrder(phone, tablet);

    expect(tablet.getCityIds()).toEqual([10]);
  });

  it('pushes again when the store replaces a record with an older version', async () => {
    const { account, phone } = await createPairWithCities(10);
    const currentPayload = account.payloads.get('savedCity:10');
    phone.syncStore.injectRecords([{ kind: 'savedCity', value: buildSavedCity({ cityId: 10 }) }]);

    await phone.syncNow();

    expect(account.payloads.get('savedCity:10')).toBe(currentPayload);
  });

  it('deletes nothing when the store is empty before its first download', async () => {
    const { phone } = await createPairWithCities(10, 20);
    advanceDays(40, phone);
    phone.syncStore.setDownloadPending(true);

    await phone.syncNow();

    expect(phone.getCityIds()).toEqual([10, 20]);
  });

  const record = { kind: 'savedCity', value: buildSavedCity({ cityId: 10 }) } as const;

  it.each([
    ['truncated JSON', serializeRecord(record).slice(0, -5)],
    ['a newer format', JSON.stringify({ version: 2, record })],
    ['an invalid field', serializeRecord(record).replace('"order":1', '"order":"first"')],
    ['the record of another key', serializeRecord(record).replace('"cityId":10', '"cityId":30')],
  ])('skips a remote value with %s and leaves it intact', async (_description, payload) => {
    const { account, phone } = await createSyncPair();
    account.writePayloads([['savedCity:10', payload]]);
    await phone.actions.addCity(10);
    await phone.actions.addCity(20);

    await phone.syncNow();

    expect(phone.getCityIds()).toEqual([10, 20]);
    expect(account.payloads.get('savedCity:10')).toBe(payload);
    expect(account.payloads.has('savedCity:20')).toBe(true);
  });

  it('transfers 600 reminders in one push and one state update', async () => {
    const { account, phone, tablet } = await createSyncPair();
    const upsertedRecords = Array.from({ length: 600 }, (_, index) => ({
      kind: 'reminder',
      value: buildReminder({ id: `id-${index}` }),
    }));
    await phone.stores.userData
      .getState()
      .commitChanges(() => ({ upsertedRecords, purgedKeys: [] }));
    const handleUpdate = jest.fn();
    tablet.stores.userData.subscribe(handleUpdate);

    await syncInOrder(phone, tablet, phone, tablet);

    expect(tablet.getReminderTitles()).toHaveLength(600);
    expect(account.revision).toBe(1);
    expect(handleUpdate).toHaveBeenCalledTimes(1);
  });
});

describe('quota', () => {
  it('reports a full quota and keeps the record locally', async () => {
    const { phone } = await createPairWithCities(10);
    phone.syncStore.fillQuota();
    await phone.actions.addCity(20);

    await phone.syncNow();

    expect(phone.getSyncStatus()).toEqual({ status: 'unavailable', reason: 'quotaExceeded' });
    expect(phone.getCityIds()).toEqual([10, 20]);
  });

  it('still syncs deletions and the records that fit', async () => {
    const { account, phone, tablet } = await createPairWithCities(10);
    account.maxKeyCount = 4;
    for (const cityId of [20, 30, 40, 50, 60]) await phone.actions.addCity(cityId);
    await phone.actions.removeCity(10);

    await syncInOrder(phone, tablet);

    expect(tablet.getCityIds()).toEqual([20, 30, 40]);
  });

  it('uses the key of a purged tombstone for a refused record', async () => {
    const pair = await createPairWithCities(10, 20);
    pair.phone.syncStore.fillQuota();
    await pair.phone.actions.addCity(30);

    await removeAndPurgeCity(pair, 10);

    expect([...pair.account.payloads.keys()]).toEqual(['savedCity:20', 'savedCity:30']);
  });
});

describe('tombstones', () => {
  it.each([
    [30, ['savedCity:10', 'savedCity:20']],
    [31, ['savedCity:20']],
  ])('after %i days leaves the keys %j on the device and in the store', async (dayCount, keys) => {
    const { account, phone } = await createPairWithCities(10, 20);
    await phone.actions.removeCity(10);
    await phone.syncNow();

    advanceDays(dayCount, phone);
    await phone.syncNow();

    expect([phone.getRecordKeys(), [...account.payloads.keys()]]).toEqual([keys, keys]);
  });

  it('purges a tombstone after 30 days on a device without sync', async () => {
    const app = await launchSyncApp(await createTestDevice(), null);
    await app.actions.addCity(10);
    await app.actions.addCity(20);
    await app.actions.removeCity(10);
    advanceDays(29, app);
    await app.actions.removeCity(20);

    advanceDays(2, app);
    await app.syncNow();

    expect(app.getRecordKeys()).toEqual(['savedCity:20']);
  });

  it('syncs a deletion made 40 days before reconnecting', async () => {
    const { phone, tablet } = await createPairWithCities(10, 20);
    phone.syncStore.setMode('offline');
    await phone.actions.removeCity(10);
    advanceDays(40, phone, tablet);
    await syncInOrder(phone, tablet);

    phone.syncStore.setMode('ok');
    await syncInOrder(phone, phone, tablet);

    expect([phone.getCityIds(), tablet.getCityIds()]).toEqual([[20], [20]]);
  });

  it('retains a purged tombstone anew when another device publishes it again', async () => {
    const pair = await createPairWithCities(10, 20);
    const value = buildSavedCity({
      cityId: 10,
      deleted: true,
      updatedAt: '2027-01-16T00:00:00.000Z',
    });
    pair.phone.syncStore.injectRecords([{ kind: 'savedCity', value }]);
    await pair.phone.syncNow();
    advanceDays(31, pair.phone);
    await pair.phone.syncNow();

    pair.phone.syncStore.injectRecords([{ kind: 'savedCity', value }]);
    await pair.phone.syncNow();

    expect(pair.account.payloads.has('savedCity:10')).toBe(true);
  });

  it('does not upload a tombstone that another device purged', async () => {
    const { account, phone, tablet } = await createPairWithCities(10, 20);
    await phone.actions.removeCity(10);
    await phone.syncNow();
    advanceDays(20, phone, tablet);
    await tablet.syncNow();

    advanceDays(11, phone, tablet);
    await syncInOrder(phone, tablet);

    expect([...account.payloads.keys()]).toEqual(['savedCity:20']);
  });
});

describe('a device that has not synced for more than 30 days', () => {
  it('drops a record whose tombstone was purged', async () => {
    const pair = await createPairWithCities(10, 20);
    await removeAndPurgeCity(pair, 10);

    await pair.tablet.syncNow();

    expect(pair.tablet.getCityIds()).toEqual([20]);
  });

  it("drops the account's only record", async () => {
    const pair = await createPairWithCities(10);
    await removeAndPurgeCity(pair, 10);

    await pair.tablet.syncNow();

    expect(pair.tablet.getCityIds()).toEqual([]);
  });

  it('drops a purged record although its first pull read an outdated cache', async () => {
    const pair = await createPairWithCities(10, 20);
    const outdatedSnapshot = await pair.tablet.syncStore.pullRecords(null);
    await removeAndPurgeCity(pair, 10);
    jest.spyOn(pair.tablet.syncStore, 'pullRecords').mockResolvedValueOnce(outdatedSnapshot);

    await syncInOrder(pair.tablet, pair.tablet);

    expect(pair.tablet.getCityIds()).toEqual([20]);
  });

  it('keeps a purged record that it edited meanwhile', async () => {
    const pair = await createPairWithCities(10, 20);
    await removeAndPurgeCity(pair, 10);
    await pair.tablet.actions.moveCity(10, 20);

    await syncInOrder(pair.tablet, pair.phone);

    expect(pair.phone.getCityIds()).toEqual([20, 10]);
  });

  it('keeps a record whose push failed', async () => {
    const { phone } = await createPairWithCities(10);
    await phone.actions.addCity(20);
    phone.syncStore.failNextRequests('pushRecords');
    await phone.syncNow();

    advanceDays(40, phone);
    await phone.syncNow();

    expect(phone.getCityIds()).toEqual([10, 20]);
  });
});

it('uploads a missing record again on a device that synced recently', async () => {
  const app = await createSyncApp();
  await app.actions.addCity(10);
  await app.actions.addCity(20);
  await app.syncNow();
  app.syncStore.account.removeKeys(['savedCity:10']);

  await app.syncNow();

  expect(app.syncStore.account.payloads.has('savedCity:10')).toBe(true);
});
