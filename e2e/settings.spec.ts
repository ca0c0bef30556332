import type { Page } from '@playwright/test';

import {
  CITY_IDS,
  expect,
  getPendingNotifications,
  openApp,
  openTab,
  test,
} from './support/preview';

async function openSettings(page: Page, parameters: Record<string, string> = {}) {
  await openApp(page, parameters);
  await openTab(page, 'Settings');
}

async function selectLanguage(page: Page, name: string) {
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name }).click();
}

function getSyncSwitch(page: Page) {
  return page.getByRole('switch', { name: 'iCloud sync' });
}

function getUploadedRecordCount(page: Page) {
  return page.evaluate(() => window.preview.services.syncStore.account.payloads.size);
}

async function changeAccount(page: Page) {
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  await page.evaluate(() => window.preview.services.syncStore.changeAccount());
  await expect(page.getByRole('alert')).toContainText('Your iCloud account changed');
}

test.describe('appearance', () => {
  test('keeps the selected theme after a restart', async ({ page }) => {
    await openSettings(page);
    await page.getByRole('radio', { name: 'Dark' }).click();

    await openSettings(page);

    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
      'color',
      'rgb(255, 255, 255)',
    );
  });

  test('applies a language at once to the screen, notifications and widgets', async ({ page }) => {
    await openSettings(page, { scenario: 'demo' });

    await selectLanguage(page, 'Русский');

    await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible();
    await expect
      .poll(async () => (await getPendingNotifications(page)).map(({ body }) => body))
      .toContainEqual(expect.stringContaining('Токио'));
    await expect
      .poll(() => page.evaluate(() => window.preview.services.widgetPublisher.payloadJson))
      .toContain('Лондон');
  });
});

test.describe('sync', () => {
  test('shows Syncing and then Synced on a slow connection', async ({ page }) => {
    await openSettings(page);
    await expect(page.getByText('Synced', { exact: true })).toBeVisible();

    await page.evaluate(() => window.preview.services.syncStore.setMode('slow'));

    await expect(page.getByText('Syncing', { exact: true })).toBeVisible();
    await expect(page.getByText('Synced', { exact: true })).toBeVisible({ timeout: 20_000 });
  });

  for (const [sync, status, explanation] of [
    ['offline', 'Offline', 'will sync when you’re back online'],
    ['refused', 'Unavailable', 'Sign in to iCloud'],
  ]) {
    test(`explains the status ${status} when iCloud is ${sync}`, async ({ page }) => {
      await openSettings(page, { sync });

      await expect(page.getByText(status, { exact: true })).toBeVisible();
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

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  });

  test('shows Off after the user turns sync off', async ({ page }) => {
    await openSettings(page);

    await getSyncSwitch(page).click();

    await expect(page.getByText('Off', { exact: true })).toBeVisible();
    await expect(page.getByText('reminders stay on this phone')).toBeVisible();
  });

  test('uploads nothing to a new account when the user cancels', async ({ page }) => {
    await openSettings(page, { scenario: 'demo' });
    await changeAccount(page);

    await getSyncSwitch(page).click();
    await page.getByRole('button', { name: 'Cancel' }).click();

    await expect(getSyncSwitch(page)).not.toBeChecked();
    expect(await getUploadedRecordCount(page)).toBe(0);
  });

  test('uploads to a new account after the user confirms', async ({ page }) => {
    await openSettings(page, { scenario: 'demo' });
    await changeAccount(page);

    await getSyncSwitch(page).click();
    await page.getByRole('button', { name: 'Upload and sync' }).click();

    await expect(page.getByText('Synced', { exact: true })).toBeVisible();
    expect(await getUploadedRecordCount(page)).toBe(9);
  });

  test('offers neither sync nor widgets on a platform without them', async ({ page }) => {
    await page.addInitScript(() => {
      window.configureServices = (services) =>
        Object.assign(services, { syncStore: null, widgetPublisher: null });
    });

    await openSettings(page);

    await expect(page.getByText('iCloud works only on Apple devices')).toBeVisible();
    await expect(getSyncSwitch(page)).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Widget cities' })).toBeHidden();
  });
});

test.describe('access', () => {
  test('prompts for a permission that has not been requested', async ({ page }) => {
    await openSettings(page, { location: 'unknown', notifications: 'unknown' });

    for (const name of ['Location', 'Notifications']) {
      await page.getByRole('button', { name: `${name}, Tap to allow` }).click();
      await expect(page.getByRole('button', { name: `${name}, Allowed` })).toBeVisible();
    }
  });

  test('opens the system settings for a denied permission', async ({ page }) => {
    await openSettings(page, { notifications: 'denied' });

    await page.getByRole('button', { name: 'Notifications, Off' }).click();

    await expect
      .poll(() => page.evaluate(() => window.preview.services.deviceEnvironment.openedUrls))
      .toEqual(['app-settings:']);
  });
});

test.describe('about', () => {
  test('states the zone data version, the limits and the data attribution', async ({ page }) => {
    await openSettings(page);

    await page.getByRole('button', { name: 'About Noonward' }).click();

    await expect(page.getByText(/^Time zone data 20\d\d[a-z]$/)).toBeVisible();
    await expect(page.getByText('next 8 alerts of each reminder, and 60 in all')).toBeVisible();
    await expect(page.getByText('City data © GeoNames')).toBeVisible();
  });

  test('opens the text of a licence', async ({ page }) => {
    await openSettings(page);
    await page.getByRole('button', { name: 'About Noonward' }).click();

    await page.getByRole('button', { name: 'Unicode CLDR' }).click();

    await expect(page.getByRole('dialog')).toContainText('UNICODE LICENSE V3');
  });
});
