import { MAX_SAVED_CITY_COUNT } from '@Domain/savedCity';
import { serializeRecord } from '@Domain/userRecord';

import { buildReminder, buildSavedCity } from '../../support/builders';
import {
  advanceDays,
  createPairWithCities,
  createSyncPair,
  removeAndPurgeCity,
  syncAppsInOrder,
} from '../../support/launchSyncApp';

describe('merging', () => {
  it('syncs reminders and widget cities', async () => {
    const { phone, tablet } = await createSyncPair();
    await phone.actions.saveReminder('id', buildReminder(), 'paused');
    await phone.actions.setWidgetCityIds([20, 10]);

    await syncAppsInOrder(phone, tablet);

    expect(tablet.stores.userData.getState()).toMatchObject({
      reminders: [{ title: 'Standup', state: 'paused' }],
      widgetCityIds: [20, 10],
    });
  });

  it('merges the same city added on two devices into one', async () => {
    const { phone, tablet } = await createSyncPair();
    await phone.actions.addCity(10);
    await tablet.actions.addCity(10);

    await syncAppsInOrder(phone, tablet, phone);

    const { savedCities } = phone.stores.userData.getState();
    expect(savedCities).toHaveLength(1);
    expect(tablet.stores.userData.getState().savedCities).toEqual(savedCities);
  });

  it('keeps more than 50 cities after a merge', async () => {
    const { phone, tablet } = await createSyncPair();
    for (let index = 0; index < MAX_SAVED_CITY_COUNT; index++) await phone.actions.addCity(index);
    await tablet.actions.addCity(999);

    await syncAppsInOrder(tablet, phone);

    expect(phone.getCityIds()).toHaveLength(51);
  });

  it('keeps a later edit from a device with a slow clock', async () => {
    const { phone, tablet } = await createPairWithCities(10);
    advanceDays(-365, tablet);

    await tablet.actions.removeCity(10);
    await syncAppsInOrder(tablet, phone);

    expect(phone.getCityIds()).toEqual([]);
  });

  it('syncs the undo of a deletion that was already uploaded', async () => {
    const { phone, tablet } = await createPairWithCities(10);
    await phone.actions.removeCity(10);
    await syncAppsInOrder(phone, tablet);

    await phone.actions.restoreCity(10);
    await syncAppsInOrder(phone, tablet);

    expect(tablet.getCityIds()).toEqual([10]);
  });

  it('pushes again when the store replaces a record with an older version', async () => {
    const { account, phone } = await createPairWithCities(10);
    const currentPayload = account.payloads.get('savedCity:10');
    phone.syncStore.injectRecords([{ kind: 'savedCity', value: buildSavedCity({ cityId: 10 }) }]);

    await phone.syncRecords();

    expect(account.payloads.get('savedCity:10')).toBe(currentPayload);
  });

  it('deletes nothing when the store is empty before its first download', async () => {
    const { phone } = await createPairWithCities(10, 20);
    advanceDays(40, phone);
    phone.syncStore.setDownloadPending(true);

    await phone.syncRecords();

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

    await phone.syncRecords();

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

    await syncAppsInOrder(phone, tablet, phone, tablet);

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

    await phone.syncRecords();

    expect(phone.getSyncStatus()).toEqual({ status: 'unavailable', reason: 'quotaExceeded' });
    expect(phone.getCityIds()).toEqual([10, 20]);
  });

  it('still syncs deletions and the records that fit', async () => {
    const { account, phone, tablet } = await createPairWithCities(10);
    account.maxKeyCount = 4;
    for (const cityId of [20, 30, 40, 50, 60]) await phone.actions.addCity(cityId);
    await phone.actions.removeCity(10);

    await syncAppsInOrder(phone, tablet);

    expect(tablet.getCityIds()).toEqual([20, 30, 40]);
  });

  it('uses the key of a purged tombstone for a record that exceeded the quota', async () => {
    const pair = await createPairWithCities(10, 20);
    pair.phone.syncStore.fillQuota();
    await pair.phone.actions.addCity(30);

    await removeAndPurgeCity(pair, 10);

    expect([...pair.account.payloads.keys()]).toEqual(['savedCity:20', 'savedCity:30']);
  });
});
