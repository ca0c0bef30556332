import { MINUTES_PER_HOUR } from './duration';

export const DAY_PHASES = ['dawn', 'day', 'dusk', 'night'] as const;

export type DayPhase = (typeof DAY_PHASES)[number];

/** Each phase includes its start and ends at the start of the next. */
export const PHASE_START_MINUTES: Record<DayPhase, number> = {
  dawn: 5 * MINUTES_PER_HOUR,
  day: 8 * MINUTES_PER_HOUR,
  dusk: 18 * MINUTES_PER_HOUR,
  night: 21 * MINUTES_PER_HOUR,
};

export function getDayPhase(minuteOfDay: number): DayPhase {
  if (minuteOfDay < PHASE_START_MINUTES.dawn) return 'night';
  if (minuteOfDay < PHASE_START_MINUTES.day) return 'dawn';
  if (minuteOfDay < PHASE_START_MINUTES.dusk) return 'day';
  if (minuteOfDay < PHASE_START_MINUTES.night) return 'dusk';
  return 'night';
}
