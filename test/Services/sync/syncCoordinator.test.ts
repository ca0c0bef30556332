import { SERVICE_TIMEOUT_MS } from '@Utils/withTimeout';

import { buildReminder, buildSavedCity } from '../../support/builders';
import { createTestDevice } from '../../support/createTestDevice';
import {
  createSyncApp,
  createSyncPair,
  launchSyncApp,
  restartSyncApp,
} from '../../support/launchSyncApp';

const SYNCED = { status: 'synced', reason: null };
const REQUEST_FAILED = { status: 'unavailable', reason: 'requestFailed' };

/** Runs every sync that needs no timer. */
const flushSyncs = () => jest.advanceTimersByTimeAsync(0);

async function startApp() {
  const app = await createSyncApp();
  const stopSync = app.start();
  await flushSyncs();
  return { ...app, stopSync };
}

/** Changes the store without an event, as if the app had been suspended. */
function injectCityWithoutEvent({ syncStore }, cityId) {
  syncStore.mode = 'offline';
  syncStore.injectRecords([{ kind: 'savedCity', value: buildSavedCity({ cityId }) }]);
  syncStore.mode = 'ok';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe('triggers', () => {
  it('shows a city added in flight mode on a second device after reconnecting', async () => {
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
    await app.syncNow();
    app.syncStore.setMode('ok');

    (await restartSyncApp(app)).start();
    await flushSyncs();

    expect([...app.syncStore.account.payloads.keys()]).toEqual(['savedCity:10']);
  });

  it('pulls when the app returns to the foreground', async () => {
    const app = await startApp();
    app.device.deviceEnvironment.updateSettings({ isForeground: false });
    injectCityWithoutEvent(app, 10);

    app.device.deviceEnvironment.updateSettings({ isForeground: true });
    await flushSyncs();

    expect(app.getCityIds()).toEqual([10]);
  });

  it('pulls when a push message arrives', async () => {
    const app = await startApp();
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

  it('uploads nothing while sync is off, and catches up when it is turned on', async () => {
    const app = await startApp();
    app.stores.settings.getState().updateSettings({ syncEnabled: false });
    await app.actions.addCity(10);
    await flushSyncs();
    expect(app.syncStore.account.payloads.size).toBe(0);

    app.stores.settings.getState().updateSettings({ syncEnabled: true });
    await flushSyncs();

    expect(app.syncStore.account.payloads.size).toBe(1);
  });

  it('cancels the upload when sync is turned off during the pull', async () => {
    const app = await startApp();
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
    // The third write repairs the store if the losing edit arrived last.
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
    const app = await startApp();

    app.syncStore.setMode(mode);
    await flushSyncs();

    expect(app.getSyncStatus()).toEqual(expectedStatus);
  });

  it('is unavailable on a platform without a sync store', async () => {
    const app = await launchSyncApp(await createTestDevice(), null);

    app.start();

    expect(app.getSyncStatus()).toEqual({ status: 'unavailable', reason: 'unsupportedPlatform' });
  });

  it('reports a quota violation from the server without pushing again', async () => {
    const app = await startApp();
    const pullRecords = jest.spyOn(app.syncStore, 'pullRecords');

    app.syncStore.emitRemoteChange('quotaExceeded');
    await jest.runAllTimersAsync();

    expect(app.getSyncStatus()).toEqual({ status: 'unavailable', reason: 'quotaExceeded' });
    expect(pullRecords).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  it('doubles the retry delay up to five minutes', async () => {
    const app = await startApp();
    const retryDelaysInSeconds = [];
    app.syncStore.failNextRequests('pushRecords', 10);
    await app.actions.addCity(10);
    await flushSyncs();

    while (app.getSyncStatus().status !== 'synced') {
      const failedAt = jest.now();
      await jest.advanceTimersToNextTimerAsync();
      retryDelaysInSeconds.push((jest.now() - failedAt) / 1000);
    }

    expect(retryDelaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it('stops retrying when the coordinator stops', async () => {
    const app = await startApp();
    app.syncStore.failNextRequests('pullRecords');
    await app.syncNow();

    app.stopSync();

    expect(jest.getTimerCount()).toBe(0);
  });

  it.each(['getStatus', 'pullRecords', 'pushRecords'])(
    'accepts edits while %s hangs, and recovers after the timeout',
    async (methodName) => {
      const app = await startApp();
      jest.spyOn(app.syncStore, methodName).mockReturnValueOnce(new Promise(() => {}));
      await app.actions.addCity(10);
      await flushSyncs();

      await app.actions.addCity(20);
      await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);

      expect(app.syncStore.account.payloads.size).toBe(2);
      expect(app.getSyncStatus()).toEqual(SYNCED);
    },
  );

  it.each([null, undefined])('keeps local data when the first pull returns %s', async (result) => {
    const app = await createSyncApp();
    await app.actions.addCity(10);
    jest.spyOn(app.syncStore, 'pullRecords').mockResolvedValue(result);

    await app.syncNow();

    expect(app.getSyncStatus()).toEqual(REQUEST_FAILED);
    expect(app.getCityIds()).toEqual([10]);
  });

  it('downloads a record on retry when the disk was full', async () => {
    const app = await startApp();
    jest
      .spyOn(app.device.userDatabase, 'executeTransaction')
      .mockRejectedValueOnce(new Error('disk full'));
    app.syncStore.injectRecords([{ kind: 'savedCity', value: buildSavedCity({ cityId: 10 }) }]);
    await flushSyncs();
    expect(app.getSyncStatus()).toEqual(REQUEST_FAILED);

    await jest.runAllTimersAsync();

    expect(app.getCityIds()).toEqual([10]);
  });

  it.each([
    ['pull', 1000],
    ['push', 4000],
  ])('keeps an edit made during a slow %s', async (_requestName, elapsedMs) => {
    const app = await startApp();
    app.syncStore.mode = 'slow';
    await app.actions.saveReminder('id', buildReminder({ title: 'First' }), 'active');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    await app.actions.saveReminder('id', buildReminder({ title: 'Second' }), 'active');
    await jest.runAllTimersAsync();

    expect(app.getReminderTitles()).toEqual(['Second']);
    expect(app.syncStore.account.payloads.get('reminder:id')).toContain('Second');
  });
});
