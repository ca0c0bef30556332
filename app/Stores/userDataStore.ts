import type { Reminder } from '@Domain/reminder';
import { compareSavedCities, type SavedCity } from '@Domain/savedCity';
import { getRecordKey, type RecordChanges, type UserRecordMap } from '@Domain/userRecord';
import type { RecordRepository } from '@Services/recordRepository';
import { createSerialQueue } from '@Utils/serialQueue';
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
  /** Reads the database unless `loadStatus` is 'ready'. Never rejects. */
  loadRecords(): Promise<void>;
  /**
   * Runs `computeChanges` after all earlier writes, stores its result, then updates the state.
   * Rejects, and leaves the state unchanged, if the write fails.
   */
  commitChanges(computeChanges: (state: UserDataState) => RecordChanges): Promise<void>;
}

export type UserDataStore = StoreApi<UserDataState>;

export function createUserDataStore(repository: RecordRepository): UserDataStore {
  const enqueueTask = createSerialQueue();

  return createStore<UserDataState>((setState, getState) => ({
    loadStatus: 'loading',
    records: new Map(),
    invalidRecordCount: 0,
    savedCities: [],
    reminders: [],
    widgetCityIds: [],

    loadRecords: () =>
      enqueueTask(async () => {
        if (getState().loadStatus === 'ready') return;
        const storedRecords = await repository.readRecords().catch(() => null);
        if (!storedRecords) return setState({ loadStatus: 'failed' });
        setState({
          ...storedRecords,
          ...deriveViews(storedRecords.records, getState()),
          loadStatus: 'ready',
        });
      }),

    commitChanges: (computeChanges) =>
      enqueueTask(async () => {
        const state = getState();
        if (state.loadStatus !== 'ready') {
          throw new Error(`loadStatus must be "ready" to write, received "${state.loadStatus}"`);
        }
        const changes = computeChanges(state);
        if (changes.upsertedRecords.length === 0 && changes.purgedKeys.length === 0) return;

        await repository.writeChanges(changes);
        const records = new Map(state.records);
        changes.upsertedRecords.forEach((record) => records.set(getRecordKey(record), record));
        changes.purgedKeys.forEach((key) => records.delete(key));
        setState({ records, ...deriveViews(records, state) });
      }),
  }));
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
    savedCities: reuseIfEqual(previousViews.savedCities, savedCities.sort(compareSavedCities)),
    reminders: reuseIfEqual(previousViews.reminders, reminders),
    widgetCityIds: reuseIfEqual(previousViews.widgetCityIds, widgetCityIds),
  };
}

function reuseIfEqual<Item>(previousItems: Item[], items: Item[]): Item[] {
  return shallow(previousItems, items) ? previousItems : items;
}
