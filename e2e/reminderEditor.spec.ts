import type { Page } from '@playwright/test';

import { getSearchInput, getSearchResult } from './support/citySearch';
import { getClockRow, openWithCities } from './support/clocks';
import {
  getButton,
  getTextbox,
  pickDate,
  pickTime,
  pressButton,
  selectOption,
} from './support/controls';
import {
  getCalendarEvents,
  getPendingNotifications,
  setDeviceTime,
  updateDeviceSettings,
} from './support/device';
import { CITY_IDS, expect, openApp, test } from './support/preview';
import {
  getFirePreview,
  openNewReminder,
  openZoneSearch,
  selectZone,
} from './support/reminderEditor';
import { getReminderCard } from './support/reminders';
import { getStoredReminders } from './support/userData';

async function enterTokyoStandup(page: Page) {
  await getTextbox(page, 'Title').fill('Standup');
  await selectZone(page, 'Tokyo');
  await pressButton(page, /^Time,/);
  await pickTime(page, '09:00');
  await selectOption(page, 'Weekdays');
}

async function expectFirstNotification(page: Page, isoInstant: string) {
  await expect
    .poll(async () => (await getPendingNotifications(page))[0]?.fireInstant)
    .toBe(Date.parse(isoInstant));
}

test('lists and schedules a weekday reminder at 09:00 in Tokyo', async ({ page }) => {
  await openNewReminder(page);
  await enterTokyoStandup(page);
  await expect(getFirePreview(page)).toContainText('Fires 09:00 in Tokyo = 19:00 your time');
  await expect(getFirePreview(page)).toContainText('Tuesday there, Monday for you · in 4 h');

  await pressButton(page, 'Save');

  await expect(page.getByText('Standup is set')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getReminderCard(page, 'Standup')).toHaveAccessibleName(/09:00.*Tue.*19:00.*Mon/);
  await expectFirstNotification(page, '2027-01-12T00:00Z');
});

test('previews Noon as 12:00 in London on both sides of a clock change', async ({ page }) => {
  await openNewReminder(page, { now: '2027-03-27T10:00:00Z' });
  await selectZone(page, 'London');
  await selectOption(page, 'Moment');
  await selectOption(page, 'Noon, 12:00');
  await selectOption(page, 'Daily');
  await expect(getFirePreview(page)).toContainText('Fires 12:00 in London = 08:00 your time');
  await expect(page.getByText('From 28 March this is 07:00 your time')).toBeVisible();

  await setDeviceTime(page, '2027-03-28T10:00:00Z');

  await expect(getFirePreview(page)).toContainText('Fires 12:00 in London = 07:00 your time');
});

test('fires at 23:40 on the previous day for 30 minutes before 00:10', async ({ page }) => {
  await openNewReminder(page);
  await getTextbox(page, 'Title').fill('Launch');
  await selectZone(page, 'London');
  await selectOption(page, 'Before event');
  await pressButton(page, /^Event time,/);
  await pickTime(page, '00:10');
  await selectOption(page, /^30\smin$/);
  await pressButton(page, /^Event date,/);
  await pickDate(page, '20 January 2027');
  await expect(getFirePreview(page)).toContainText('Fires 23:40 in London');
  await expect(getFirePreview(page)).toContainText('Tuesday, 19 January');

  await pressButton(page, 'Save');

  await expectFirstNotification(page, '2027-01-19T23:40Z');
});

test('previews the resolved time when a clock change skips the selected one', async ({ page }) => {
  await openNewReminder(page, { now: '2027-03-13T19:20:00Z' });

  await pressButton(page, /^Time,/);
  await pickTime(page, '02:30');

  await expect(getFirePreview(page)).toContainText('Fires 03:00 in New York');
  await expect(getFirePreview(page)).toContainText('skip 02:30');
});

test('saves and shows the settings banner when notifications are denied', async ({ page }) => {
  await openNewReminder(page, { notifications: 'unknown' });
  await page.evaluate(() => (window.preview.services.scheduler.promptResult = 'denied'));
  await getTextbox(page, 'Title').fill('Standup');

  await pressButton(page, 'Save');

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(getReminderCard(page, 'Standup')).toBeVisible();
});

test('keeps the reminder if the app is terminated during the permission prompt', async ({
  page,
}) => {
  await openNewReminder(page, { notifications: 'unknown' });
  await getTextbox(page, 'Title').fill('Standup');
  const promptShown = page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        window.preview.services.scheduler.requestPermission = () => new Promise(() => resolve());
      }),
  );
  await pressButton(page, 'Save');
  await promptShown;

  await openApp(page);

  expect(await getStoredReminders(page)).toMatchObject([{ title: 'Standup' }]);
});

test('creates one reminder for a double tap on Save', async ({ page }) => {
  await openNewReminder(page);
  await getTextbox(page, 'Title').fill('Standup');

  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByText('Standup is set')).toBeVisible();
  expect(await getStoredReminders(page)).toHaveLength(1);
});

test('keeps the input while a zone is found by search', async ({ page }) => {
  await openNewReminder(page);
  await getTextbox(page, 'Title').fill('Call');
  await openZoneSearch(page);
  await getSearchInput(page).fill('bengaluru');

  await getSearchResult(page, CITY_IDS.bengaluru).click();

  await expect(getFirePreview(page)).toContainText('Fires 15:00 in Bengaluru = 04:30 your time');
  await expect(getTextbox(page, 'Title')).toHaveValue('Call');
});

test('stores the days, sound, level and notes', async ({ page }) => {
  await openNewReminder(page);
  // The browser reports an error when a sound stops before it has loaded.
  await page.evaluate(() => void (window.preview.services.soundPlayer.playSound = async () => {}));
  await getTextbox(page, 'Title').fill('Review');
  await selectOption(page, 'Custom');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await pressButton(page, /^Sound,/);
  await selectOption(page, 'Harp');
  await pressButton(page, 'Done');
  await page.getByRole('switch', { name: 'Time-Sensitive' }).click();
  await getTextbox(page, 'Notes').fill('Bring sketches');

  await pressButton(page, 'Save');

  await expect
    .poll(() => getStoredReminders(page))
    .toMatchObject([
      { customDays: [2, 4], sound: 'harp', timeSensitive: true, notes: 'Bring sketches' },
    ]);
});

test('orders the day toggles from the first weekday of the device', async ({ page }) => {
  await openNewReminder(page);
  await selectOption(page, 'Custom');

  await updateDeviceSettings(page, { firstWeekday: 7 });

  await expect(page.getByRole('checkbox')).toHaveText(['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa']);
});

test('gives each day toggle a full touch target at width 320', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewReminder(page);
  await selectOption(page, 'Custom');

  const visibleWidths = await page.getByRole('checkbox').evaluateAll((toggles) =>
    toggles.map((toggle) => {
      const { left, right } = toggle.getBoundingClientRect();
      return Math.min(right, window.innerWidth) - Math.max(left, 0);
    }),
  );

  expect(visibleWidths).toEqual(Array(7).fill(44));
});

test('prefills the displayed time of a city', async ({ page }) => {
  await openWithCities(page, [CITY_IDS.tokyo]);
  await getClockRow(page, CITY_IDS.tokyo).click();

  await pressButton(page, 'Remind me at this time');

  await expect(getButton(page, /^Time, 04:2\d in Tokyo/)).toBeVisible();
  await expect(getButton(page, 'Date, Tuesday, 12 January')).toBeVisible();
});

test('adds the unsaved values to the calendar', async ({ page }) => {
  await openNewReminder(page);
  await enterTokyoStandup(page);

  await pressButton(page, 'Add to Calendar');

  await expect
    .poll(() => getCalendarEvents(page))
    .toMatchObject([{ title: 'Standup', timeZone: 'Asia/Tokyo', repeatDays: [1, 2, 3, 4, 5] }]);
});

test('shows a notification at its time and opens its reminder on a press', async ({ page }) => {
  await openNewReminder(page);
  await enterTokyoStandup(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');

  await setDeviceTime(page, '2027-01-12T00:00:00Z');
  await page.getByTestId('system-notification').filter({ hasText: 'Standup' }).click();

  await expect(page.getByRole('heading', { name: 'Edit reminder' })).toBeVisible();
  await expect(getTextbox(page, 'Title')).toHaveValue('Standup');
});
