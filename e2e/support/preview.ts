import type { Reminder } from '@Domain/reminder';
import { expect, type Page, test as baseTest } from '@playwright/test';

export { expect };

export const CITY_IDS = {
  bengaluru: 1277333,
  london: 2643743,
  newYork: 5128581,
  paris: 2988507,
  saoPaulo: 3448439,
  sydney: 2147714,
  tokyo: 1850147,
};

/** Monday 14:20 in New York. */
const DEFAULT_PARAMETERS = {
  now: '2027-01-11T19:20:00Z',
  timeZone: 'America/New_York',
  locale: 'en',
  hourCycle: '24',
  colorScheme: 'light',
  location: 'granted',
  notifications: 'granted',
  calendar: 'granted',
};

/** Every test also fails on an uncaught exception or a console error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export function buildPreviewPath(parameters: Record<string, string> = {}) {
  return `/?${new URLSearchParams({ ...DEFAULT_PARAMETERS, ...parameters })}`;
}

/** Launches the app. A second call on the same page is a restart that keeps the stored data. */
export async function openApp(page: Page, parameters: Record<string, string> = {}) {
  await page.goto(buildPreviewPath(parameters));
  await page.getByTestId('add-button').waitFor({ timeout: 60_000 });
}

/** Saves cities without the search screen, for tests whose subject is something else. */
export function saveCities(page: Page, cityIds: number[]) {
  return page.evaluate(async (ids) => {
    for (const cityId of ids) await window.preview.runtime.actions.addCity(cityId);
  }, cityIds);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function setDeviceTime(page: Page, isoInstant: string) {
  return page.evaluate(
    (instant) => window.preview.services.deviceEnvironment.setNow(instant),
    Date.parse(isoInstant),
  );
}

export function getPendingNotifications(page: Page) {
  return page.evaluate(() => window.preview.services.scheduler.listNotifications());
}

/** Completes the open time picker with a 24-hour "HH:mm" value. */
export async function pickTime(page: Page, time: string) {
  const [hour, minute] = time.split(':');
  await page.getByRole('textbox', { name: 'Hour' }).fill(hour);
  await page.getByRole('textbox', { name: 'Minute', exact: true }).fill(minute);
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
}

/** Completes the open date picker with a day of the displayed month, such as "19 January 2027". */
export async function pickDate(page: Page, date: string) {
  await page.getByRole('radio', { name: `, ${date}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
}

/** Saves reminders without the editor, for tests whose subject is something else. */
export function saveReminders(page: Page, reminders: Reminder[]) {
  return page.evaluate(async (records) => {
    for (const reminder of records) {
      await window.preview.runtime.actions.saveReminder(reminder.id, reminder, reminder.state);
    }
  }, reminders);
}
