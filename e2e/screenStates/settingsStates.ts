import type { Page } from '@playwright/test';

import { openTab } from '../support/preview';
import { DEMO, pressButton, type ScreenState } from './screenState';

async function openSettings(page: Page, ...buttonNames: string[]) {
  await openTab(page, 'Settings');
  for (const name of buttonNames) await pressButton(page, name);
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', parameters: DEMO, openState: (page) => openSettings(page) },
  ...['slow', 'offline', 'refused'].map((sync) => ({
    name: `settings-sync-${sync}`,
    parameters: { sync, location: 'denied', notifications: 'unknown' },
    openState: (page: Page) => openSettings(page),
  })),
  {
    name: 'settings-android',
    configureServices: (services) => {
      Object.assign(services, { syncStore: null, widgetPublisher: null });
    },
    openState: (page) => openSettings(page),
  },
  {
    name: 'settings-account-change',
    async openState(page) {
      await openSettings(page);
      await page.evaluate(() => window.preview.services.syncStore.changeAccount());
      await page.getByRole('switch', { name: 'iCloud sync', checked: false }).click();
    },
  },
  { name: 'settings-language', openState: (page) => openSettings(page, 'Language') },
  { name: 'settings-add-sheet', openState: (page) => openSettings(page, 'Add') },
  {
    name: 'widget-cities',
    parameters: DEMO,
    openState: (page) => openSettings(page, 'Widget cities'),
  },
  { name: 'widget-cities-empty', openState: (page) => openSettings(page, 'Widget cities') },
  { name: 'about', openState: (page) => openSettings(page, 'About Noonward') },
  {
    name: 'about-licence',
    openState: (page) => openSettings(page, 'About Noonward', 'Onest typeface'),
  },
];
