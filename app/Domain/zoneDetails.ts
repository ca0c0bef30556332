import { MS_PER_DAY, MS_PER_MINUTE } from './duration';
import { getOffsetPeriod, getOffsetTransitions } from './timeZone';
import { getUtcWallTime } from './wallTime';

export interface ZoneTransition {
  /** The local date that contains the skipped or repeated wall times. */
  epochDay: number;
  /** Positive if clocks go forward. */
  shiftMinutes: number;
  /** True if the date is ambiguous without its year. */
  isDistant: boolean;
}

const SEARCH_RANGE_MS = 10 * 365 * MS_PER_DAY;
const MAX_DISTANCE_WITHOUT_YEAR_MS = 300 * MS_PER_DAY;

/** Returns the abbreviation of `timeZone` at `instant`, or null if it would only repeat the offset. */
export function getZoneAbbreviation(timeZone: string, instant: number): string | null {
  const { abbreviation } = getOffsetPeriod(timeZone, instant);
  return abbreviation === 'UTC' ? null : abbreviation;
}

/** Returns the first offset change after the displayed `instant`, or null if none is scheduled. */
export function getNextZoneTransition(
  timeZone: string,
  instant: number,
  now: number,
): ZoneTransition | null {
  const [transition] = getOffsetTransitions(timeZone, instant, instant + SEARCH_RANGE_MS);
  if (!transition) return null;

  const { offsetMinutes, previousOffsetMinutes } = transition;
  // The skipped or repeated interval starts at the wall time given by the lower offset.
  const lowerOffsetMs = Math.min(offsetMinutes, previousOffsetMinutes) * MS_PER_MINUTE;
  return {
    epochDay: getUtcWallTime(transition.instant + lowerOffsetMs).epochDay,
    shiftMinutes: offsetMinutes - previousOffsetMinutes,
    isDistant: transition.instant < now || transition.instant - now > MAX_DISTANCE_WITHOUT_YEAR_MS,
  };
}
