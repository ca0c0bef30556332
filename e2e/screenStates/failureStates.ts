import type { ScreenState } from './screenState';

export const FAILURE_STATES: ScreenState[] = [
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
