import type { Page } from '@playwright/test';

import { CITY_IDS, saveCities } from '../support/preview';
import { DEMO, pressButton, type ScreenState } from './screenState';

function openCitySheet(page: Page) {
  return page.getByTestId(`clock-row-${CITY_IDS.london}`).click();
}

export const CLOCKS_STATES: ScreenState[] = [
  { name: 'clocks', parameters: DEMO },
  { name: 'clocks-empty', parameters: { location: 'unknown' } },
  {
    name: 'clocks-location-off-12-hour',
    parameters: { ...DEMO, location: 'denied', hourCycle: '12' },
  },
  { name: 'clocks-unknown-zone', parameters: { timeZone: 'Mars/Olympus' } },
  {
    name: 'clocks-best-time',
    parameters: { now: '2027-01-11T12:20:00Z' },
    async openState(page) {
      await saveCities(page, [CITY_IDS.london, CITY_IDS.paris, CITY_IDS.saoPaulo]);
      await pressButton(page, 'Best time');
    },
  },
  {
    name: 'clocks-fixed-time',
    parameters: { ...DEMO, hourCycle: '12' },
    async openState(page) {
      await openCitySheet(page);
      await pressButton(page, 'Go to a time');
      await page
        .getByRole('dialog', { name: 'Date in' })
        .getByRole('button', { name: 'Done' })
        .click();
      await page
        .getByRole('dialog', { name: 'Time in' })
        .getByRole('button', { name: 'Done' })
        .click();
    },
  },
  { name: 'city-sheet', parameters: DEMO, openState: openCitySheet },
  {
    name: 'toast-undo',
    parameters: DEMO,
    refreshState: (page) =>
      page.evaluate(() => {
        const { i18n, stores } = window.preview.runtime;
        stores.overlay.getState().showToast({
          kind: 'info',
          message: i18n.t('reminders.deleted', { title: 'Standup' }),
          action: { label: i18n.t('common.undo'), onPress: () => undefined },
        });
      }),
  },
  {
    name: 'toast-save-failed',
    refreshState: (page) =>
      page.evaluate(() => {
        const { i18n, stores } = window.preview.runtime;
        stores.overlay
          .getState()
          .showToast({ kind: 'error', message: i18n.t('common.saveFailed') });
      }),
  },
];
