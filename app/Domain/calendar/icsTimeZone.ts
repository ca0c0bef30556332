import { MS_PER_DAY, MS_PER_MINUTE } from '../duration';
import { getOffsetTransitions, getUtcOffsetMinutes, type OffsetTransition } from '../timeZone';
import { buildComponent, formatDateTime, formatOffset, getWeekdayCode } from './icsSyntax';
import { findYearlyTransition, getOnsetWallTime, type YearlyRule } from './yearlyRule';

const MS_PER_LEAP_YEAR = 366 * MS_PER_DAY;
const EXPLICIT_YEAR_COUNT = 10;
/** In 28 years each date falls on each weekday, which distinguishes "Sunday >= 1" from "Sunday >= 2". */
const RULE_YEAR_COUNT = 28;

/** Returns the lines of a VTIMEZONE component that is valid from the instant `start` onward. */
export function buildTimeZoneComponent(timeZone: string, start: number): string[] {
  const observances =
    buildYearlyObservances(timeZone, start) ?? buildExplicitObservances(timeZone, start);
  return buildComponent('VTIMEZONE', [`TZID:${timeZone}`, ...observances]);
}

/** Returns null unless the transitions of `timeZone` alternate between two yearly rules. */
function buildYearlyObservances(timeZone: string, start: number): string[] | null {
  const end = start + RULE_YEAR_COUNT * MS_PER_LEAP_YEAR;
  const transitions = getOffsetTransitions(timeZone, start, end);
  const forwardTransitions = transitions.filter(isForwardTransition);
  const backwardTransitions = transitions.filter((transition) => !isForwardTransition(transition));
  const daylight = findYearlyTransition(forwardTransitions, start, end);
  const standard = findYearlyTransition(backwardTransitions, start, end);
  if (!daylight || !standard) return null;
  return [
    ...buildObservance('STANDARD', standard.firstTransition, standard.rule),
    ...buildObservance('DAYLIGHT', daylight.firstTransition, daylight.rule),
  ];
}

/** Returns the offset at `start`, dated 1970-01-01, and one observance for each later transition. */
function buildExplicitObservances(timeZone: string, start: number): string[] {
  const offsetMinutes = getUtcOffsetMinutes(timeZone, start);
  const initialTransition = {
    instant: -offsetMinutes * MS_PER_MINUTE,
    previousOffsetMinutes: offsetMinutes,
    offsetMinutes,
  };
  const end = start + EXPLICIT_YEAR_COUNT * MS_PER_LEAP_YEAR;
  return [initialTransition, ...getOffsetTransitions(timeZone, start, end)].flatMap(
    (transition) => {
      const isDaylight = isDaylightTime(timeZone, Math.max(transition.instant, start));
      return buildObservance(isDaylight ? 'DAYLIGHT' : 'STANDARD', transition);
    },
  );
}

/** The zone data has no daylight flag, so an offset counts as daylight if it decreases within a year. */
function isDaylightTime(timeZone: string, instant: number): boolean {
  const [nextTransition] = getOffsetTransitions(timeZone, instant, instant + MS_PER_LEAP_YEAR);
  return nextTransition !== undefined && !isForwardTransition(nextTransition);
}

function isForwardTransition(transition: OffsetTransition): boolean {
  return transition.offsetMinutes > transition.previousOffsetMinutes;
}

function buildObservance(
  name: 'STANDARD' | 'DAYLIGHT',
  transition: OffsetTransition,
  rule?: YearlyRule,
): string[] {
  return buildComponent(name, [
    `DTSTART:${formatDateTime(getOnsetWallTime(transition))}`,
    ...(rule ? [`RRULE:FREQ=YEARLY;BYMONTH=${rule.month};${formatRuleDay(rule)}`] : []),
    `TZOFFSETFROM:${formatOffset(transition.previousOffsetMinutes)}`,
    `TZOFFSETTO:${formatOffset(transition.offsetMinutes)}`,
  ]);
}

function formatRuleDay({ weekday, firstMonthDay }: YearlyRule): string {
  const weekdayCode = getWeekdayCode(weekday);
  if (firstMonthDay === 'last') return `BYDAY=-1${weekdayCode}`;
  if (firstMonthDay % 7 === 1) return `BYDAY=${Math.ceil(firstMonthDay / 7)}${weekdayCode}`;
  const monthDays = Array.from({ length: 7 }, (_, index) => firstMonthDay + index);
  return `BYMONTHDAY=${monthDays.join(',')};BYDAY=${weekdayCode}`;
}
