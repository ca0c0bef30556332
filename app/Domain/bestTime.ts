import { getDayPhase, PHASE_START_MINUTES } from './dayPhase';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from './duration';
import { getStepOffsetMinutes, MAX_STEP_INDEX } from './timeShift';
import { getWallTime } from './wallTime';

/** The measures by which `findBestStep` ranks one slider step for a list of cities. */
export interface StepScore {
  stepIndex: number;
  instant: number;
  cityCount: number;
  daytimeCount: number;
  nightCount: number;
  isDaytimeForAll: boolean;
  /** The sum, over all cities, of the minutes to the day phase. */
  daytimeDistanceMinutes: number;
  /** The same sum for the day phase without its first and last hour. */
  workingHoursDistanceMinutes: number;
}

/** Both indexes are inclusive. */
export interface StepRange {
  startIndex: number;
  endIndex: number;
}

const DAY_START_MINUTE = PHASE_START_MINUTES.day;
const DAY_END_MINUTE = PHASE_START_MINUTES.dusk;
const WORKING_HOURS_MARGIN_MINUTES = 60;

/** Scores every step around `baseInstant`. `timeZones` has one entry for each city. */
export function computeStepScores(baseInstant: number, timeZones: readonly string[]): StepScore[] {
  return Array.from({ length: MAX_STEP_INDEX + 1 }, (_, stepIndex) => {
    const instant = baseInstant + getStepOffsetMinutes(stepIndex) * MS_PER_MINUTE;
    const minutesOfDay = timeZones.map((timeZone) => getWallTime(instant, timeZone).minuteOfDay);
    const phases = minutesOfDay.map(getDayPhase);
    const daytimeCount = phases.filter((phase) => phase === 'day').length;
    return {
      stepIndex,
      instant,
      cityCount: timeZones.length,
      daytimeCount,
      nightCount: phases.filter((phase) => phase === 'night').length,
      isDaytimeForAll: daytimeCount === timeZones.length,
      daytimeDistanceMinutes: sumDaytimeDistances(minutesOfDay, 0),
      workingHoursDistanceMinutes: sumDaytimeDistances(minutesOfDay, WORKING_HOURS_MARGIN_MINUTES),
    };
  });
}

/** Returns the runs of steps at which every city is in the day phase. */
export function getDaytimeRanges(scores: readonly StepScore[]): StepRange[] {
  const ranges: StepRange[] = [];
  for (const { stepIndex } of scores.filter((score) => score.isDaytimeForAll)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endIndex === stepIndex - 1) lastRange.endIndex = stepIndex;
    else ranges.push({ startIndex: stepIndex, endIndex: stepIndex });
  }
  return ranges;
}

/** Returns the highest-ranked step from `now` on, or null if every step is in the past. */
export function findBestStep(scores: readonly StepScore[], now: number): StepScore | null {
  return scores.filter(({ instant }) => instant >= now).sort(compareStepScores)[0] ?? null;
}

function compareStepScores(first: StepScore, second: StepScore): number {
  return (
    first.nightCount - second.nightCount ||
    first.daytimeDistanceMinutes - second.daytimeDistanceMinutes ||
    second.daytimeCount - first.daytimeCount ||
    first.workingHoursDistanceMinutes - second.workingHoursDistanceMinutes ||
    first.stepIndex - second.stepIndex
  );
}

/** Sums the distances to the day phase, which is shortened by `marginMinutes` at both ends. */
function sumDaytimeDistances(minutesOfDay: number[], marginMinutes: number): number {
  const startMinute = DAY_START_MINUTE + marginMinutes;
  const endMinute = DAY_END_MINUTE - marginMinutes;
  return minutesOfDay.reduce((sum, minuteOfDay) => {
    if (startMinute <= minuteOfDay && minuteOfDay <= endMinute) return sum;
    const minutesUntilStart = (startMinute - minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    const minutesSinceEnd = (minuteOfDay - endMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return sum + Math.min(minutesUntilStart, minutesSinceEnd);
  }, 0);
}
