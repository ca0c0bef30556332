import type { Page } from '@playwright/test';

import { getTextbox, getToast, pickTime, pressButton, selectOption } from './support/controls';
import { getCalendarEvents, setDeviceTime } from './support/device';
import { installFaults, setFaults } from './support/faults';
import { expect, type PreviewParameters, test } from './support/preview';
import { openNewReminder } from './support/reminderEditor';
import { getStoredReminders } from './support/userData';

const TITLE_ERROR = 'Give the reminder a title.';
const DATE_ERROR = 'Pick a date and time at least a minute from now.';

function getAlert(page: Page, message: string) {
  return page.getByRole('alert').filter({ hasText: message });
}

async function openTitledReminder(page: Page, parameters: PreviewParameters = {}) {
  await openNewReminder(page, parameters);
  await getTextbox(page, 'Title').fill('Standup');
}

async function enterMinutesBefore(page: Page, text: string) {
  await selectOption(page, 'Before event');
  await getTextbox(page, 'Minutes before').fill(text);
}

test('rejects a whitespace-only title and keeps the other input', async ({ page }) => {
  await openNewReminder(page);
  await getTextbox(page, 'Title').fill('   ');
  await getTextbox(page, 'Notes').fill('Bring sketches');

  await pressButton(page, 'Save');

  await expect(getAlert(page, TITLE_ERROR)).toBeInViewport();
  await expect(getTextbox(page, 'Notes')).toHaveValue('Bring sketches');
  expect(await getStoredReminders(page)).toEqual([]);
});

test('requires a day for a custom repeat until one is picked', async ({ page }) => {
  await openTitledReminder(page);
  await selectOption(page, 'Custom');
  await pressButton(page, 'Save');
  await expect(getAlert(page, 'Pick at least one day.')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Monday' }).click();

  await expect(getAlert(page, 'Pick at least one day.')).toBeHidden();
});

test('rejects a time that is less than a minute ahead at submission', async ({ page }) => {
  await openTitledReminder(page);
  await setDeviceTime(page, '2027-01-11T19:59:10Z');

  await pressButton(page, 'Save');

  await expect(getAlert(page, DATE_ERROR)).toBeVisible();
});

test('clears the date error when a later time is picked', async ({ page }) => {
  await openTitledReminder(page);
  await setDeviceTime(page, '2027-01-11T20:30:00Z');
  await pressButton(page, 'Save');
  await getAlert(page, DATE_ERROR).waitFor();

  await pressButton(page, /^Time,/);
  await pickTime(page, '18:00');

  await expect(getAlert(page, DATE_ERROR)).toBeHidden();
});

test('rejects more than 1440 minutes before', async ({ page }) => {
  await openTitledReminder(page);
  await enterMinutesBefore(page, '1441');

  await pressButton(page, 'Save');

  await expect(getAlert(page, 'Enter a whole number from 1 to 1440.')).toBeVisible();
});

test('accepts minutes with a space and a leading zero', async ({ page }) => {
  await openTitledReminder(page);
  await enterMinutesBefore(page, ' 025');

  await pressButton(page, 'Save');

  await expect.poll(() => getStoredReminders(page)).toMatchObject([{ minutesBefore: 25 }]);
});

test('saves although a field of another mode is invalid', async ({ page }) => {
  await openTitledReminder(page);
  await enterMinutesBefore(page, '0');
  await pressButton(page, 'Save');
  await selectOption(page, 'Exact');

  await pressButton(page, 'Save');

  await expect.poll(() => getStoredReminders(page)).toMatchObject([{ mode: 'exact' }]);
});

test('limits a pasted title without splitting an emoji', async ({ page }) => {
  await openNewReminder(page);

  await getTextbox(page, 'Title').fill(`${'a'.repeat(79)}🇯🇵 and more`);

  await expect(getTextbox(page, 'Title')).toHaveValue('a'.repeat(79));
  await expect(getAlert(page, 'limit of 80 characters')).toBeVisible();
});

test('limits pasted notes to 500 characters', async ({ page }) => {
  await openNewReminder(page);

  await getTextbox(page, 'Notes').fill('a'.repeat(100_000));

  await expect(getTextbox(page, 'Notes')).toHaveValue('a'.repeat(500));
  await expect(getAlert(page, 'limit of 500 characters')).toBeVisible();
});

test('scrolls to the first error at large text', async ({ page }) => {
  await openTitledReminder(page, { fontScale: '3.1' });
  await selectOption(page, 'Custom');
  await getTextbox(page, 'Title').scrollIntoViewIfNeeded();

  await pressButton(page, 'Save');

  await expect(getAlert(page, 'Pick at least one day.')).toBeInViewport({ ratio: 1 });
});

test('validates the form before it adds a calendar event', async ({ page }) => {
  await openNewReminder(page);

  await pressButton(page, 'Add to Calendar');

  await expect(getAlert(page, TITLE_ERROR)).toBeInViewport();
  expect(await getCalendarEvents(page)).toEqual([]);
});

test('keeps the input after a failed save and saves on the next attempt', async ({ page }) => {
  await installFaults(page);
  await openTitledReminder(page);
  await setFaults(page, { 'userDatabase.executeTransaction': 'rejects' });
  await pressButton(page, 'Save');
  await expect(getToast(page, 'Couldn’t save that.')).toBeVisible();
  await setFaults(page, {});

  await pressButton(page, 'Save');

  await expect.poll(() => getStoredReminders(page)).toMatchObject([{ title: 'Standup' }]);
});
