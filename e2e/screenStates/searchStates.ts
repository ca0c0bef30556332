import { searchCities } from '../support/citySearch';
import { DEMO } from '../support/preview';
import type { ScreenState } from './screenState';

export const SEARCH_STATES: ScreenState[] = [
  { name: 'search-suggestions', openState: (page) => searchCities(page, '') },
  { name: 'search-results', parameters: DEMO, openState: (page) => searchCities(page, 'to') },
  {
    name: 'search-abbreviation',
    parameters: { hourCycle: '12' },
    openState: (page) => searchCities(page, 'ist'),
  },
  { name: 'search-no-results', openState: (page) => searchCities(page, 'zzzzqq') },
  {
    name: 'search-limit',
    parameters: { scenario: 'full' },
    openState: (page) => searchCities(page, 'oslo'),
  },
  {
    name: 'search-database-error',
    configureServices: (services) => {
      services.openCityDatabase = () => Promise.reject(new Error('cities.db is missing'));
    },
    openState: (page) => searchCities(page, 'oslo'),
  },
];
