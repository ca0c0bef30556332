import type { Reminder } from '@Domain/reminder';
import type { Page } from '@playwright/test';

import { openWithCities } from './clocks';
import { getAddButton, openTab, pressButton, selectOption } from './controls';
import { CITY_IDS, type PreviewParameters } from './preview';
import { getReminderCard, openReminders } from './reminders';

/** Launches the app with Tokyo and London saved and opens the editor for a new reminder. */
export async function openNewReminder(page: Page, parameters: PreviewParameters = {}) {
  await openWithCities(page, [CITY_IDS.tokyo, CITY_IDS.london], parameters);
  await openTab(page, 'Reminders');
  await getAddButton(page).click();
}

/** Launches the app, saves `reminder` and opens it from its card. */
export async function openSavedReminder(
  page: Page,
  reminder: Reminder,
  parameters: PreviewParameters = {},
) {
  await openReminders(page, [reminder], parameters);
  await getReminderCard(page, reminder.title).click();
}

export function getFirePreview(page: Page) {
  return page.getByTestId('reminder-preview');
}

export async function selectZone(page: Page, cityName: string) {
  await pressButton(page, /^Time zone,/);
  await selectOption(page, new RegExp(`^${cityName},`));
}

export async function openZoneSearch(page: Page) {
  await pressButton(page, /^Time zone,/);
  await pressButton(page, 'Search for a city');
}
