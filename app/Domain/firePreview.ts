import { MS_PER_MINUTE } from './duration';
import { getEventMinuteOfDay, getEventWallTime, getNextOccurrences } from './occurrences';
import type { ReminderTiming } from './reminder';
import { getWallTime, type WallTime } from './wallTime';

export interface FirePreview {
  zoneTime: WallTime;
  userTime: WallTime;
  remainingMinutes: number;
  /** The selected time if a daylight-saving gap contains it on that day, otherwise null. */
  skippedMinuteOfDay: number | null;
}

/** Describes the first occurrence of `timing` after `now`, or returns null if it has none. */
export function getFirePreview(
  timing: ReminderTiming,
  now: number,
  userTimeZone: string,
): FirePreview | null {
  const [fireInstant] = getNextOccurrences(timing, now, 1);
  if (fireInstant === undefined) return null;

  const selectedMinuteOfDay = getEventMinuteOfDay(timing);
  const isSkipped = getEventWallTime(timing, fireInstant).minuteOfDay !== selectedMinuteOfDay;
  return {
    zoneTime: getWallTime(fireInstant, timing.timeZone),
    userTime: getWallTime(fireInstant, userTimeZone),
    remainingMinutes: Math.ceil((fireInstant - now) / MS_PER_MINUTE),
    skippedMinuteOfDay: isSkipped ? selectedMinuteOfDay : null,
  };
}
