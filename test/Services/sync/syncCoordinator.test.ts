import { buildReminder, buildSavedCity } from '../../support/builders';
import { createTestDevice } from '../../support/createTestDevice';
import {
  createSyncApp,
  createSyncPair,
  flushSyncs,
  launchSyncApp,
  restartSyncApp,
  startSyncApp,
} from '../../support/launchSyncApp';

const SYNCED = { status: 'synced', reason: null };

/** Changes the store without an event, as if the app had been suspended. */
function injectCityWithoutEvent({ syncStore }, cityId) {
  syncStore.mode = 'offline';
  syncStore.injectRecords([{ kind: 'savedCity', value: buildSavedCity({ cityId }) }]);
  syncStore.mode = 'ok';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe('triggers', () => {
  it('shows a city added offline on a second device after reconnecting', async () => {
    const { phone, tablet } = await createSyncPair();
    phone.syncStore.setMode('offline');
    phone.start();
    tablet.start();
    await phone.actions.addCity(10);
    await flushSyncs();
    expect([phone.getCityIds(), tablet.getCityIds()]).toEqual([[10], []]);

    phone.syncStore.setMode('ok');
    await flushSyncs();

    expect(tablet.getCityIds()).toEqual([10]);
  });

  it('uploads an edit queued before a restart', async () => {
    const app = await createSyncApp();
    app.syncStore.setMode('offline');
    await app.actions.addCity(10);
    await app.syncRecords();
    app.syncStore.setMode('ok');

    (await restartSyncApp(app)).start();
    await flushSyncs();

    expect([...app.syncStore.account.payloads.keys()]).toEqual(['savedCity:10']);
  });

  it('pulls when the app returns to the foreground', async () => {
    const app = await startSyncApp();
    app.device.deviceEnvironment.updateSettings({ isForeground: false });
    injectCityWithoutEvent(app, 10);

    app.device.deviceEnvironment.updateSettings({ isForeground: true });
    await flushSyncs();

    expect(app.getCityIds()).toEqual([10]);
  });

  it('pulls when a push message arrives', async () => {
    const app = await startSyncApp();
    injectCityWithoutEvent(app, 10);

    app.pushGateway.emitMessage();
    await flushSyncs();

    expect(app.getCityIds()).toEqual([10]);
  });

  it('syncs although the push registration fails', async () => {
    const app = await createSyncApp();
    jest.spyOn(app.pushGateway, 'registerDevice').mockRejectedValue(new Error('no token'));

    app.start();
    await flushSyncs();

    expect(app.getSyncStatus()).toEqual(SYNCED);
  });

  it('uploads nothing while sync is off', async () => {
    const app = await startSyncApp();
    app.stores.settings.getState().updateSettings({ syncEnabled: false });

    await app.actions.addCity(10);
    await flushSyncs();

    expect(app.syncStore.account.payloads.size).toBe(0);
  });

  it('uploads earlier edits when sync is turned on', async () => {
    const app = await startSyncApp();
    app.stores.settings.getState().updateSettings({ syncEnabled: false });
    await app.actions.addCity(10);
    await flushSyncs();

    app.stores.settings.getState().updateSettings({ syncEnabled: true });
    await flushSyncs();

    expect(app.syncStore.account.payloads.size).toBe(1);
  });

  it('cancels the upload when sync is turned off during the pull', async () => {
    const app = await startSyncApp();
    app.syncStore.setMode('slow');
    await app.actions.addCity(10);
    await flushSyncs();

    app.stores.settings.getState().updateSettings({ syncEnabled: false });
    await jest.runAllTimersAsync();

    expect(app.syncStore.account.payloads.size).toBe(0);
    expect(app.getSyncStatus()).toEqual({ status: 'off', reason: null });
  });

  it('stops writing after resolving two conflicting edits', async () => {
    const { account, phone, tablet } = await createSyncPair();
    await phone.actions.saveReminder('id', buildReminder({ title: 'A' }), 'active');
    await tablet.actions.saveReminder('id', buildReminder({ title: 'B' }), 'active');

    tablet.start();
    phone.start();
    await jest.runAllTimersAsync();

    expect([phone.getReminderTitles(), tablet.getReminderTitles()]).toEqual([['B'], ['B']]);
    // The third write repairs the store if the superseded edit arrived last.
    expect(account.revision).toBeLessThanOrEqual(3);
  });
});

describe('status', () => {
  it.each([
    ['ok', SYNCED],
    ['slow', { status: 'syncing', reason: null }],
    ['offline', { status: 'offline', reason: null }],
    ['refused', { status: 'unavailable', reason: 'signedOut' }],
  ])('reflects a store in mode "%s"', async (mode, expectedStatus) => {
    const app = await startSyncApp();

    app.syncStore.setMode(mode);
    await flushSyncs();

    expect(app.getSyncStatus()).toEqual(expectedStatus);
  });

  it('is unavailable on a platform without a sync store', async () => {
    const app = await launchSyncApp(await createTestDevice(), null);

    app.start();

    expect(app.getSyncStatus()).toEqual({ status: 'unavailable', reason: 'unsupportedPlatform' });
  });

  it('reports a quota violation from the server without starting a sync', async () => {
    const app = await startSyncApp();
    const pullRecords = jest.spyOn(app.syncStore, 'pullRecords');

    app.syncStore.emitRemoteChange('quotaExceeded');
    await jest.runAllTimersAsync();

    expect(app.getSyncStatus()).toEqual({ status: 'unavailable', reason: 'quotaExceeded' });
    expect(pullRecords).not.toHaveBeenCalled();
  });
});
