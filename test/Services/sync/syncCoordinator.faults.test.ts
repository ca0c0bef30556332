import { SERVICE_TIMEOUT_MS } from '@Utils/withTimeout';

import { buildReminder, buildSavedCity } from '../../support/builders';
import { createSyncApp, flushSyncs, startSyncApp } from '../../support/launchSyncApp';

const SYNCED = { status: 'synced', reason: null };
const REQUEST_FAILED = { status: 'unavailable', reason: 'requestFailed' };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe('failures', () => {
  it('doubles the retry delay up to five minutes', async () => {
    const app = await startSyncApp();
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
    const app = await startSyncApp();
    app.syncStore.failNextRequests('pullRecords');
    await app.syncRecords();

    app.stopSync();

    expect(jest.getTimerCount()).toBe(0);
  });

  it.each(['getStatus', 'pullRecords', 'pushRecords'])(
    'accepts edits while %s hangs, and recovers after the timeout',
    async (methodName) => {
      const app = await startSyncApp();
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

    await app.syncRecords();

    expect(app.getSyncStatus()).toEqual(REQUEST_FAILED);
    expect(app.getCityIds()).toEqual([10]);
  });

  it('downloads a record on retry when the disk was full', async () => {
    const app = await startSyncApp();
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
    const app = await startSyncApp();
    app.syncStore.mode = 'slow';
    await app.actions.saveReminder('id', buildReminder({ title: 'First' }), 'active');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    await app.actions.saveReminder('id', buildReminder({ title: 'Second' }), 'active');
    await jest.runAllTimersAsync();

    expect(app.getReminderTitles()).toEqual(['Second']);
    expect(app.syncStore.account.payloads.get('reminder:id')).toContain('Second');
  });
});
