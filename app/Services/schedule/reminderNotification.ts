import { type City, resolveLocation } from '@Domain/city';
import { getEventWallTime } from '@Domain/occurrences';
import type { PlannedOccurrence } from '@Domain/schedulePlan';
import { resolveSoundId } from '@Domain/sound';
import type { Formatter } from '@Locales/formatter';

import type { ReminderNotification } from '../Scheduler';

/** Returns the notification of `occurrence`. Its id depends only on the reminder and the instant. */
export function buildReminderNotification(
  occurrence: PlannedOccurrence,
  citiesById: ReadonlyMap<number, City>,
  formatter: Formatter,
): ReminderNotification {
  const { reminder, fireInstant, needsRefill } = occurrence;
  const { t } = formatter;
  const sound = resolveSoundId(reminder.sound);
  // The refill hint precedes the notes, because a collapsed notification truncates its body.
  const bodyLines = [
    formatEventTime(occurrence, citiesById, formatter),
    needsRefill ? t('notifications.refillHint') : '',
    reminder.notes.trim(),
  ];
  return {
    id: `${reminder.id}@${fireInstant}`,
    reminderId: reminder.id,
    fireInstant,
    title: reminder.title,
    body: bodyLines.filter((line) => line !== '').join('\n'),
    sound,
    timeSensitive: reminder.timeSensitive,
    channelName: t(
      reminder.timeSensitive ? 'notifications.timeSensitiveChannel' : 'notifications.channel',
      { sound: t(`sounds.names.${sound}`) },
    ),
  };
}

function formatEventTime(
  { reminder, fireInstant }: PlannedOccurrence,
  citiesById: ReadonlyMap<number, City>,
  { t, language, formatTime }: Formatter,
): string {
  return t(reminder.mode === 'beforeEvent' ? 'notifications.eventTime' : 'notifications.time', {
    time: formatTime(getEventWallTime(reminder, fireInstant).minuteOfDay),
    city: resolveLocation(reminder, citiesById).names[language],
  });
}
