import { MS_PER_DAY, MS_PER_MINUTE } from '../duration';
import type { OffsetTransition } from '../timeZone';
import { getIsoWeekday, getUtcInstant, getUtcWallTime, type WallTime } from '../wallTime';

/** A transition on the first `weekday` on or after `firstMonthDay`, at a fixed wall-clock time. */
export interface YearlyRule {
  /** 1 to 12. */
  month: number;
  /** ISO weekday. */
  weekday: number;
  /** 'last' selects the last `weekday` of the month. */
  firstMonthDay: number | 'last';
  /** The wall-clock time before the transition. */
  minuteOfDay: number;
  previousOffsetMinutes: number;
  offsetMinutes: number;
}

interface YearlyTransition {
  rule: YearlyRule;
  /** The last transition of `rule` before the interval that was searched. */
  firstTransition: OffsetTransition;
}

/** 'last' comes first, since in a month of 31 days it equals day 25 and is more widely supported. */
const FIRST_MONTH_DAYS = ['last' as const, ...Array.from({ length: 24 }, (_, index) => index + 1)];

/**
 * Returns the rule that yields exactly `transitions` after `start` and up to `end`, one a year, or
 * null if there is none.
 */
export function findYearlyTransition(
  transitions: OffsetTransition[],
  start: number,
  end: number,
): YearlyTransition | null {
  const [sampleTransition] = transitions;
  if (!sampleTransition) return null;

  const { epochDay, minuteOfDay } = getOnsetWallTime(sampleTransition);
  const sampleDate = new Date(epochDay * MS_PER_DAY);
  const firstYear = sampleDate.getUTCFullYear();
  const candidates = FIRST_MONTH_DAYS.map((firstMonthDay) => ({
    month: sampleDate.getUTCMonth() + 1,
    weekday: getIsoWeekday(epochDay),
    firstMonthDay,
    minuteOfDay,
    previousOffsetMinutes: sampleTransition.previousOffsetMinutes,
    offsetMinutes: sampleTransition.offsetMinutes,
  }));
  const rule = candidates.find(
    (candidate) =>
      getRuleTransition(candidate, firstYear - 1).instant <= start &&
      getRuleTransition(candidate, firstYear + transitions.length).instant > end &&
      transitions.every((transition, index) =>
        isSameTransition(transition, getRuleTransition(candidate, firstYear + index)),
      ),
  );
  return rule ? { rule, firstTransition: getRuleTransition(rule, firstYear - 1) } : null;
}

/** Returns the time of `transition` on the clock that applied before it. */
export function getOnsetWallTime(transition: OffsetTransition): WallTime {
  return getUtcWallTime(transition.instant + transition.previousOffsetMinutes * MS_PER_MINUTE);
}

function getRuleTransition(rule: YearlyRule, year: number): OffsetTransition {
  const { month, firstMonthDay, minuteOfDay, previousOffsetMinutes, offsetMinutes } = rule;
  // Day -6 of the following month is the first of the last seven days of `month`.
  const earliestInstant =
    firstMonthDay === 'last' ? Date.UTC(year, month, -6) : Date.UTC(year, month - 1, firstMonthDay);
  const earliestDay = earliestInstant / MS_PER_DAY;
  const epochDay = earliestDay + ((rule.weekday - getIsoWeekday(earliestDay) + 7) % 7);
  const instant = getUtcInstant({ epochDay, minuteOfDay }) - previousOffsetMinutes * MS_PER_MINUTE;
  return { instant, previousOffsetMinutes, offsetMinutes };
}

function isSameTransition(first: OffsetTransition, second: OffsetTransition): boolean {
  return first.instant === second.instant && first.offsetMinutes === second.offsetMinutes;
}
