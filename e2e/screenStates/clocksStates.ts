import type { Page } from '@playwright/test';

import { getClockRow } from '../support/clocks';
import { pressButton } from '../support/controls';
import { CITY_IDS, DEMO } from '../support/preview';
import { saveCities } from '../support/userData';
import type { ScreenState } from './screenState';

function openCitySheet(page: Page) {
  return getClockRow(page, CITY_IDS.london).click();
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
      await pressButton(page.getByRole('dialog', { name: 'Date in' }), 'Done');
      await pressButton(page.getByRole('dialog', { name: 'Time in' }), 'Done');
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
