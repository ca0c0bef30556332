import type { Page } from '@playwright/test';

import { buildReminder } from '../test/support/builders';
import { getSearchInput } from './support/citySearch';
import { getClockRow } from './support/clocks';
import {
  disableToastDismissal,
  getTextbox,
  pickDate,
  pressButton,
  selectOption,
} from './support/controls';
import { getPendingNotifications, openAppUrl } from './support/device';
import { expect, test } from './support/preview';
import { openNewReminder, openSavedReminder, openZoneSearch } from './support/reminderEditor';
import { getReminderCard } from './support/reminders';
import { getStoredReminders } from './support/userData';

function getDiscardDialog(page: Page) {
  return page.getByRole('dialog', { name: 'Discard changes?' });
}

test('shows an edit in the list with a toast', async ({ page }) => {
  await openSavedReminder(page, buildReminder());
  await disableToastDismissal(page);
  await getTextbox(page, 'Title').fill('Retro');

  await pressButton(page, 'Save');

  await expect(page.getByText('Reminder saved')).toBeVisible();
  await expect(getReminderCard(page, 'Retro')).toBeVisible();
  expect(await getStoredReminders(page)).toHaveLength(1);
});

test('keeps a paused reminder paused', async ({ page }) => {
  await openSavedReminder(page, buildReminder({ state: 'paused' }));
  await selectOption(page, 'Weekends');

  await pressButton(page, 'Save');

  await expect
    .poll(() => getStoredReminders(page))
    .toMatchObject([{ repeat: 'weekends', state: 'paused' }]);
});

test('reactivates a past reminder that moves into the future', async ({ page }) => {
  await openSavedReminder(page, buildReminder({ repeat: 'once', onceDate: '2026-12-01' }));
  await pressButton(page, /^Date,/);
  await pickDate(page, '20 January 2027');

  await pressButton(page, 'Save');

  await expect
    .poll(() => getPendingNotifications(page))
    .toMatchObject([{ fireInstant: Date.parse('2027-01-20T00:00Z') }]);
});

test('deletes an edited reminder without confirmation and restores it with Undo', async ({
  page,
}) => {
  await openSavedReminder(page, buildReminder());
  await getTextbox(page, 'Title').fill('Retro');
  await disableToastDismissal(page);
  await pressButton(page, 'Delete reminder');
  await expect(page.getByText('No reminders yet')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getReminderCard(page, 'Standup')).toBeVisible();
});

test('keeps the input of a reminder that a sync deletes', async ({ page }) => {
  const reminder = buildReminder();
  await openSavedReminder(page, reminder);
  await getTextbox(page, 'Title').fill('Retro');
  await page.evaluate(
    (value) => window.preview.services.syncStore.injectRecords([{ kind: 'reminder', value }]),
    { ...reminder, deleted: true, updatedAt: '2027-01-11T19:30:00.000Z' },
  );
  await expect(page.getByText('Deleted on another device')).toBeVisible();

  await pressButton(page, 'Save');

  await expect(getReminderCard(page, 'Retro')).toBeVisible();
});

test('closes without confirmation when every change was reverted', async ({ page }) => {
  await openSavedReminder(page, buildReminder());
  await selectOption(page, 'Once');
  await selectOption(page, 'Daily');

  await pressButton(page, 'Close');

  await expect(getReminderCard(page, 'Standup')).toBeVisible();
});

test('keeps unsaved input after "Keep editing"', async ({ page }) => {
  await openNewReminder(page);
  await getTextbox(page, 'Title').fill('Standup');
  await pressButton(page, 'Close');

  await pressButton(getDiscardDialog(page), 'Keep editing');

  await expect(getTextbox(page, 'Title')).toHaveValue('Standup');
});

test('discards unsaved input after "Discard"', async ({ page }) => {
  await openSavedReminder(page, buildReminder());
  await getTextbox(page, 'Title').fill('Retro');
  await pressButton(page, 'Close');

  await pressButton(getDiscardDialog(page), 'Discard');

  await expect(getReminderCard(page, 'Standup')).toBeVisible();
});

test('requires confirmation before a widget link closes an editor below City search', async ({
  page,
}) => {
  await openNewReminder(page);
  await getTextbox(page, 'Title').fill('Standup');
  await openZoneSearch(page);
  await getSearchInput(page).waitFor();

  await openAppUrl(page, 'noonward://clocks');
  await pressButton(getDiscardDialog(page), 'Discard');

  await expect(getClockRow(page, 'location')).toBeVisible();
});

test('returns to unsaved input after a second editor saves', async ({ page }) => {
  await openSavedReminder(page, buildReminder());
  await getTextbox(page, 'Title').fill('Retro');
  await openAppUrl(page, 'noonward://new-reminder');
  await page.getByRole('heading', { name: 'New reminder' }).waitFor();
  await getTextbox(page, 'Title').fill('Lunch');

  await pressButton(page, 'Save');

  await expect(getTextbox(page, 'Title')).toHaveValue('Retro');
});
