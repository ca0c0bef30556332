import type { Reminder, ReminderContent } from '@Domain/reminder';
import { getAppendOrder, MAX_SAVED_CITY_COUNT, moveSavedCity } from '@Domain/savedCity';
import {
  getNextUpdatedAt,
  getRecordKey,
  getReminderKey,
  getSavedCityKey,
  type UserRecord,
  userRecordSchema,
} from '@Domain/userRecord';
import type { DeviceEnvironment } from '@Services/DeviceEnvironment';
import type { IdGenerator } from '@Services/IdGenerator';

import type { UserDataState, UserDataStore } from './userDataStore';

type AddCityResult = 'added' | 'alreadySaved' | 'limitReached';

/** The edits that a user can make. Each one rejects, and changes nothing, if the write fails. */
export interface UserDataActions {
  addCity(cityId: number): Promise<AddCityResult>;
  /** Moves `cityId` directly after `precedingCityId`, or to the top if that is null. */
  moveCity(cityId: number, precedingCityId: number | null): Promise<void>;
  removeCity(cityId: number): Promise<void>;
  /** Reverts `removeCity`, at the previous position. */
  restoreCity(cityId: number): Promise<void>;
  /** Creates or replaces the reminder, so a repeated call with one `reminderId` is idempotent. */
  saveReminder(
    reminderId: string,
    content: ReminderContent,
    state: Reminder['state'],
  ): Promise<void>;
  setReminderState(reminderId: string, state: Reminder['state']): Promise<void>;
  deleteReminder(reminderId: string): Promise<void>;
  /** Reverts `deleteReminder`. */
  restoreReminder(reminderId: string): Promise<void>;
  setWidgetCityIds(cityIds: number[]): Promise<void>;
}

export function createUserDataActions(
  store: UserDataStore,
  environment: DeviceEnvironment,
  idGenerator: IdGenerator,
): UserDataActions {
  /** Validates and stores the built records, with an `updatedAt` newer than the stored one. */
  function writeRecords(
    buildRecords: (state: UserDataState, timestamp: string) => UserRecord[],
  ): Promise<void> {
    return store.getState().commitChanges((state) => {
      const now = environment.getNow();
      const upsertedRecords = buildRecords(state, new Date(now).toISOString()).map((record) => {
        const updatedAt = getNextUpdatedAt(state.records.get(getRecordKey(record)), now);
        return userRecordSchema.parse(updateRecordValue(record, { updatedAt }));
      });
      return { upsertedRecords, purgedKeys: [] };
    });
  }

  function setDeletedFlag(key: string, deleted: boolean): Promise<void> {
    return writeRecords(({ records }) => {
      const record = records.get(key);
      if (!record || record.value.deleted === deleted) return [];
      return [updateRecordValue(record, { deleted })];
    });
  }

  return {
    async addCity(cityId) {
      let result: AddCityResult = 'added';
      await writeRecords(({ savedCities }, timestamp) => {
        if (savedCities.some((city) => city.cityId === cityId)) result = 'alreadySaved';
        else if (savedCities.length >= MAX_SAVED_CITY_COUNT) result = 'limitReached';
        if (result !== 'added') return [];

        const value = {
          id: idGenerator.generateUuid(),
          cityId,
          order: getAppendOrder(savedCities),
          createdAt: timestamp,
          updatedAt: timestamp,
          deleted: false,
        };
        return [{ kind: 'savedCity', value }];
      });
      return result;
    },

    moveCity: (cityId, precedingCityId) =>
      writeRecords(({ savedCities }) =>
        moveSavedCity(savedCities, cityId, precedingCityId).map((value) => ({
          kind: 'savedCity',
          value,
        })),
      ),

    removeCity: (cityId) => setDeletedFlag(getSavedCityKey(cityId), true),
    restoreCity: (cityId) => setDeletedFlag(getSavedCityKey(cityId), false),

    saveReminder: (id, content, state) =>
      writeRecords((_state, updatedAt) => [
        { kind: 'reminder', value: { ...content, id, state, updatedAt, deleted: false } },
      ]),

    setReminderState: (reminderId, state) =>
      writeRecords(({ reminders }) => {
        const reminder = reminders.find(({ id }) => id === reminderId);
        return reminder ? [{ kind: 'reminder', value: { ...reminder, state } }] : [];
      }),

    deleteReminder: (reminderId) => setDeletedFlag(getReminderKey(reminderId), true),
    restoreReminder: (reminderId) => setDeletedFlag(getReminderKey(reminderId), false),

    setWidgetCityIds: (cityIds) =>
      writeRecords((_state, updatedAt) => [
        { kind: 'widgetSelection', value: { cityIds, updatedAt, deleted: false } },
      ]),
  };
}

function updateRecordValue<Variant extends UserRecord>(
  record: Variant,
  changes: { updatedAt?: string; deleted?: boolean },
): Variant {
  return { ...record, value: { ...record.value, ...changes } };
}
