import type { Reminder } from '@Domain/reminder';
import type { Page } from '@playwright/test';

/** Saves cities without the search screen, for tests whose subject is something else. */
export function saveCities(page: Page, cityIds: number[]) {
  return page.evaluate(async (ids) => {
    for (const cityId of ids) await window.preview.runtime.actions.addCity(cityId);
  }, cityIds);
}

/** Saves reminders without the editor, for tests whose subject is something else. */
export function saveReminders(page: Page, reminders: Reminder[]) {
  return page.evaluate(async (records) => {
    for (const reminder of records) {
      await window.preview.runtime.actions.saveReminder(reminder.id, reminder, reminder.state);
    }
  }, reminders);
}

export function getStoredReminders(page: Page) {
  return page.evaluate(() => window.preview.runtime.stores.userData.getState().reminders);
}

export function getStoredCities(page: Page) {
  return page.evaluate(() => window.preview.runtime.stores.userData.getState().savedCities);
}
