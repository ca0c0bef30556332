import type { CalendarWriter } from './CalendarWriter';
import type { DateTimePickerComponent } from './DateTimePicker';
import type { DeviceEnvironment } from './DeviceEnvironment';
import type { FileSharer } from './FileSharer';
import type { Geolocator } from './Geolocator';
import type { HapticFeedback } from './HapticFeedback';
import type { IdGenerator } from './IdGenerator';
import type { KeyValueStorage } from './KeyValueStorage';
import type { PushGateway } from './PushGateway';
import type { QuickActionMenu } from './QuickActionMenu';
import type { Scheduler } from './Scheduler';
import type { SoundPlayer } from './SoundPlayer';
import type { OpenDatabase } from './SqlDatabase';
import type { SyncStore } from './SyncStore';
import type { WidgetPublisher } from './WidgetPublisher';

/** The interfaces to all native capabilities. A null member is a capability that the platform lacks. */
export interface Services {
  openUserDatabase: OpenDatabase;
  openCityDatabase: OpenDatabase;
  keyValueStorage: KeyValueStorage;
  deviceEnvironment: DeviceEnvironment;
  geolocator: Geolocator;
  scheduler: Scheduler;
  syncStore: SyncStore | null;
  pushGateway: PushGateway | null;
  calendarWriter: CalendarWriter;
  fileSharer: FileSharer;
  soundPlayer: SoundPlayer;
  hapticFeedback: HapticFeedback;
  idGenerator: IdGenerator;
  quickActionMenu: QuickActionMenu;
  widgetPublisher: WidgetPublisher | null;
  DateTimePicker: DateTimePickerComponent;
}
