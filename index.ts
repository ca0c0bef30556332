import { registerBackgroundHandlers } from '@Adapters/backgroundHandlers';
import { createCalendarWriter } from '@Adapters/calendarWriter';
import { DateTimePicker } from '@Adapters/dateTimePicker';
import { createDeviceEnvironment } from '@Adapters/deviceEnvironment';
import { createFileSharer } from '@Adapters/fileSharer';
import { createGeolocator } from '@Adapters/geolocator';
import { createHapticFeedback } from '@Adapters/hapticFeedback';
import { createIdGenerator } from '@Adapters/idGenerator';
import { createKeyValueStorage } from '@Adapters/keyValueStorage';
import { createQuickActionMenu } from '@Adapters/quickActionMenu';
import { createScheduler } from '@Adapters/scheduler';
import { createSoundPlayer } from '@Adapters/soundPlayer';
import { openCityDatabase, openUserDatabase } from '@Adapters/sqlDatabase';
import { createSyncStore } from '@Adapters/syncStore';
import { createWidgetPublisher } from '@Adapters/widgetPublisher';
import { getRuntime } from '@Services/runtime';
import type { Services } from '@Services/Services';
import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';

const keyValueStorage = createKeyValueStorage();
const scheduler = createScheduler(keyValueStorage);

const services: Services = {
  openUserDatabase,
  openCityDatabase,
  keyValueStorage,
  scheduler,
  deviceEnvironment: createDeviceEnvironment(),
  geolocator: createGeolocator(),
  syncStore: createSyncStore(),
  pushGateway: null,
  calendarWriter: createCalendarWriter(),
  fileSharer: createFileSharer(),
  soundPlayer: createSoundPlayer(),
  hapticFeedback: createHapticFeedback(),
  idGenerator: createIdGenerator(),
  quickActionMenu: createQuickActionMenu(),
  widgetPublisher: createWidgetPublisher(),
  DateTimePicker,
};

// A headless start evaluates this module without rendering PhoneRoot.
registerBackgroundHandlers(scheduler, () =>
  getRuntime(services).scheduleCoordinator.rebuildSchedule(),
);

function PhoneRoot(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

registerRootComponent(PhoneRoot);
