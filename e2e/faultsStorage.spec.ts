import { buildReminder } from '../test/support/builders';
import { getClockRow, openWithCities } from './support/clocks';
import { getTextbox, openTab, pressButton, selectOption } from './support/controls';
import { getPendingNotifications } from './support/device';
import {
  advanceUntilVisible,
  ASYNC_FAULTS,
  clearFaultsAndRetry,
  installFaults,
  setFaults,
} from './support/faults';
import { CITY_IDS, expect, openApp, test } from './support/preview';
import { openNewReminder } from './support/reminderEditor';
import { getReminderCard, openReminders } from './support/reminders';
import { openSettings } from './support/settings';
import { getStoredReminders, saveReminders } from './support/userData';

const DATABASE_KEY = 'default:userDatabase';
const CORRUPT_FILE = btoa('This is not a database. '.repeat(200));
const DATABASE_ERROR = 'Can’t open your data';
const SAVE_ERROR = 'Couldn’t save that.';
const FULL_DISK = { 'keyValueStorage.setString': 'throws' } as const;

function readDatabaseFile(page) {
  return page.evaluate((key) => localStorage.getItem(key), DATABASE_KEY);
}

function writeDatabaseFile(page, content) {
  return page.evaluate(([key, value]) => localStorage.setItem(key, value), [DATABASE_KEY, content]);
}

test.beforeEach(({ page }) => installFaults(page));

test.describe('an unreadable user database', () => {
  test.beforeEach(async ({ page }) => {
    await openWithCities(page, [CITY_IDS.tokyo]);
  });

  for (const fault of ASYNC_FAULTS) {
    test(`opens with Retry after a call that ${fault}`, async ({ page }) => {
      await setFaults(page, { openUserDatabase: fault });
      await page.reload();
      await page.waitForFunction(() => window.preview);
      await advanceUntilVisible(page.getByText(DATABASE_ERROR));

      await clearFaultsAndRetry(page);

      await advanceUntilVisible(getClockRow(page, CITY_IDS.tokyo));
    });
  }

  test('reports a failed Retry and leaves the corrupt file unchanged', async ({ page }) => {
    await writeDatabaseFile(page, CORRUPT_FILE);
    await page.reload();

    await pressButton(page, 'Retry');

    await expect(page.getByText('That didn’t help.')).toBeVisible();
    expect(await readDatabaseFile(page)).toBe(CORRUPT_FILE);
  });
});

test('reports an invalid stored record and schedules the valid ones', async ({ page }) => {
  await openApp(page);
  await saveReminders(page, [buildReminder()]);
  await page.evaluate(async () => {
    const database = await window.preview.services.openUserDatabase();
    await database.executeTransaction([{ sql: "INSERT INTO records VALUES ('reminder:x', '{')" }]);
  });

  await openApp(page);
  await openTab(page, 'Reminders');

  await expect(page.getByRole('alert')).toContainText('Some items can’t be read');
  await expect.poll(() => getPendingNotifications(page)).toHaveLength(8);
});

test('keeps the input when a write hangs, and saves on the next attempt', async ({ page }) => {
  await openNewReminder(page);
  await getTextbox(page, 'Title').fill('Standup');
  await setFaults(page, { 'userDatabase.executeTransaction': 'hangs' });
  await pressButton(page, 'Save');
  await advanceUntilVisible(page.getByText(SAVE_ERROR));
  await setFaults(page, {});

  await pressButton(page, 'Save');

  await expect.poll(() => getStoredReminders(page)).toMatchObject([{ title: 'Standup' }]);
});

test.describe('a full disk', () => {
  test('still launches with the stored data and schedules it', async ({ page }) => {
    await openWithCities(page, [CITY_IDS.tokyo]);
    await saveReminders(page, [buildReminder()]);
    await setFaults(page, FULL_DISK);

    await openApp(page);

    await expect(getClockRow(page, CITY_IDS.tokyo)).toBeVisible();
    await expect.poll(() => getPendingNotifications(page)).toHaveLength(8);
  });

  test('reports a pause that cannot be saved and keeps the reminder active', async ({ page }) => {
    await openReminders(page, [buildReminder()]);
    await getReminderCard(page, 'Standup').waitFor();
    await setFaults(page, { 'userDatabase.executeTransaction': 'rejects' });

    await page.getByRole('switch', { name: 'Standup' }).click();

    await expect(page.getByText(SAVE_ERROR)).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Standup' })).toBeChecked();
  });

  test('reports a setting that cannot be saved and keeps its value', async ({ page }) => {
    await openSettings(page);
    await setFaults(page, FULL_DISK);

    await selectOption(page, 'Dark');

    await expect(page.getByText(SAVE_ERROR)).toBeVisible();
    await expect(page.getByRole('radio', { name: 'System', exact: true })).toBeChecked();
  });
});
