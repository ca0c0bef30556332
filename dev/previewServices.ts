import { createHapticFeedback } from '@Adapters/hapticFeedback';
import { createIdGenerator } from '@Adapters/idGenerator';
import type { Services } from '@Services/Services';

import { FakeScheduler } from '../test/FakeScheduler';
import { BrowserFileSharer } from './BrowserFileSharer';
import { createBrowserSoundPlayer } from './browserSoundPlayer';
import { createBrowserDatabases, createBrowserStorage } from './browserStorage';
import { FakeCalendarWriter } from './FakeCalendarWriter';
import { FakeDeviceEnvironment } from './FakeDeviceEnvironment';
import { FakeGeolocator } from './FakeGeolocator';
import { FakePushGateway } from './FakePushGateway';
import { FakeQuickActionMenu } from './FakeQuickActionMenu';
import { FakeSyncStore } from './FakeSyncStore';
import { FakeWidgetPublisher } from './FakeWidgetPublisher';
import { PreviewDateTimePicker } from './Picker/PreviewDateTimePicker';
import { getInitialDeviceSettings, type PreviewOptions } from './previewOptions';

export interface PreviewServices extends Services {
  deviceEnvironment: FakeDeviceEnvironment;
  geolocator: FakeGeolocator;
  scheduler: FakeScheduler;
  syncStore: FakeSyncStore;
  pushGateway: FakePushGateway;
  calendarWriter: FakeCalendarWriter;
  quickActionMenu: FakeQuickActionMenu;
  widgetPublisher: FakeWidgetPublisher;
}

export function createPreviewServices(options: PreviewOptions): PreviewServices {
  const keyValueStorage = createBrowserStorage(options.scenario ?? 'default');

  const deviceEnvironment = new FakeDeviceEnvironment(getInitialDeviceSettings(options));
  if (options.now) deviceEnvironment.setNow(options.now.getTime());
  document.addEventListener('visibilitychange', () =>
    deviceEnvironment.updateSettings({ isForeground: !document.hidden }),
  );

  const syncStore = new FakeSyncStore();
  syncStore.setMode(options.sync);

  return {
    ...createBrowserDatabases(keyValueStorage),
    keyValueStorage,
    deviceEnvironment,
    geolocator: new FakeGeolocator(options.location, null),
    scheduler: new FakeScheduler(options.notifications),
    syncStore,
    pushGateway: new FakePushGateway(),
    calendarWriter: new FakeCalendarWriter(options.calendar),
    fileSharer: new BrowserFileSharer(),
    soundPlayer: createBrowserSoundPlayer(),
    hapticFeedback: createHapticFeedback(),
    idGenerator: createIdGenerator(),
    quickActionMenu: new FakeQuickActionMenu(),
    widgetPublisher: new FakeWidgetPublisher(),
    DateTimePicker: PreviewDateTimePicker,
  };
}
