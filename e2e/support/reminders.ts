import type { Reminder } from '@Domain/reminder';
import type { Page } from '@playwright/test';

import { getButton, openTab } from './controls';
import { openApp, type PreviewParameters } from './preview';
import { saveReminders } from './userData';

/** Launches the app, saves `reminders` and opens the Reminders tab. */
export async function openReminders(
  page: Page,
  reminders: Reminder[],
  parameters: PreviewParameters = {},
) {
  await openApp(page, parameters);
  await saveReminders(page, reminders);
  await openTab(page, 'Reminders');
}

export function getReminderCard(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title},`));
}
