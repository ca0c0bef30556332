import type { Page } from '@playwright/test';

import { type AccessibleName, getAddButton, openTab, pressButton } from '../support/controls';
import { removeAppleServices } from '../support/device';
import { DEMO } from '../support/preview';
import type { ScreenState } from './screenState';

async function openSettingsTab(page: Page, ...buttonNames: AccessibleName[]) {
  await openTab(page, 'Settings');
  for (const name of buttonNames) await pressButton(page, name);
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', parameters: DEMO, openState: (page) => openSettingsTab(page) },
  ...['slow', 'offline', 'refused'].map((sync) => ({
    name: `settings-sync-${sync}`,
    parameters: { sync, location: 'denied', notifications: 'unknown' },
    openState: (page: Page) => openSettingsTab(page),
  })),
  {
    name: 'settings-android',
    configureServices: removeAppleServices,
    openState: (page) => openSettingsTab(page),
  },
  {
    name: 'settings-account-change',
    async openState(page) {
      await openSettingsTab(page);
      await page.evaluate(() => window.preview.services.syncStore.changeAccount());
      await page.getByRole('switch', { name: 'iCloud sync', checked: false }).click();
    },
  },
  { name: 'settings-language', openState: (page) => openSettingsTab(page, /^Language/) },
  {
    name: 'settings-add-sheet',
    async openState(page) {
      await openSettingsTab(page);
      await getAddButton(page).click();
    },
  },
  {
    name: 'widget-cities',
    parameters: DEMO,
    openState: (page) => openSettingsTab(page, /^Widget cities/),
  },
  { name: 'widget-cities-empty', openState: (page) => openSettingsTab(page, /^Widget cities/) },
  { name: 'about', openState: (page) => openSettingsTab(page, /^About Noonward/) },
  {
    name: 'about-license',
    openState: (page) => openSettingsTab(page, /^About Noonward/, 'Onest typeface'),
  },
];
