import type { Event } from '@notifee/react-native';
import type { KeyValueStorage } from '@Services/KeyValueStorage';
import type { ReminderNotification } from '@Services/Scheduler';

import { MemoryKeyValueStorage } from '../../dev/MemoryKeyValueStorage';

const FOREGROUND_EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

export const PLATFORMS = ['ios', 'android'] as const;

export function buildNotification(
  overrides: Partial<ReminderNotification> = {},
): ReminderNotification {
  return {
    id: 'notification-1',
    reminderId: 'reminder-1',
    fireInstant: Date.parse('2100-01-01T00:00Z'),
    title: 'Standup',
    body: '09:00 in Tokyo',
    sound: 'default',
    timeSensitive: false,
    channelName: 'Reminders (System default)',
    ...overrides,
  };
}

export function createNotifeeModule(apiLevel: number) {
  return {
    ANDROID_API_LEVEL: apiLevel,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest
      .fn()
      .mockResolvedValue({ authorizationStatus: 1, android: { alarm: 1 } }),
    requestPermission: jest.fn(),
    openAlarmPermissionSettings: jest.fn().mockResolvedValue(null),
    createChannels: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    getTriggerNotifications: jest.fn(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(null),
    cancelTriggerNotificationsWithIds: jest.fn().mockResolvedValue(null),
  };
}

/**
 * Loads the adapter and notifee's real JavaScript, including its validators, on a mocked native
 * module. notifee reads the platform at import, so each call resets the module registry.
 */
export function loadNotifee(
  platform: (typeof PLATFORMS)[number],
  { apiLevel = 35, storage = new MemoryKeyValueStorage() as KeyValueStorage } = {},
) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual<typeof import('react-native')>('react-native');
  Object.defineProperties(Platform, { OS: { value: platform }, Version: { value: apiLevel } });
  const nativeModule = createNotifeeModule(apiLevel);
  NativeModules.NotifeeApiModule = nativeModule;
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const { createScheduler } =
    jest.requireActual<typeof import('@Adapters/scheduler')>('@Adapters/scheduler');

  function emitForegroundEvent(event: Event) {
    DeviceEventEmitter.emit(FOREGROUND_EVENT_NAME, event);
  }

  /** On Android the result settles with the headless task. */
  async function emitBackgroundEvent(event: Event) {
    if (platform === 'ios') return DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
    const [, getTask] = registerHeadlessTask.mock.calls.find(
      ([taskName]) => taskName === FOREGROUND_EVENT_NAME,
    )!;
    await getTask()(event);
  }

  return {
    scheduler: createScheduler(storage),
    storage,
    nativeModule,
    emitForegroundEvent,
    emitBackgroundEvent,
  };
}
