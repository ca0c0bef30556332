import type { Reminder } from '@Domain/reminder';
import { compareSavedCities, type SavedCity } from '@Domain/savedCity';
import { getRecordKey, type RecordChanges, type UserRecordMap } from '@Domain/userRecord';
import type { RecordRepository } from '@Services/userDatabase/recordRepository';
import { isFulfilled } from '@Utils/isFulfilled';
import { createSerialQueue } from '@Utils/serialQueue';
import { withTimeout } from '@Utils/withTimeout';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

export type LoadStatus = 'loading' | 'ready' | 'failed';

/** Views of the records without tombstones. An unchanged array keeps its identity. */
interface RecordViews {
  /** In display order. */
  savedCities: SavedCity[];
  reminders: Reminder[];
  widgetCityIds: number[];
}

export interface UserDataState extends RecordViews {
  loadStatus: LoadStatus;
  /** All records by key, including tombstones. */
  records: UserRecordMap;
  invalidRecordCount: number;
  /**
   * Reads the database unless `loadStatus` is 'ready'. Concurrent calls share one read. Resolves to
   * false if the read fails, and never rejects.
   */
  loadRecords(): Promise<boolean>;
  /**
   * Runs `computeChanges` after all earlier writes, stores its result, then updates the state.
   * Rejects, and leaves the state unchanged, if the write fails or times out.
   */
  commitChanges(computeChanges: (state: UserDataState) => RecordChanges): Promise<void>;
}

export type UserDataStore = StoreApi<UserDataState>;

export function createUserDataStore(repository: RecordRepository): UserDataStore {
  const enqueueTask = createSerialQueue();
  let pendingLoad: Promise<boolean> | null = null;

  const store = createStore<UserDataState>(() => ({
    loadStatus: 'loading',
    records: new Map(),
    invalidRecordCount: 0,
    savedCities: [],
    reminders: [],
    widgetCityIds: [],
    loadRecords: () => (pendingLoad ??= enqueueTask(loadRecords)),
    commitChanges: (computeChanges) => enqueueTask(() => writeChanges(computeChanges)),
  }));

  async function loadRecords(): Promise<boolean> {
    if (store.getState().loadStatus !== 'ready') await readRecords();
    pendingLoad = null;
    return store.getState().loadStatus === 'ready';
  }

  async function readRecords(): Promise<void> {
    const storedRecords = await withTimeout(repository.readRecords(), 'readRecords').catch(
      () => null,
    );
    if (!storedRecords) return store.setState({ loadStatus: 'failed' });
    const views = deriveViews(storedRecords.records, store.getState());
    store.setState({ ...storedRecords, ...views, loadStatus: 'ready' });
  }

  async function writeChanges(
    computeChanges: (state: UserDataState) => RecordChanges,
  ): Promise<void> {
    const state = store.getState();
    if (state.loadStatus !== 'ready') {
      throw new Error(`loadStatus must be "ready" to write, received "${state.loadStatus}"`);
    }
    const changes = computeChanges(state);
    if (changes.upsertedRecords.length === 0 && changes.purgedKeys.length === 0) return;

    const pendingWrite = repository.writeChanges(changes);
    try {
      await withTimeout(pendingWrite, 'writeChanges');
    } catch (error) {
      void reloadRecordsAfterWrite(pendingWrite);
      throw error;
    }
    const records = new Map(state.records);
    changes.upsertedRecords.forEach((record) => records.set(getRecordKey(record), record));
    changes.purgedKeys.forEach((key) => records.delete(key));
    store.setState({ records, ...deriveViews(records, state) });
  }

  /** A write that timed out can still commit, and the state must then match the database again. */
  async function reloadRecordsAfterWrite(pendingWrite: Promise<void>): Promise<void> {
    if (await isFulfilled(pendingWrite)) await enqueueTask(readRecords);
  }

  return store;
}

function deriveViews(records: UserRecordMap, previousViews: RecordViews): RecordViews {
  const savedCities: SavedCity[] = [];
  const reminders: Reminder[] = [];
  let widgetCityIds: number[] = [];
  for (const record of records.values()) {
    if (record.value.deleted) continue;
    if (record.kind === 'savedCity') savedCities.push(record.value);
    else if (record.kind === 'reminder') reminders.push(record.value);
    else widgetCityIds = record.value.cityIds;
  }
  return {
    savedCities: reuseEqualArray(previousViews.savedCities, savedCities.sort(compareSavedCities)),
    reminders: reuseEqualArray(previousViews.reminders, reminders),
    widgetCityIds: reuseEqualArray(previousViews.widgetCityIds, widgetCityIds),
  };
}

function reuseEqualArray<Item>(previousItems: Item[], items: Item[]): Item[] {
  return shallow(previousItems, items) ? previousItems : items;
}
