import { readFile } from 'node:fs/promises';

import { buildReminder } from '../test/support/builders';
import { expandIcsFile, parseIcsFile } from '../test/support/icsParser';
import {
  expect,
  getPendingNotifications,
  openApp,
  openTab,
  saveReminders,
  test,
} from './support/preview';

async function openEditor(page, parameters = {}) {
  await openApp(page, parameters);
  await saveReminders(page, [buildReminder({ repeat: 'weekdays' })]);
  await openTab(page, 'Reminders');
  await page.getByRole('button', { name: /^Standup,/ }).click();
}

function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

function getToast(page, text) {
  return page.getByRole('status').filter({ hasText: text });
}

function getEventTitles(page) {
  return page.evaluate(() =>
    window.preview.services.calendarWriter.events.map((event) => event.title),
  );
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
    await page.getByRole('textbox', { name: 'Title' }).fill('Retro');

    await addToCalendar(page);

    expect(await getEventTitles(page)).toEqual(['Retro']);
  });

  test('an invalid form adds nothing', async ({ page }) => {
    await openEditor(page);
    await page.getByRole('textbox', { name: 'Title' }).fill('');

    await pressButton(page, 'Add to Calendar');

    await expect(page.getByText('Give the reminder a title.')).toBeVisible();
    expect(await getEventTitles(page)).toEqual([]);
  });

  test('a denied permission suggests sharing the file', async ({ page }) => {
    await openEditor(page, { calendar: 'denied' });

    await pressButton(page, 'Add to Calendar');

    await expect(getToast(page, 'Calendar access is off')).toContainText('Share event file');
  });

  test('a phone without a writable calendar suggests sharing the file', async ({ page }) => {
    await openEditor(page);
    await page.evaluate(() => (window.preview.services.calendarWriter.hasWritableCalendar = false));

    await pressButton(page, 'Add to Calendar');

    await expect(getToast(page, 'no calendar to add to')).toContainText('Share event file');
  });

  test('a write that never settles ends in an error', async ({ page }) => {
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

    await page.getByRole('button', { name: 'Add to Calendar' }).dblclick();
    await page.evaluate(() => window.resolvePermission('granted'));

    await expect(getToast(page, 'Added to your calendar')).toBeVisible();
    expect(await getEventTitles(page)).toEqual(['Standup']);
  });

  test('adding the same reminder after a restart asks first', async ({ page }) => {
    await openEditor(page);
    await addToCalendar(page);
    await openEditor(page);

    await pressButton(page, 'Add to Calendar');

    await expect(page.getByRole('dialog', { name: 'Add it again?' })).toBeVisible();
    expect(await getEventTitles(page)).toEqual([]);
  });

  test('a confirmed duplicate is added from the confirmation sheet', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Reminders');
    await page.getByTestId('add-button').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Retro');
    await pressButton(page, 'Save');
    await addToCalendar(page, page.getByRole('dialog'));

    await pressButton(page.getByRole('dialog'), 'Add to Calendar');
    await pressButton(page, 'Add again');

    await expect.poll(() => getEventTitles(page)).toEqual(['Retro', 'Retro']);
  });
});

test.describe('sounds', () => {
  test.beforeEach(async ({ page }) => {
    await openEditor(page);
    await page.getByRole('button', { name: /^Sound,/ }).click();
  });

  test('the chosen sound is used by the notifications', async ({ page }) => {
    await page.getByRole('radio', { name: 'Marimba' }).click();
    await pressButton(page, 'Done');
    await pressButton(page, 'Save');

    await expect.poll(async () => (await getPendingNotifications(page))[0]?.sound).toBe('marimba');
  });

  test('a preview plays to its end without changing the selection', async ({ page }) => {
    await pressButton(page, 'Play Harp');

    await expect(page.getByRole('button', { name: 'Stop Harp' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Play Harp' })).toBeVisible({ timeout: 30_000 });
    await expect(getToast(page, 'Couldn’t play')).toHaveCount(0);
    await expect(page.getByRole('radio', { name: 'System default' })).toBeChecked();
  });

  test('closing the list stops the preview', async ({ page }) => {
    await page.evaluate(() => {
      const { soundPlayer } = window.preview.services;
      soundPlayer.playSound = () => new Promise(() => {});
      soundPlayer.stopSound = () => (window.isSoundStopped = true);
    });
    await pressButton(page, 'Play Harp');

    await pressButton(page, 'Done');

    expect(await page.evaluate(() => window.isSoundStopped)).toBe(true);
  });

  test('a failed preview shows an error', async ({ page }) => {
    await page.evaluate(() => {
      window.preview.services.soundPlayer.playSound = () => Promise.reject(new Error('No output'));
    });

    await pressButton(page, 'Play Harp');

    await expect(getToast(page, 'Couldn’t play that sound')).toBeVisible();
  });
});
