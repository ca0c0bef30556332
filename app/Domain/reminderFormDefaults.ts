import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  truncateInstantToMinute,
} from './duration';
import { type Reminder, type ReminderContent, reminderContentSchema } from './reminder';
import { DEFAULT_MINUTES_BEFORE, type ReminderFormValues } from './reminderForm';
import { getOffsetPeriod } from './timeZone';
import { formatIsoDate, formatIsoTime, getWallTime, resolveWallTime } from './wallTime';

type ReminderZone = Pick<ReminderContent, 'cityId' | 'timeZone'>;

/** The minimum interval between `now` and the suggested time. */
const MIN_SUGGESTED_LEAD_MINUTES = 10;

/** Returns the values of a one-time reminder at the next full hour in `zone`. */
export function buildNewFormValues(zone: ReminderZone, now: number): ReminderFormValues {
  const { minuteOfDay } = getWallTime(now, zone.timeZone);
  const hour = Math.ceil((minuteOfDay + MIN_SUGGESTED_LEAD_MINUTES) / MINUTES_PER_HOUR);
  const time = formatIsoTime((hour * MINUTES_PER_HOUR) % MINUTES_PER_DAY);
  return {
    title: '',
    notes: '',
    cityId: zone.cityId,
    timeZone: zone.timeZone,
    mode: 'exact',
    time,
    moment: 'morning',
    eventTime: time,
    minutesBefore: String(DEFAULT_MINUTES_BEFORE),
    repeat: 'once',
    customDays: [],
    onceDate: null,
    sound: 'default',
    timeSensitive: false,
  };
}

/**
 * Returns the values of a one-time reminder that fires in the minute of `instant`. An exact time
 * resolves to the earlier instant in an overlap, so the later one is expressed as the minutes
 * before the end of the overlap.
 */
export function buildDraftFormValues(zone: ReminderZone, instant: number): ReminderFormValues {
  const { timeZone } = zone;
  const fireInstant = truncateInstantToMinute(instant);
  const wallTime = getWallTime(fireInstant, timeZone);
  const time = formatIsoTime(wallTime.minuteOfDay);
  const values = {
    ...buildNewFormValues(zone, fireInstant),
    time,
    eventTime: time,
    onceDate: formatIsoDate(wallTime.epochDay),
  };

  const overlapMs = fireInstant - resolveWallTime(wallTime, timeZone);
  if (overlapMs === 0) return values;

  const overlapEnd = getOffsetPeriod(timeZone, fireInstant).start + overlapMs;
  const eventWallTime = getWallTime(overlapEnd, timeZone);
  return {
    ...values,
    mode: 'beforeEvent',
    eventTime: formatIsoTime(eventWallTime.minuteOfDay),
    onceDate: formatIsoDate(eventWallTime.epochDay),
    minutesBefore: String((overlapEnd - fireInstant) / MS_PER_MINUTE),
  };
}

/** Returns the values of `reminder`, without the outdated date that a repeating one can hold. */
export function buildEditFormValues(reminder: Reminder): ReminderFormValues {
  return {
    ...reminderContentSchema.parse(reminder),
    minutesBefore: String(reminder.minutesBefore),
    onceDate: reminder.repeat === 'once' ? reminder.onceDate : null,
  };
}
