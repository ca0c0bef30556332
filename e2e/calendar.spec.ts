import { readFile } from 'node:fs/promises';

import { buildReminder } from '../test/support/builders';
import { expandIcsFile, parseIcsFile } from '../test/support/icsParser';
import {
  disableToastDismissal,
  getButton,
  getTextbox,
  getToast,
  pressButton,
} from './support/controls';
import { getCalendarEvents } from './support/device';
import { expect, test } from './support/preview';
import { openNewReminder, openSavedReminder } from './support/reminderEditor';

async function openEditor(page, parameters = {}) {
  await openSavedReminder(page, buildReminder({ repeat: 'weekdays' }), parameters);
  await disableToastDismissal(page);
}

async function getEventTitles(page) {
  return (await getCalendarEvents(page)).map((event) => event.title);
}

async function addToCalendar(page, scope = page) {
  await pressButton(scope, 'Add to Calendar');
  await expect(getToast(page, 'Added to your calendar')).toBeVisible();
}

test.describe('event file', () => {
  test('sharing a saved reminder offers a file with its start time and zone', async ({ page }) => {
    await openEditor(page);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Share event file'),
    ]);

    const content = await readFile(await download.path(), 'utf8');
    expect(download.suggestedFilename()).toBe('Standup.ics');
    expect(parseIcsFile(content).event.startDate.zone.tzid).toBe('Asia/Tokyo');
    expect(expandIcsFile(content, 1)).toEqual(['2027-01-12T00:00Z']);
  });

  test('a failed share shows an error', async ({ page }) => {
    await openEditor(page);
    await page.evaluate(() => {
      window.preview.services.fileSharer.shareFile = () => Promise.reject(new Error('Disk full'));
    });

    await pressButton(page, 'Share event file');

    await expect(getToast(page, 'Couldn’t share the event file')).toBeVisible();
  });
});

test.describe('Add to Calendar', () => {
  test('one tap requests permission and adds the values in the editor', async ({ page }) => {
    await openEditor(page, { calendar: 'unknown' });
    await getTextbox(page, 'Title').fill('Retro');

    await addToCalendar(page);

    expect(await getEventTitles(page)).toEqual(['Retro']);
  });

  test('an invalid form adds nothing', async ({ page }) => {
    await openEditor(page);
    await getTextbox(page, 'Title').fill('');

    await pressButton(page, 'Add to Calendar');

    await expect(page.getByText('Give the reminder a title.')).toBeVisible();
    expect(await getEventTitles(page)).toEqual([]);
  });

  test('a denied permission suggests sharing the file', async ({ page }) => {
    await openEditor(page, { calendar: 'denied' });

    await pressButton(page, 'Add to Calendar');

    await expect(getToast(page, 'Calendar access is off')).toContainText('Share event file');
  });

  test('a device without a writable calendar suggests sharing the file', async ({ page }) => {
    await openEditor(page);
    await page.evaluate(() => (window.preview.services.calendarWriter.hasWritableCalendar = false));

    await pressButton(page, 'Add to Calendar');

    await expect(getToast(page, 'no calendar to add to')).toContainText('Share event file');
  });

  test('a write that never settles times out with an error', async ({ page }) => {
    await openEditor(page);
    await page.evaluate(() => {
      window.preview.services.calendarWriter.addEvent = () => new Promise(() => {});
    });

    await pressButton(page, 'Add to Calendar');

    await expect(getToast(page, 'Couldn’t add the event')).toBeVisible({ timeout: 30_000 });
  });

  test('a double tap during the permission prompt adds one event', async ({ page }) => {
    await openEditor(page);
    await page.evaluate(() => {
      const response = new Promise((resolve) => (window.resolvePermission = resolve));
      window.preview.services.calendarWriter.requestPermission = () => response;
    });

    await getButton(page, 'Add to Calendar').dblclick();
    await page.evaluate(() => window.resolvePermission('granted'));

    await expect(getToast(page, 'Added to your calendar')).toBeVisible();
    expect(await getEventTitles(page)).toEqual(['Standup']);
  });

  test('adding the same reminder after a restart requires confirmation', async ({ page }) => {
    await openEditor(page);
    await addToCalendar(page);
    await openEditor(page);

    await pressButton(page, 'Add to Calendar');

    await expect(page.getByRole('dialog', { name: 'Add it again?' })).toBeVisible();
    expect(await getEventTitles(page)).toEqual([]);
  });

  test('a confirmed duplicate is added from the confirmation sheet', async ({ page }) => {
    await openNewReminder(page);
    await disableToastDismissal(page);
    await getTextbox(page, 'Title').fill('Retro');
    await pressButton(page, 'Save');
    await addToCalendar(page, page.getByRole('dialog'));

    await pressButton(page.getByRole('dialog'), 'Add to Calendar');
    await pressButton(page, 'Add again');

    await expect.poll(() => getEventTitles(page)).toEqual(['Retro', 'Retro']);
  });
});
