import { MS_PER_DAY, MS_PER_HOUR } from '@Domain/duration';
import { compareRecordVersions } from '@Domain/sync/syncMerge';
import { serializeRecord } from '@Domain/userRecord';
import fc from 'fast-check';

import { FakeCloudAccount } from '../../../dev/FakeCloudAccount';
import { buildReminder } from '../../support/builders';
import {
  advanceDays,
  createSyncApp,
  restartSyncApp,
  syncAppsInOrder,
} from '../../support/launchSyncApp';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 60 };

/** Three cities and three reminders, so that devices often edit the same record. */
const EDITS = {
  addCity: (actions, id) => actions.addCity(id),
  moveCity: (actions, id) => actions.moveCity(id, null),
  removeCity: (actions, id) => actions.removeCity(id),
  restoreCity: (actions, id) => actions.restoreCity(id),
  saveReminder: (actions, id, title) =>
    actions.saveReminder(`${id}`, buildReminder({ title }), 'active'),
  pauseReminder: (actions, id) => actions.setReminderState(`${id}`, 'paused'),
  deleteReminder: (actions, id) => actions.deleteReminder(`${id}`),
  selectWidgetCity: (actions, id) => actions.setWidgetCityIds([id]),
};

function buildScenarioArbitrary(dayCounts) {
  const weightedTypes = {
    edit: 10,
    sync: 8,
    syncAppsConcurrently: 2,
    advanceTime: 4,
    toggleOffline: 2,
    failPush: 1,
    restart: 1,
  };
  const stepArbitrary = fc.record({
    type: fc.oneof(
      ...Object.entries(weightedTypes).map(([type, weight]) => ({
        arbitrary: fc.constant(type),
        weight,
      })),
    ),
    deviceIndex: fc.nat(2),
    editName: fc.constantFrom(...Object.keys(EDITS)),
    recordId: fc.integer({ min: 1, max: 3 }),
    dayCount: fc.constantFrom(...dayCounts),
  });
  const skewArbitrary = fc.constantFrom(0, -MS_PER_HOUR, MS_PER_HOUR, -3 * MS_PER_DAY, MS_PER_DAY);
  return fc.record({
    clockSkews: fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
    steps: fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
  });
}

const getRecords = (app) => app.stores.userData.getState().records;

function getLivePayloads(records) {
  return [...records.values()]
    .filter(({ value }) => !value.deleted)
    .map(serializeRecord)
    .sort();
}

/**
 * Syncs all `apps` at once, and returns the payloads that one of them pushed and another overwrote.
 * A device that then goes more than 30 days without a sync cannot distinguish that from a deletion.
 */
async function syncAppsConcurrently(account, apps) {
  const initialPayloads = new Set(account.payloads.values());
  const seenPayloads = new Set();
  const unsubscribe = account.onWrite(() => {
    account.payloads.forEach((payload) => seenPayloads.add(payload));
  });
  await Promise.all(apps.map(({ syncRecords }) => syncRecords()));
  unsubscribe();
  const finalPayloads = new Set(account.payloads.values());
  return [...seenPayloads].filter(
    (payload) => !initialPayloads.has(payload) && !finalPayloads.has(payload),
  );
}

/** Runs `steps`, reconnects every device, and returns the apps with a log of the user's edits. */
async function runScenario({ clockSkews, steps }) {
  const account = new FakeCloudAccount();
  const apps = [];
  for (const clockSkewMs of clockSkews) {
    const app = await createSyncApp(account);
    advanceDays(clockSkewMs / MS_PER_DAY, app);
    apps.push(app);
  }
  const newestWrites = new Map();
  const deletedPayloads = new Set();
  const overwrittenPayloads = [];

  async function applyEdit(app, { editName, recordId }, title) {
    const previousRecords = getRecords(app);
    await EDITS[editName](app.actions, recordId, title);
    for (const [key, record] of getRecords(app)) {
      if (record === previousRecords.get(key)) continue;
      const newestWrite = newestWrites.get(key);
      if (!newestWrite || compareRecordVersions(record, newestWrite) > 0) {
        newestWrites.set(key, record);
      }
      if (record.value.deleted) deletedPayloads.add(serializeRecord(previousRecords.get(key)));
    }
  }

  for (const [stepIndex, step] of steps.entries()) {
    const app = apps[step.deviceIndex];
    const { syncStore } = app;
    const handlers = {
      edit: () => applyEdit(app, step, `Title ${stepIndex}`),
      sync: () => app.syncRecords(),
      syncAppsConcurrently: async () =>
        overwrittenPayloads.push(...(await syncAppsConcurrently(account, apps))),
      advanceTime: () => advanceDays(step.dayCount, ...apps),
      toggleOffline: () => syncStore.setMode(syncStore.mode === 'ok' ? 'offline' : 'ok'),
      failPush: () => syncStore.failNextRequests('pushRecords'),
      restart: async () => (apps[step.deviceIndex] = await restartSyncApp(app)),
    };
    await handlers[step.type]();
  }

  for (const { syncStore } of apps) {
    syncStore.setMode('ok');
    syncStore.failNextRequests('pushRecords', 0);
  }
  await syncAppsInOrder(...apps, ...apps);
  return { account, apps, newestWrites, deletedPayloads, overwrittenPayloads };
}

function assertScenarios(dayCounts, assertResult) {
  return fc.assert(
    fc.asyncProperty(buildScenarioArbitrary(dayCounts), async (scenario) => {
      await assertResult(await runScenario(scenario));
    }),
    PROPERTY_OPTIONS,
  );
}

describe('three devices with random edits, offline periods, clock skew and failed pushes', () => {
  const LONG_DAY_COUNTS = [0.01, 1, 16, 29, 31, 45];

  it('end with the newest write of every record within the retention period', () =>
    assertScenarios([0.001, 0.1, 0.25], ({ apps, newestWrites }) => {
      for (const app of apps) expect(getRecords(app)).toEqual(newestWrites);
    }));

  it('stop writing once they have converged', () =>
    assertScenarios(LONG_DAY_COUNTS, async ({ account, apps }) => {
      const { revision } = account;

      await syncAppsInOrder(...apps);

      expect(account.revision).toBe(revision);
    }));

  it('converge without a duplicate city', () =>
    assertScenarios(LONG_DAY_COUNTS, ({ apps }) => {
      for (const app of apps) {
        expect(getLivePayloads(getRecords(app))).toEqual(getLivePayloads(getRecords(apps[0])));
        expect(app.getCityIds()).toEqual([...new Set(apps[0].getCityIds())]);
      }
    }));

  it('restore no deleted version', () =>
    assertScenarios(LONG_DAY_COUNTS, ({ apps, deletedPayloads }) => {
      const livePayloads = getLivePayloads(getRecords(apps[0]));

      expect(livePayloads.filter((payload) => deletedPayloads.has(payload))).toEqual([]);
    }));

  it('lose no record whose newest write is not a deletion', () =>
    assertScenarios(LONG_DAY_COUNTS, ({ apps, newestWrites, overwrittenPayloads }) => {
      const expectedPayloads = getLivePayloads(newestWrites).filter(
        (payload) => !overwrittenPayloads.includes(payload),
      );

      expect(getLivePayloads(getRecords(apps[0]))).toEqual(
        expect.arrayContaining(expectedPayloads),
      );
    }));
});
