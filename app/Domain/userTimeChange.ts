import { MINUTES_PER_DAY, MS_PER_DAY } from './duration';
import { getEventMinuteOfDay, getLeadMinutes, getNextOccurrences } from './occurrences';
import type { ReminderTiming } from './reminder';
import { getWallTime, type WallTime } from './wallTime';

const NOTICE_DAY_COUNT = 14;
/** Long enough to contain the previous occurrence of a weekly reminder. */
const LOOKBACK_DAY_COUNT = 8;

/**
 * Returns the user's wall time of the first occurrence within 14 days after `now` whose time of
 * day in `userTimeZone` differs from that of the occurrence before it, or null if there is none.
 */
export function findUserTimeChange(
  timing: ReminderTiming,
  now: number,
  userTimeZone: string,
): WallTime | null {
  if (timing.repeat === 'once') return null;

  const occurrences = getNextOccurrences(
    timing,
    now - LOOKBACK_DAY_COUNT * MS_PER_DAY,
    LOOKBACK_DAY_COUNT + NOTICE_DAY_COUNT + 1,
  );
  let previousMinuteOfDay: number | undefined;
  for (const instant of occurrences) {
    if (instant > now + NOTICE_DAY_COUNT * MS_PER_DAY) break;
    if (!isAtRegularTime(timing, instant)) continue;

    const wallTime = getWallTime(instant, userTimeZone);
    previousMinuteOfDay ??= wallTime.minuteOfDay;
    if (instant > now && wallTime.minuteOfDay !== previousMinuteOfDay) return wallTime;
    previousMinuteOfDay = wallTime.minuteOfDay;
  }
  return null;
}

/** False for the single occurrence that a transition in the reminder's own zone displaces. */
function isAtRegularTime(timing: ReminderTiming, instant: number): boolean {
  const regularMinuteOfDay =
    (getEventMinuteOfDay(timing) - getLeadMinutes(timing) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return getWallTime(instant, timing.timeZone).minuteOfDay === regularMinuteOfDay;
}
