import type { Reminder } from '@Domain/reminder';
import type { Page } from '@playwright/test';

import { CITY_IDS, openApp, openTab, saveCities, saveReminders } from './preview';

/** Launches the app with Tokyo and London saved and opens the editor for a new reminder. */
export async function openNewReminder(page: Page, parameters: Record<string, string> = {}) {
  await openApp(page, parameters);
  await saveCities(page, [CITY_IDS.tokyo, CITY_IDS.london]);
  await openTab(page, 'Reminders');
  await page.getByTestId('add-button').click();
}

/** Launches the app, saves `reminder` and opens it from its card. */
export async function openSavedReminder(page: Page, reminder: Reminder) {
  await openApp(page);
  await saveReminders(page, [reminder]);
  await openTab(page, 'Reminders');
  await getReminderCard(page, reminder.title).click();
}

export function getReminderCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getPreview(page: Page) {
  return page.getByTestId('reminder-preview');
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function selectZone(page: Page, cityName: string) {
  await pressButton(page, /^Time zone,/);
  await selectOption(page, new RegExp(`^${cityName},`));
}

export function getStoredReminders(page: Page) {
  return page.evaluate(() => window.preview.runtime.stores.userData.getState().reminders);
}
