import moment from 'moment-timezone';

import { MINUTES_PER_HOUR } from './duration';

/** An interval in which the UTC offset of a zone is constant. `end` is exclusive. */
interface OffsetPeriod {
  start: number;
  end: number;
  /** Positive east of Greenwich. */
  offsetMinutes: number;
  /** Null where the zone data has only a numeric designation such as "+03". */
  abbreviation: string | null;
}

export interface OffsetTransition {
  instant: number;
  previousOffsetMinutes: number;
  offsetMinutes: number;
}

export const ZONE_DATA_VERSION: string = moment.tz.dataVersion;

const FIXED_OFFSET_PATTERN = /^(?:GMT|UTC)?([+-])(0?\d|1[0-8])(?::?([0-5]\d))?$/;

/** Consecutive lookups in one zone nearly always fall in the same period. */
const lastPeriodByZone = new Map<string, OffsetPeriod>();

export function isKnownTimeZone(timeZone: string): boolean {
  return parseFixedOffset(timeZone) !== null || moment.tz.zone(timeZone) !== null;
}

/** Returns the period that contains `instant`. Throws a RangeError for an unknown `timeZone`. */
export function getOffsetPeriod(timeZone: string, instant: number): OffsetPeriod {
  const lastPeriod = lastPeriodByZone.get(timeZone);
  if (lastPeriod && lastPeriod.start <= instant && instant < lastPeriod.end) return lastPeriod;

  const period = findOffsetPeriod(timeZone, instant);
  lastPeriodByZone.set(timeZone, period);
  return period;
}

/** Returns the UTC offset of `timeZone` at `instant`, positive east of Greenwich. */
export function getUtcOffsetMinutes(timeZone: string, instant: number): number {
  return getOffsetPeriod(timeZone, instant).offsetMinutes;
}

/** Returns the offset changes after `start` and up to `end`, ascending. */
export function getOffsetTransitions(
  timeZone: string,
  start: number,
  end: number,
): OffsetTransition[] {
  const transitions: OffsetTransition[] = [];
  let period = getOffsetPeriod(timeZone, start);
  while (period.end <= end && Number.isFinite(period.end)) {
    const nextPeriod = getOffsetPeriod(timeZone, period.end);
    if (nextPeriod.offsetMinutes !== period.offsetMinutes) {
      transitions.push({
        instant: nextPeriod.start,
        previousOffsetMinutes: period.offsetMinutes,
        offsetMinutes: nextPeriod.offsetMinutes,
      });
    }
    period = nextPeriod;
  }
  return transitions;
}

/** Returns the fixed-offset zone id for `offsetMinutes`, for example "GMT+05:30". */
export function buildFixedOffsetZone(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `GMT${sign}${moment.utc(0).add(Math.abs(offsetMinutes), 'minutes').format('HH:mm')}`;
}

/** Returns the offset in minutes of an id such as "GMT+03:00", or null for any other id. */
export function parseFixedOffset(timeZone: string): number | null {
  const match = FIXED_OFFSET_PATTERN.exec(timeZone);
  if (!match) return null;
  const magnitude = Number(match[2]) * MINUTES_PER_HOUR + Number(match[3] ?? 0);
  return match[1] === '-' ? negateOffset(magnitude) : magnitude;
}

function findOffsetPeriod(timeZone: string, instant: number): OffsetPeriod {
  const fixedOffset = parseFixedOffset(timeZone);
  if (fixedOffset !== null) {
    return { start: -Infinity, end: Infinity, offsetMinutes: fixedOffset, abbreviation: null };
  }

  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(`timeZone must be an IANA id or a fixed offset, received "${timeZone}"`);
  }
  const index = findPeriodIndex(zone.untils, instant);
  const abbreviation = zone.abbrs[index]!;
  return {
    start: zone.untils[index - 1] ?? -Infinity,
    end: zone.untils[index]!,
    // moment-timezone stores offsets as positive west of Greenwich.
    offsetMinutes: negateOffset(zone.offsets[index]!),
    abbreviation: /^[A-Z]/.test(abbreviation) ? abbreviation : null,
  };
}

/** Binary search for the first entry of `periodEnds` that is greater than `instant`. */
function findPeriodIndex(periodEnds: number[], instant: number): number {
  let lowIndex = 0;
  let highIndex = periodEnds.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (periodEnds[middleIndex]! > instant) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Subtracts from zero, because unary minus turns an offset of 0 into -0. */
function negateOffset(offsetMinutes: number): number {
  return 0 - offsetMinutes;
}
