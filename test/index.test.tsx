import './support/mockNativeModules';

import { CITY_DATABASE_VERSION } from '@Constants/cityDatabase';
import type { SqlValue } from '@Services/SqlDatabase';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { File, Paths } from 'expo-file-system';
import * as QuickActions from 'expo-quick-actions';
import { openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';
import { NativeModules } from 'react-native';

import { buildReminder } from './support/builders';
import { openTestCityDatabase } from './support/cityDatabase';
import { createTestDevice, loadTestStores } from './support/createTestDevice';
import { finishTransitions } from './support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: jest.requireActual('react-native-safe-area-context/jest/mock').default
    .initialWindowMetrics,
}));

const notifeeModule = NativeModules.NotifeeApiModule;
const REMINDER = buildReminder();

/** Simulates a phone on which the app has run before and saved REMINDER. */
async function installDatabases() {
  const device = await createTestDevice();
  const { actions } = await loadTestStores(device);
  await actions.saveReminder(REMINDER.id, REMINDER, 'active');
  const cityDatabase = await openTestCityDatabase();
  const cityFile = new File(Paths.cache, 'city-database', `cities-${CITY_DATABASE_VERSION}.db`);
  cityFile.create({ intermediates: true });

  jest.mocked(openDatabaseAsync).mockImplementation(async (databaseName) => {
    const database = databaseName === cityFile.name ? cityDatabase : device.userDatabase;
    const runStatement = (sql: string, parameters: SqlValue[]) =>
      database.queryRows(sql, parameters);
    return {
      getAllAsync: runStatement,
      runAsync: runStatement,
      withTransactionAsync: (runTask: () => Promise<void>) => runTask(),
    } as never;
  });
}

beforeAll(async () => {
  await installDatabases();
  jest.requireActual('../index');
});

it('schedules the stored reminders in a background task without rendering', async () => {
  const [, runTask] = jest.mocked(defineTask).mock.lastCall!;

  await runTask({} as never);

  expect(notifeeModule.createTriggerNotification.mock.lastCall[0]).toMatchObject({
    title: REMINDER.title,
  });
});

it('opens the reminder of the notification that launched the app', async () => {
  const data = { reminderId: REMINDER.id, fireInstant: '1800057600000' };
  notifeeModule.getInitialNotification.mockResolvedValue({ notification: { id: 'pressed', data } });
  const [PhoneRoot] = jest.mocked(registerRootComponent).mock.lastCall!;

  render(<PhoneRoot />);
  await finishTransitions();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(REMINDER.title);
});

it('opens the search if a quick action launched the app', async () => {
  const [PhoneRoot] = jest.mocked(registerRootComponent).mock.lastCall!;
  jest.mocked(QuickActions.addListener).mock.lastCall![0]({ id: 'add-city', title: '' });

  render(<PhoneRoot />);
  await finishTransitions();

  expect(screen.getByTestId('city-search-input')).toBeOnTheScreen();
});
