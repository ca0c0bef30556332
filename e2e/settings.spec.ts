import type { Page } from '@playwright/test';

import { getButton, pressButton, selectOption } from './support/controls';
import {
  getOpenedUrls,
  getPendingNotifications,
  getUploadedRecordCount,
  getWidgetPayloadJson,
  removeAppleServices,
} from './support/device';
import { CITY_IDS, configureLaunch, DEMO, expect, test } from './support/preview';
import { getSyncStatus, getSyncSwitch, openSettings } from './support/settings';

async function selectLanguage(page: Page, name: string) {
  await pressButton(page, /^Language/);
  await selectOption(page, name);
}

async function changeAccount(page: Page) {
  await expect(getSyncStatus(page, 'Synced')).toBeVisible();
  await page.evaluate(() => window.preview.services.syncStore.changeAccount());
  await expect(page.getByRole('alert')).toContainText('Your iCloud account changed');
}

test.describe('appearance', () => {
  test('keeps the selected theme after a restart', async ({ page }) => {
    await openSettings(page);
    await selectOption(page, 'Dark');

    await openSettings(page);

    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
      'color',
      'rgb(255, 255, 255)',
    );
  });

  test('applies a language immediately to the screen, notifications and widgets', async ({
    page,
  }) => {
    await openSettings(page, DEMO);

    await selectLanguage(page, 'Русский');

    await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible();
    await expect
      .poll(async () => (await getPendingNotifications(page)).map(({ body }) => body))
      .toContainEqual(expect.stringContaining('Токио'));
    await expect.poll(() => getWidgetPayloadJson(page)).toContain('Лондон');
  });
});

test.describe('sync', () => {
  test('shows Syncing and then Synced on a slow connection', async ({ page }) => {
    await openSettings(page);
    await expect(getSyncStatus(page, 'Synced')).toBeVisible();

    await page.evaluate(() => window.preview.services.syncStore.setMode('slow'));

    await expect(getSyncStatus(page, 'Syncing')).toBeVisible();
    await expect(getSyncStatus(page, 'Synced')).toBeVisible({ timeout: 20_000 });
  });

  for (const [sync, status, explanation] of [
    ['offline', 'Offline', 'will sync when you’re back online'],
    ['refused', 'Unavailable', 'Sign in to iCloud'],
  ]) {
    test(`explains the status ${status} when iCloud is ${sync}`, async ({ page }) => {
      await openSettings(page, { sync });

      await expect(getSyncStatus(page, status)).toBeVisible();
      await expect(page.getByText(explanation)).toBeVisible();
    });
  }

  test('explains a full quota', async ({ page }) => {
    await openSettings(page);

    await page.evaluate(async (cityId) => {
      window.preview.services.syncStore.fillQuota();
      await window.preview.runtime.actions.addCity(cityId);
    }, CITY_IDS.tokyo);

    await expect(page.getByRole('alert')).toContainText('iCloud space is full');
  });

  test('syncs again when Retry is pressed after a failed request', async ({ page }) => {
    await openSettings(page);
    await page.evaluate(async () => {
      window.preview.services.syncStore.failNextRequests('pullRecords', Infinity);
      // Each failure doubles the automatic retry delay, so only the button can end this state.
      for (let index = 0; index < 8; index += 1) {
        await window.preview.runtime.syncCoordinator.syncRecords();
      }
      window.preview.services.syncStore.failNextRequests('pullRecords', 0);
    });

    await pressButton(page, 'Retry');

    await expect(getSyncStatus(page, 'Synced')).toBeVisible();
  });

  test('shows Off after the user turns sync off', async ({ page }) => {
    await openSettings(page);

    await getSyncSwitch(page).click();

    await expect(getSyncStatus(page, 'Off')).toBeVisible();
    await expect(page.getByText('reminders stay on this phone')).toBeVisible();
  });

  test('uploads nothing to a new account when the user cancels', async ({ page }) => {
    await openSettings(page, DEMO);
    await changeAccount(page);

    await getSyncSwitch(page).click();
    await pressButton(page, 'Cancel');

    await expect(getSyncSwitch(page)).not.toBeChecked();
    expect(await getUploadedRecordCount(page)).toBe(0);
  });

  test('uploads to a new account after the user confirms', async ({ page }) => {
    await openSettings(page, DEMO);
    await changeAccount(page);

    await getSyncSwitch(page).click();
    await pressButton(page, 'Upload and sync');

    await expect(getSyncStatus(page, 'Synced')).toBeVisible();
    expect(await getUploadedRecordCount(page)).toBe(9);
  });
});

test.describe('a platform without iCloud and widgets', () => {
  test.beforeEach(async ({ page }) => {
    await configureLaunch(page, removeAppleServices);
    await openSettings(page);
  });

  test('disables sync with an explanation', async ({ page }) => {
    await expect(page.getByText('iCloud works only on Apple devices')).toBeVisible();
    await expect(getSyncSwitch(page)).toBeDisabled();
  });

  test('omits the Widget cities row', async ({ page }) => {
    await expect(getButton(page, /^Language/)).toBeVisible();
    await expect(getButton(page, /^Widget cities/)).toBeHidden();
  });
});

test.describe('access', () => {
  for (const name of ['Location', 'Notifications']) {
    test(`prompts for the ${name} permission if it has not been requested`, async ({ page }) => {
      await openSettings(page, { location: 'unknown', notifications: 'unknown' });

      await pressButton(page, `${name}, Tap to allow`);

      await expect(getButton(page, `${name}, Allowed`)).toBeVisible();
    });
  }

  test('opens the system settings for a denied permission', async ({ page }) => {
    await openSettings(page, { notifications: 'denied' });

    await pressButton(page, 'Notifications, Off');

    await expect.poll(() => getOpenedUrls(page)).toEqual(['app-settings:']);
  });
});
