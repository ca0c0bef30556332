import { THEME_COLORS } from '@Constants/theme';
import { MS_PER_SECOND } from '@Domain/duration';
import {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type Notification,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import type { PendingNotification, ReminderNotification } from '@Services/Scheduler';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

/** notifee rejects a past timestamp, and on iOS it truncates the timestamp to whole seconds. */
const MIN_TRIGGER_DELAY_MS = 2 * MS_PER_SECOND;

const payloadSchema = z.object({
  id: z.string(),
  data: z.object({ reminderId: z.string(), fireInstant: z.coerce.number() }),
});

/** The sound and importance of an Android channel are immutable, so both are part of its id. */
export function buildChannel({
  sound,
  timeSensitive,
  channelName,
}: ReminderNotification): AndroidChannel {
  return {
    id: `reminders-${sound}-${timeSensitive ? 'high' : 'default'}`,
    name: channelName,
    sound,
    importance: timeSensitive ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
  };
}

export function buildPayload(notification: ReminderNotification): Notification {
  const { id, reminderId, fireInstant, title, body } = notification;
  return {
    id,
    data: { reminderId, fireInstant: String(fireInstant) },
    ...(Platform.OS === 'android'
      ? {
          title: escapeHtml(title),
          body: escapeHtml(body),
          android: buildAndroidOptions(notification),
        }
      : { title, body, ios: buildIosOptions(notification) }),
  };
}

/** Returns null if `payload` was not built by `buildPayload`. */
export function parsePayload(payload: Notification | undefined): PendingNotification | null {
  const result = payloadSchema.safeParse(payload);
  return result.success ? { id: result.data.id, ...result.data.data } : null;
}

export function buildTrigger(fireInstant: number, hasExactAlarmAccess: boolean): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(fireInstant, Date.now() + MIN_TRIGGER_DELAY_MS),
    // Without exact-alarm access, Android silently schedules nothing for an exact alarm type.
    alarmManager: {
      type: hasExactAlarmAccess
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}

function buildAndroidOptions(notification: ReminderNotification): Notification['android'] {
  const { id: channelId, sound, importance } = buildChannel(notification);
  return {
    channelId,
    // Android 7 has no channels and reads these two from the notification.
    sound,
    importance,
    category: AndroidCategory.REMINDER,
    smallIcon: 'notification_icon',
    color: THEME_COLORS.light.accent,
    pressAction: { id: 'default' },
    style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(notification.body) },
    timestamp: notification.fireInstant,
    showTimestamp: true,
  };
}

function buildIosOptions({
  reminderId,
  sound,
  timeSensitive,
}: ReminderNotification): Notification['ios'] {
  return {
    sound: sound === 'default' ? sound : `${sound}.wav`,
    interruptionLevel: timeSensitive ? 'timeSensitive' : 'active',
    threadId: reminderId,
    foregroundPresentationOptions: { banner: true, list: true, sound: true, badge: false },
  };
}

/** notifee parses the title and body of an Android notification as HTML. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}
