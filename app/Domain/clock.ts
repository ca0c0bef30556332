import { type DayPhase, getDayPhase } from './dayPhase';
import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE } from './duration';
import { getUtcOffsetMinutes } from './timeZone';
import { getUtcWallTime, type WallTime } from './wallTime';

export interface CityClockInput {
  instant: number;
  timeZone: string;
  userTimeZone: string;
}

export interface CityClock extends WallTime {
  hour: number;
  minute: number;
  phase: DayPhase;
  /** The UTC offset of `timeZone` minus that of `userTimeZone`, both at `instant`. */
  offsetDifferenceMinutes: number;
  /** The calendar date in `timeZone` minus that in `userTimeZone`: -2 to 2. */
  dayDifference: number;
}

export function getCityClock({ instant, timeZone, userTimeZone }: CityClockInput): CityClock {
  const offsetMinutes = getUtcOffsetMinutes(timeZone, instant);
  const userOffsetMinutes = getUtcOffsetMinutes(userTimeZone, instant);
  const { epochDay, minuteOfDay } = getUtcWallTime(instant + offsetMinutes * MS_PER_MINUTE);
  const userEpochDay = Math.floor((instant + userOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY);

  return {
    epochDay,
    minuteOfDay,
    hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minute: minuteOfDay % MINUTES_PER_HOUR,
    phase: getDayPhase(minuteOfDay),
    offsetDifferenceMinutes: offsetMinutes - userOffsetMinutes,
    dayDifference: epochDay - userEpochDay,
  };
}
