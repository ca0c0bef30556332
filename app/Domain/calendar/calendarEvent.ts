import {
  getEventMinuteOfDay,
  getEventWallTime,
  getLeadMinutes,
  getNextOccurrences,
  getOnceFireInstant,
  getRepeatDays,
} from '../occurrences';
import type { ReminderContent } from '../reminder';
import { buildFixedOffsetZone, parseFixedOffset } from '../timeZone';
import { getIsoWeekday, getWallTime, resolveWallTime, type WallTime } from '../wallTime';

export const EVENT_DURATION_MINUTES = 30;

export interface CalendarEvent {
  title: string;
  notes: string;
  timeZone: string;
  /** The first occurrence. For a repeating event it can lie in a daylight-saving gap. */
  start: WallTime;
  /** ISO weekdays in `timeZone`, ascending; empty for a one-time event. */
  repeatDays: readonly number[];
  /** The alarm precedes the start of the event by this many elapsed minutes. */
  alarmLeadMinutes: number;
}

/** Returns the event of `reminder`, whatever its state. A series starts at its next occurrence. */
export function buildCalendarEvent(reminder: ReminderContent, now: number): CalendarEvent {
  const fixedOffset = parseFixedOffset(reminder.timeZone);
  return {
    title: reminder.title,
    notes: reminder.notes,
    // "GMT+03:00" is the one spelling of a fixed offset that both iOS and Android accept.
    timeZone: fixedOffset === null ? reminder.timeZone : buildFixedOffsetZone(fixedOffset),
    start: getEventStart(reminder, now),
    repeatDays: [...new Set(getRepeatDays(reminder))].sort((first, second) => first - second),
    alarmLeadMinutes: getLeadMinutes(reminder),
  };
}

export function isDailyEvent(event: CalendarEvent): boolean {
  return event.repeatDays.length === 7;
}

/** Returns one weekly series for each repeat day. One-time and daily events need no split. */
export function splitEventByWeekday(event: CalendarEvent): CalendarEvent[] {
  if (event.repeatDays.length === 0 || isDailyEvent(event)) return [event];
  return event.repeatDays.map((weekday) =>
    advanceSeriesStart({ ...event, repeatDays: [weekday] }, event.start.epochDay),
  );
}

/**
 * Turns a first occurrence in a daylight-saving gap into a one-time event. A device calendar takes
 * the time of a series from its start instant, so 02:30 would otherwise repeat at 03:00.
 */
export function detachGapOccurrence(event: CalendarEvent): CalendarEvent[] {
  const resolvedStart = getWallTime(resolveWallTime(event.start, event.timeZone), event.timeZone);
  if (resolvedStart.minuteOfDay === event.start.minuteOfDay) return [event];
  return [
    { ...event, start: resolvedStart, repeatDays: [] },
    advanceSeriesStart(event, event.start.epochDay + 1),
  ];
}

/** Returns `series` starting on its first repeat day on or after `minEpochDay`. */
function advanceSeriesStart(series: CalendarEvent, minEpochDay: number): CalendarEvent {
  let epochDay = minEpochDay;
  while (!series.repeatDays.includes(getIsoWeekday(epochDay))) epochDay += 1;
  return { ...series, start: { ...series.start, epochDay } };
}

function getEventStart(reminder: ReminderContent, now: number): WallTime {
  const isOneTime = reminder.repeat === 'once';
  const fireInstant = isOneTime
    ? getOnceFireInstant(reminder)
    : (getNextOccurrences(reminder, now, 1)[0] ?? null);
  if (fireInstant === null) {
    throw new RangeError(`repeat "${reminder.repeat}" requires onceDate or customDays to be set`);
  }

  const resolvedStart = getEventWallTime(reminder, fireInstant);
  if (isOneTime) return resolvedStart;

  // A series keeps the requested time. A gap that ends at midnight resolves to the following day.
  const minuteOfDay = getEventMinuteOfDay(reminder);
  const isOnFollowingDay = resolvedStart.minuteOfDay < minuteOfDay;
  return { epochDay: resolvedStart.epochDay - (isOnFollowingDay ? 1 : 0), minuteOfDay };
}
