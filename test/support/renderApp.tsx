import { randomUUID } from 'node:crypto';

import { DateTimePicker } from '@Adapters/dateTimePicker';
import { getRuntime } from '@Services/runtime';
import type { Services } from '@Services/Services';
import type { UserDataActions } from '@Stores/userDataActions';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { ReactTestInstance } from 'react-test-renderer';

import { App } from '../../App';
import { FakeCalendarWriter } from '../../dev/FakeCalendarWriter';
import { FakeGeolocator } from '../../dev/FakeGeolocator';
import { FakeQuickActionMenu } from '../../dev/FakeQuickActionMenu';
import { FakeSyncStore } from '../../dev/FakeSyncStore';
import { FakeWidgetPublisher } from '../../dev/FakeWidgetPublisher';
import { FakeScheduler } from '../FakeScheduler';
import { openTestCityDatabase } from './cityDatabase';
import { createTestDevice } from './createTestDevice';

export const IS_IOS = Platform.OS === 'ios';

/** Longer than any transition, and shorter than any toast. */
const TRANSITION_TIMEOUT_MS = 500;

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Returns stand-ins for the capabilities of the current platform, and its native picker. */
async function createTestServices() {
  const { deviceEnvironment, keyValueStorage, userDatabase } = await createTestDevice();
  return {
    deviceEnvironment,
    keyValueStorage,
    openUserDatabase: async () => userDatabase,
    openCityDatabase: openTestCityDatabase,
    geolocator: new FakeGeolocator('unknown', null),
    scheduler: new FakeScheduler(),
    syncStore: IS_IOS ? new FakeSyncStore() : null,
    pushGateway: null,
    calendarWriter: new FakeCalendarWriter('granted'),
    fileSharer: { shareFile: jest.fn(), shareText: jest.fn() },
    soundPlayer: { playSound: jest.fn(), stopSound: jest.fn() },
    hapticFeedback: { playSelection: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() },
    idGenerator: { generateUuid: randomUUID },
    quickActionMenu: new FakeQuickActionMenu(),
    widgetPublisher: IS_IOS ? new FakeWidgetPublisher() : null,
    DateTimePicker,
  } satisfies Services;
}

/** Renders the app after `seedData` has written the user's records. */
export async function renderApp(seedData?: (actions: UserDataActions) => Promise<unknown>) {
  const services = await createTestServices();
  const { actions, stores } = getRuntime(services);
  await stores.userData.getState().loadRecords();
  await seedData?.(actions);
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await finishTransitions();
  return { services, stores };
}

export async function finishTransitions() {
  // The first step commits pending renders, whose effects start the transition timers.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_TIMEOUT_MS));
}

export async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: {} });
  await finishTransitions();
}

export async function pressAddButton() {
  fireEvent.press(screen.getByTestId('add-button'));
  await finishTransitions();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await finishTransitions();
}

export async function performAccessibilityAction(element: ReactTestInstance, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await finishTransitions();
}
