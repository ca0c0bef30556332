import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FakeSyncStore } from '../../dev/FakeSyncStore';
import syncPayloads from '../fixtures/syncPayload.v1.json';
import { createTestDevice, openTestDatabase } from '../support/createTestDevice';
import { createSyncApp, launchSyncApp } from '../support/launchSyncApp';

// Both fixtures hold this data as version 1 stores it. Never regenerate them.
const EXPECTED_STATE = {
  loadStatus: 'ready',
  invalidRecordCount: 0,
  savedCities: [{ cityId: 1850147 }, { cityId: 1 }, { cityId: 2643743 }],
  widgetCityIds: [2643743, 1850147],
  reminders: [
    {
      title: 'Standup',
      timeZone: 'Asia/Tokyo',
      mode: 'exact',
      time: '09:00',
      repeat: 'weekdays',
      timeSensitive: true,
      state: 'active',
    },
    {
      title: 'Позвонить маме ☎️',
      notes: 'Line one\n"Line two"',
      mode: 'moment',
      moment: 'noon',
      repeat: 'custom',
      customDays: [2, 7],
      state: 'paused',
    },
    {
      title: 'Launch',
      mode: 'beforeEvent',
      eventTime: '00:10',
      minutesBefore: 30,
      repeat: 'once',
      onceDate: '2027-05-06',
    },
  ],
};

function readUserData({ stores }) {
  const state = stores.userData.getState();
  const reminders = [...state.reminders].sort((first, second) => first.id.localeCompare(second.id));
  return { ...state, reminders };
}

async function launchAppOnVersion1Database() {
  const fileContent = readFileSync(join(__dirname, '../fixtures/userDatabase.v1.db'));
  const userDatabase = await openTestDatabase(new Uint8Array(fileContent));
  return launchSyncApp({ ...(await createTestDevice()), userDatabase }, new FakeSyncStore());
}

it('opens a version 1 user database', async () => {
  expect(readUserData(await launchAppOnVersion1Database())).toMatchObject(EXPECTED_STATE);
});

it('downloads version 1 sync payloads', async () => {
  const app = await createSyncApp();
  app.syncStore.account.writePayloads(Object.entries(syncPayloads));

  await app.syncRecords();

  expect(readUserData(app)).toMatchObject(EXPECTED_STATE);
});

it('resumes sync from a version 1 checkpoint without uploading', async () => {
  const app = await launchAppOnVersion1Database();
  app.syncStore.account.writePayloads(Object.entries(syncPayloads));
  const pushRecords = jest.spyOn(app.syncStore, 'pushRecords');

  await app.syncRecords();

  expect(app.getSyncStatus().status).toBe('synced');
  expect(pushRecords).not.toHaveBeenCalled();
});
