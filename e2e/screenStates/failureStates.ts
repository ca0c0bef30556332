import { openTab } from '../support/controls';
import { CITY_IDS, DEMO } from '../support/preview';
import { saveCities } from '../support/userData';
import type { ScreenState } from './screenState';

export const FAILURE_STATES: ScreenState[] = [
  {
    name: 'launch-loading',
    isLoading: true,
    configureServices: (services) => {
      services.openUserDatabase = () => new Promise(() => {});
    },
  },
  {
    name: 'clocks-cities-error',
    parameters: DEMO,
    configureServices: (services) => {
      services.openCityDatabase = () => Promise.reject(new Error('cities.db is missing'));
    },
    openState: (page) => page.getByText('Can’t load your cities').waitFor(),
  },
  {
    name: 'reminders-schedule-error',
    parameters: DEMO,
    configureServices: ({ scheduler }) => {
      scheduler.scheduleOccurrences = () => Promise.reject(new Error('scheduleOccurrences failed'));
    },
    async openState(page) {
      await openTab(page, 'Reminders');
      await page.getByText('Some reminders may not ring').waitFor();
    },
  },
  {
    name: 'settings-quota-exceeded',
    async openState(page) {
      await openTab(page, 'Settings');
      await page.evaluate(() => window.preview.services.syncStore.fillQuota());
      await saveCities(page, [CITY_IDS.tokyo]);
      await page.getByText('iCloud space is full').waitFor();
    },
  },
  {
    name: 'database-error',
    configureServices: (services) => {
      services.openUserDatabase = () => Promise.reject(new Error('file is not a database'));
    },
  },
  {
    name: 'unexpected-error',
    configureServices: (services) => {
      services.scheduler.onPress = () => {
        throw new Error('simulated defect');
      };
    },
  },
];
