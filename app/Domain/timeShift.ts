import { MS_PER_MINUTE } from './duration';

/** How far the displayed instant is from the live clock. */
export interface TimeShift {
  /** -720 to 720, in multiples of `STEP_MINUTES`. */
  offsetMinutes: number;
  /** The fixed instant that the offset starts from, or null for the live clock. */
  baseInstant: number | null;
}

export const NO_SHIFT: TimeShift = { offsetMinutes: 0, baseInstant: null };

export const STEP_MINUTES = 15;
export const MAX_OFFSET_MINUTES = 720;
/** Step indexes run from 0 at -12 h to this value at +12 h. */
export const MAX_STEP_INDEX = (2 * MAX_OFFSET_MINUTES) / STEP_MINUTES;

export function isTimeShifted({ offsetMinutes, baseInstant }: TimeShift): boolean {
  return offsetMinutes !== 0 || baseInstant !== null;
}

export function getShiftedInstant({ offsetMinutes, baseInstant }: TimeShift, now: number): number {
  return (baseInstant ?? now) + offsetMinutes * MS_PER_MINUTE;
}

export function getStepOffsetMinutes(stepIndex: number): number {
  return stepIndex * STEP_MINUTES - MAX_OFFSET_MINUTES;
}

export function getStepIndex(offsetMinutes: number): number {
  return (offsetMinutes + MAX_OFFSET_MINUTES) / STEP_MINUTES;
}
