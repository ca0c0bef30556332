import { MS_PER_MINUTE } from './duration';
import { MOMENT_TIMES, type Reminder, type ReminderTiming } from './reminder';
import {
  getIsoWeekday,
  getWallTime,
  parseIsoDate,
  parseIsoTime,
  resolveWallTime,
  type WallTime,
} from './wallTime';

export type ReminderStatus = Reminder['state'] | 'expired';

const PRESET_REPEAT_DAYS = {
  once: [],
  daily: [1, 2, 3, 4, 5, 6, 7],
  weekdays: [1, 2, 3, 4, 5],
  weekends: [6, 7],
} as const;

/**
 * Returns at most `count` fire instants strictly after `now`, ascending. It evaluates the timing
 * only; `buildSchedulePlan` excludes paused and deleted reminders.
 */
export function getNextOccurrences(reminder: ReminderTiming, now: number, count: number): number[] {
  if (reminder.repeat === 'once') {
    const fireInstant = getOnceFireInstant(reminder);
    return fireInstant !== null && fireInstant > now && count > 0 ? [fireInstant] : [];
  }

  const repeatDays = getRepeatDays(reminder);
  if (repeatDays.length === 0) return [];

  const { timeZone } = reminder;
  const minuteOfDay = getEventMinuteOfDay(reminder);
  const leadTimeMs = getLeadMinutes(reminder) * MS_PER_MINUTE;
  const occurrences: number[] = [];
  let previousInstant = now;
  // No event on an earlier day in `timeZone` can resolve to an instant after `now`.
  let { epochDay } = getWallTime(now, timeZone);
  for (; occurrences.length < count; epochDay += 1) {
    if (!repeatDays.includes(getIsoWeekday(epochDay))) continue;
    const fireInstant = resolveWallTime({ epochDay, minuteOfDay }, timeZone) - leadTimeMs;
    if (fireInstant > previousInstant) {
      occurrences.push(fireInstant);
      previousInstant = fireInstant;
    }
  }
  return occurrences;
}

/** Returns the fire instant on `onceDate`, past or future, or null if `onceDate` is null. */
export function getOnceFireInstant(reminder: ReminderTiming): number | null {
  if (reminder.onceDate === null) return null;
  const eventWallTime = {
    epochDay: parseIsoDate(reminder.onceDate),
    minuteOfDay: getEventMinuteOfDay(reminder),
  };
  const eventInstant = resolveWallTime(eventWallTime, reminder.timeZone);
  return eventInstant - getLeadMinutes(reminder) * MS_PER_MINUTE;
}

/** Returns 'expired' for a reminder without a future occurrence, otherwise its stored state. */
export function getReminderStatus(reminder: Reminder, now: number): ReminderStatus {
  return getNextOccurrences(reminder, now, 1).length === 0 ? 'expired' : reminder.state;
}

/** Returns the ISO weekdays of the event in the reminder's zone; empty for a one-time reminder. */
export function getRepeatDays({ repeat, customDays }: ReminderTiming): readonly number[] {
  return repeat === 'custom' ? customDays : PRESET_REPEAT_DAYS[repeat];
}

/** Returns the wall-clock time of the event, which in 'exact' and 'moment' mode is the fire time. */
export function getEventMinuteOfDay(reminder: ReminderTiming): number {
  switch (reminder.mode) {
    case 'exact':
      return parseIsoTime(reminder.time);
    case 'moment':
      return parseIsoTime(MOMENT_TIMES[reminder.moment]);
    case 'beforeEvent':
      return parseIsoTime(reminder.eventTime);
  }
}

/** Returns the wall time, in the reminder's zone, of the event that fires at `fireInstant`. */
export function getEventWallTime(reminder: ReminderTiming, fireInstant: number): WallTime {
  return getWallTime(fireInstant + getLeadMinutes(reminder) * MS_PER_MINUTE, reminder.timeZone);
}

/** Returns the elapsed minutes from the fire instant to the event. */
export function getLeadMinutes(reminder: ReminderTiming): number {
  return reminder.mode === 'beforeEvent' ? reminder.minutesBefore : 0;
}
