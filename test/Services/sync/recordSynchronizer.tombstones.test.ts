import { buildSavedCity } from '../../support/builders';
import { createTestDevice } from '../../support/createTestDevice';
import {
  advanceDays,
  createPairWithCities,
  createSyncApp,
  launchSyncApp,
  removeAndPurgeCity,
  syncAppsInOrder,
} from '../../support/launchSyncApp';

describe('tombstones', () => {
  it.each([
    [30, ['savedCity:10', 'savedCity:20']],
    [31, ['savedCity:20']],
  ])('after %i days leaves the keys %j on the device and in the store', async (dayCount, keys) => {
    const { account, phone } = await createPairWithCities(10, 20);
    await phone.actions.removeCity(10);
    await phone.syncRecords();

    advanceDays(dayCount, phone);
    await phone.syncRecords();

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
    await app.syncRecords();

    expect(app.getRecordKeys()).toEqual(['savedCity:20']);
  });

  it('syncs a deletion made 40 days before reconnecting', async () => {
    const { phone, tablet } = await createPairWithCities(10, 20);
    phone.syncStore.setMode('offline');
    await phone.actions.removeCity(10);
    advanceDays(40, phone, tablet);
    await syncAppsInOrder(phone, tablet);

    phone.syncStore.setMode('ok');
    await syncAppsInOrder(phone, phone, tablet);

    expect([phone.getCityIds(), tablet.getCityIds()]).toEqual([[20], [20]]);
  });

  it('restarts the retention of a purged tombstone that another device pushes again', async () => {
    const pair = await createPairWithCities(10, 20);
    const value = buildSavedCity({
      cityId: 10,
      deleted: true,
      updatedAt: '2027-01-16T00:00:00.000Z',
    });
    pair.phone.syncStore.injectRecords([{ kind: 'savedCity', value }]);
    await pair.phone.syncRecords();
    advanceDays(31, pair.phone);
    await pair.phone.syncRecords();

    pair.phone.syncStore.injectRecords([{ kind: 'savedCity', value }]);
    await pair.phone.syncRecords();

    expect(pair.account.payloads.has('savedCity:10')).toBe(true);
  });

  it('does not upload a tombstone that another device purged', async () => {
    const { account, phone, tablet } = await createPairWithCities(10, 20);
    await phone.actions.removeCity(10);
    await phone.syncRecords();
    advanceDays(20, phone, tablet);
    await tablet.syncRecords();

    advanceDays(11, phone, tablet);
    await syncAppsInOrder(phone, tablet);

    expect([...account.payloads.keys()]).toEqual(['savedCity:20']);
  });
});

describe('a device that has not synced for more than 30 days', () => {
  it('drops a record whose tombstone was purged', async () => {
    const pair = await createPairWithCities(10, 20);
    await removeAndPurgeCity(pair, 10);

    await pair.tablet.syncRecords();

    expect(pair.tablet.getCityIds()).toEqual([20]);
  });

  it("drops the account's only record", async () => {
    const pair = await createPairWithCities(10);
    await removeAndPurgeCity(pair, 10);

    await pair.tablet.syncRecords();

    expect(pair.tablet.getCityIds()).toEqual([]);
  });

  it('drops a purged record although its first pull read an outdated cache', async () => {
    const pair = await createPairWithCities(10, 20);
    const outdatedSnapshot = await pair.tablet.syncStore.pullRecords(null);
    await removeAndPurgeCity(pair, 10);
    jest.spyOn(pair.tablet.syncStore, 'pullRecords').mockResolvedValueOnce(outdatedSnapshot);

    await syncAppsInOrder(pair.tablet, pair.tablet);

    expect(pair.tablet.getCityIds()).toEqual([20]);
  });

  it('keeps a purged record that it edited meanwhile', async () => {
    const pair = await createPairWithCities(10, 20);
    await removeAndPurgeCity(pair, 10);
    await pair.tablet.actions.moveCity(10, 20);

    await syncAppsInOrder(pair.tablet, pair.phone);

    expect(pair.phone.getCityIds()).toEqual([20, 10]);
  });

  it('keeps a record whose push failed', async () => {
    const { phone } = await createPairWithCities(10);
    await phone.actions.addCity(20);
    phone.syncStore.failNextRequests('pushRecords');
    await phone.syncRecords();

    advanceDays(40, phone);
    await phone.syncRecords();

    expect(phone.getCityIds()).toEqual([10, 20]);
  });
});

it('uploads a missing record again on a device that synced recently', async () => {
  const app = await createSyncApp();
  await app.actions.addCity(10);
  await app.actions.addCity(20);
  await app.syncRecords();
  app.syncStore.account.removeKeys(['savedCity:10']);

  await app.syncRecords();

  expect(app.syncStore.account.payloads.has('savedCity:10')).toBe(true);
});
