import { buildReminder } from '../test/support/builders';
import { getButton, getToast, pressButton, selectOption } from './support/controls';
import { getPendingNotifications } from './support/device';
import { expect, test } from './support/preview';
import { openSavedReminder } from './support/reminderEditor';

test.beforeEach(async ({ page }) => {
  await openSavedReminder(page, buildReminder());
  await pressButton(page, /^Sound,/);
});

test('the selected sound is used by the notifications', async ({ page }) => {
  await selectOption(page, 'Marimba');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect.poll(async () => (await getPendingNotifications(page))[0]?.sound).toBe('marimba');
});

test('a preview plays to its end without changing the selection', async ({ page }) => {
  // The playback stays pending until the Stop button has been asserted.
  await page.evaluate(() => {
    const { soundPlayer } = window.preview.services;
    const playSound = soundPlayer.playSound.bind(soundPlayer);
    const assertionDone = new Promise((resolve) => (window.resolvePlayback = resolve));
    soundPlayer.playSound = (soundId) => Promise.all([playSound(soundId), assertionDone]);
  });
  await pressButton(page, 'Play Harp');
  await expect(getButton(page, 'Stop Harp')).toBeVisible();

  await page.evaluate(() => window.resolvePlayback());

  await expect(getButton(page, 'Play Harp')).toBeVisible({ timeout: 30_000 });
  await expect(getToast(page, 'Couldn’t play')).toHaveCount(0);
  await expect(page.getByRole('radio', { name: 'System default' })).toBeChecked();
});

test('closing the sheet stops the preview', async ({ page }) => {
  await page.evaluate(() => {
    const { soundPlayer } = window.preview.services;
    soundPlayer.playSound = () => new Promise(() => {});
    soundPlayer.stopSound = () => (window.isSoundStopped = true);
  });
  await pressButton(page, 'Play Harp');

  await pressButton(page, 'Done');

  await expect.poll(() => page.evaluate(() => window.isSoundStopped)).toBe(true);
});

test('a failed preview shows an error', async ({ page }) => {
  await page.evaluate(() => {
    window.preview.services.soundPlayer.playSound = () => Promise.reject(new Error('No output'));
  });

  await pressButton(page, 'Play Harp');

  await expect(getToast(page, 'Couldn’t play that sound')).toBeVisible();
});
