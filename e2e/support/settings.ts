import type { Page } from '@playwright/test';

import { openTab } from './controls';
import { openApp, type PreviewParameters } from './preview';

export async function openSettings(page: Page, parameters: PreviewParameters = {}) {
  await openApp(page, parameters);
  await openTab(page, 'Settings');
}

export function getSyncSwitch(page: Page) {
  return page.getByRole('switch', { name: 'iCloud sync' });
}

export function getSyncStatus(page: Page, status: string) {
  return page.getByText(status, { exact: true });
}
