import { buildReminder } from '../test/support/builders';
import { getSearchInput, searchCities } from './support/citySearch';
import { getClockRow } from './support/clocks';
import { getAddButton, getTextbox, openTab, pressButton } from './support/controls';
import { evaluateInBackground, getPendingNotifications, setDeviceTime } from './support/device';
import { advanceUntilVisible, installFaults, setFaults } from './support/faults';
import { CITY_IDS, DEMO, expect, openApp, test } from './support/preview';
import { openNewReminder, openSavedReminder } from './support/reminderEditor';
import { getReminderCard } from './support/reminders';
import { getStoredReminders, saveReminders } from './support/userData';

const OPEN_ERROR = 'Couldn’t open that.';

const FAILED_ACTIONS = [
  {
    faults: { 'geolocator.requestPermission': 'rejects' },
    parameters: { location: 'unknown' },
    buttonNames: ['Use my location'],
    expectedMessage: OPEN_ERROR,
  },
  {
    faults: { 'deviceEnvironment.openSystemSettings': 'rejects' },
    tabName: 'Settings',
    buttonNames: [/^Location,/],
    expectedMessage: OPEN_ERROR,
  },
  {
    faults: { 'scheduler.requestPermission': 'rejects' },
    parameters: { notifications: 'unknown' },
    tabName: 'Reminders',
    buttonNames: [/^Standup,/, 'Save'],
    expectedMessage: 'Reminders can’t ring on this phone yet.',
  },
  {
    faults: { 'calendarWriter.requestPermission': 'rejects' },
    tabName: 'Reminders',
    buttonNames: [/^Standup,/, 'Add to Calendar'],
    expectedMessage: 'Couldn’t add the event.',
  },
  {
    faults: { 'calendarWriter.addEvent': 'resolves to nothing' },
    tabName: 'Reminders',
    buttonNames: [/^Standup,/, 'Add to Calendar'],
    expectedMessage: 'no calendar to add to',
  },
  {
    faults: { 'soundPlayer.playSound': 'hangs' },
    tabName: 'Reminders',
    buttonNames: [/^Standup,/, /^Sound,/, 'Play Harp'],
    expectedMessage: 'Couldn’t play that sound.',
  },
  {
    faults: { 'cityDatabase.queryRows': 'hangs' },
    buttonNames: ['Add city'],
    expectedMessage: 'Can’t search cities',
  },
];

test.beforeEach(({ page }) => installFaults(page));

for (const { faults, parameters, tabName, buttonNames, expectedMessage } of FAILED_ACTIONS) {
  test(`shows "${expectedMessage}" when ${Object.entries(faults)[0].join(' ')}`, async ({
    page,
  }) => {
    await openApp(page, { ...DEMO, ...parameters });
    await getClockRow(page, CITY_IDS.tokyo).waitFor();
    if (tabName) await openTab(page, tabName);
    await setFaults(page, faults);

    for (const buttonName of buttonNames) await pressButton(page, buttonName);

    await advanceUntilVisible(page.getByText(expectedMessage));
  });
}

for (const fault of ['rejects', 'hangs'] as const) {
  test(`saves a reminder without confirming it when scheduling ${fault}`, async ({ page }) => {
    await openNewReminder(page);
    await getTextbox(page, 'Title').fill('Standup');
    await setFaults(page, { 'scheduler.scheduleOccurrences': fault });

    await pressButton(page, 'Save');

    await getReminderCard(page, 'Standup').waitFor();
    await advanceUntilVisible(page.getByText('Some reminders may not ring'));
    await expect(page.getByText('Standup is set')).toBeHidden();
  });
}

test('requires confirmation to repeat a calendar write that completed after its timeout', async ({
  page,
}) => {
  await openSavedReminder(page, buildReminder());
  await page.evaluate(() => {
    window.preview.services.calendarWriter.addEvent = () =>
      new Promise((resolve) => (window.resolveWrite = resolve));
  });
  await pressButton(page, 'Add to Calendar');
  await advanceUntilVisible(page.getByText('Couldn’t add the event.'));
  await page.evaluate(() => window.resolveWrite('added'));

  await pressButton(page, 'Add to Calendar');

  await expect(page.getByRole('dialog', { name: 'Add it again?' })).toBeVisible();
});

test('returns to the stored data with Retry after an unexpected error', async ({ page }) => {
  await openApp(page, DEMO);
  await openTab(page, 'Reminders');
  await setFaults(page, { 'idGenerator.generateUuid': 'throws' });
  // React logs the error that the boundary catches.
  await page.evaluate(() => (console.error = console.info));
  await getAddButton(page).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await pressButton(page, 'Retry');

  await expect(getClockRow(page, CITY_IDS.tokyo)).toBeVisible();
});

test('shows a location permission that was revoked in the background', async ({ page }) => {
  await openApp(page, DEMO);

  await evaluateInBackground(
    page,
    () => (window.preview.services.geolocator.permission = 'denied'),
  );

  await expect(getClockRow(page, 'location')).toContainText('Location off');
});

test('shows a notification permission that was revoked in the background', async ({ page }) => {
  await openApp(page, DEMO);

  await evaluateInBackground(
    page,
    () => (window.preview.services.scheduler.access.permission = 'denied'),
  );

  await openTab(page, 'Reminders');
  await expect(page.getByRole('alert')).toContainText('Notifications are off');
});

test.describe('the device clock moves backwards', () => {
  test('schedules a reminder again that had expired before the change', async ({ page }) => {
    await openApp(page, { now: '2028-01-11T19:20:00Z' });
    await saveReminders(page, [buildReminder({ repeat: 'once', onceDate: '2027-01-13' })]);

    await setDeviceTime(page, '2027-01-11T19:20:00Z');

    await expect
      .poll(() => getPendingNotifications(page))
      .toMatchObject([{ fireInstant: Date.parse('2027-01-13T00:00Z') }]);
  });

  test('keeps a later edit through a sync', async ({ page }) => {
    await openSavedReminder(page, buildReminder());
    await setDeviceTime(page, '2026-06-01T12:00:00Z');

    await getTextbox(page, 'Title').fill('Retro');
    await pressButton(page, 'Save');
    await getReminderCard(page, 'Retro').waitFor();
    await page.evaluate(() => window.preview.runtime.syncCoordinator.syncRecords());

    expect(await getStoredReminders(page)).toMatchObject([{ title: 'Retro' }]);
  });
});

test('limits a pasted search query', async ({ page }) => {
  await openApp(page);
  await searchCities(page, 'zzz '.repeat(25_000));

  await expect(page.getByText('No cities found')).toBeVisible();
  await expect(getSearchInput(page)).toHaveValue('zzz '.repeat(20));
});
