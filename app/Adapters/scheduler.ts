import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import type { KeyValueStorage } from '@Services/KeyValueStorage';
import type { PermissionStatus } from '@Services/PermissionStatus';
import type { NotificationAccess, ReminderNotification, Scheduler } from '@Services/Scheduler';
import { readStoredValue, writeStoredValue } from '@Services/storedValue';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import { createNotificationEvents, type NotificationEvents } from './notificationEvents';
import { buildChannel, buildPayload, buildTrigger, parsePayload } from './notificationPayload';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';
/** Android 13 introduced the notification permission prompt. */
const FIRST_API_LEVEL_WITH_PROMPT = 33;

type NotifeeScheduler = Scheduler & NotificationEvents;

export function createScheduler(storage: KeyValueStorage): NotifeeScheduler {
  /** Android reports DENIED before its first prompt too. */
  function isBeforeAndroidPrompt(): boolean {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT &&
      !readStoredValue(storage, HAS_PROMPTED_KEY, z.boolean(), false)
    );
  }

  function resolvePermission(status: AuthorizationStatus): PermissionStatus {
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'unknown';
    if (status !== AuthorizationStatus.DENIED) return 'granted';
    return isBeforeAndroidPrompt() ? 'unknown' : 'denied';
  }

  function resolveAccess({
    authorizationStatus,
    android,
  }: NotificationSettings): NotificationAccess {
    return {
      permission: resolvePermission(authorizationStatus),
      hasExactAlarmAccess: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  }

  async function getAccess(): Promise<NotificationAccess> {
    return resolveAccess(await notifee.getNotificationSettings());
  }

  return {
    ...createNotificationEvents(storage),
    getAccess,

    async requestPermission() {
      const settings = await notifee.requestPermission({ alert: true, sound: true, badge: false });
      writeStoredValue(storage, HAS_PROMPTED_KEY, true);
      return resolveAccess(settings);
    },

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async scheduleOccurrences(notifications) {
      const [{ hasExactAlarmAccess }] = await Promise.all([
        getAccess(),
        createChannels(notifications),
      ]);
      const results = await Promise.allSettled(
        // The callback is async because notifee's validators throw synchronously.
        notifications.map(async (notification) =>
          notifee.createTriggerNotification(
            buildPayload(notification),
            buildTrigger(notification.fireInstant, hasExactAlarmAccess),
          ),
        ),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },

    cancelNotifications: (ids) => notifee.cancelTriggerNotifications(ids),

    async getPendingNotifications() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification }) => parsePayload(notification) ?? []);
    },
  };
}

/** Creating an existing channel updates its name. On iOS, notifee does nothing. */
async function createChannels(notifications: ReminderNotification[]): Promise<void> {
  const channelsById = new Map(
    notifications.map(buildChannel).map((channel) => [channel.id, channel]),
  );
  await notifee.createChannels([...channelsById.values()]);
}
