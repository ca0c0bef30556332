import { type DayPhase, getDayPhase, PHASE_START_MINUTES } from '../dayPhase';
import { MINUTES_PER_DAY } from '../duration';
import {
  getTextBottom,
  interpolateNumber,
  type Point,
  type Rect,
  type SkyLayout,
} from './geometry';

/** The centre of the sun, or of the moon at night. */
interface CelestialPosition extends Point {
  /** False where text leaves no space for the disc; only a dimmed glow is drawn. */
  isDiscVisible: boolean;
}

interface Interval {
  start: number;
  end: number;
}

export const DISC_RADIUS = 14;
export const GLOW_RADIUS = 76;

/** The opacity of the glow, relative to its centre, by distance from the centre. */
export const GLOW_STOPS = [
  { distance: 0, opacity: 1 },
  { distance: DISC_RADIUS, opacity: 0.72 },
  { distance: 21, opacity: 0.42 },
  { distance: 36, opacity: 0.22 },
  { distance: 56, opacity: 0.07 },
  { distance: GLOW_RADIUS, opacity: 0 },
] as const;

/** Scales a glow without a disc, whose centre can lie behind text. */
export const DIMMED_GLOW_OPACITY = 0.42;

/** The minimum distance from the centre of the disc to text. */
const CLEARANCE = DISC_RADIUS + 7;
const MAX_ARC_WIDTH = 96;
const ZENITH_Y = 26;
const HORIZON_INSET = 11;
const MOONRISE_ALTITUDE = 0.62;
/** An exponent above 1 keeps the sun near the skyline through dawn and dusk. */
const SUN_ALTITUDE_EXPONENT = 1.4;
/** Bounds the glow where text covers the whole width, as fractions of the width. */
const FALLBACK_ARC_INTERVAL = { start: 0.6, end: 0.85 };

const DAYLIGHT_MINUTES = PHASE_START_MINUTES.night - PHASE_START_MINUTES.dawn;

/**
 * Positions the disc in the widest column without text, else in the widest gap at its altitude.
 * Failing both, it stays on the horizon at dawn and dusk, and otherwise moves beside a short line.
 */
export function getCelestialPosition(minuteOfDay: number, layout: SkyLayout): CelestialPosition {
  const { width, height, textRects } = layout;
  const phase = getDayPhase(minuteOfDay);
  const isTwilight = phase === 'dawn' || phase === 'dusk';
  const progress = getArcProgress(minuteOfDay, phase);
  const horizonY = height - HORIZON_INSET;
  const arcY = interpolateNumber(horizonY, ZENITH_Y, getAltitude(progress, phase));

  const columnInterval = findArcInterval(textRects, width);
  const lineYs = isTwilight ? [] : textRects.map((rect) => rect.y + rect.height / 2);
  for (const y of [arcY, ...lineYs.filter((lineY) => lineY >= ZENITH_Y)]) {
    const arcInterval = columnInterval ?? findArcInterval(getAdjacentRects(textRects, y), width);
    if (arcInterval) {
      return {
        x: interpolateNumber(arcInterval.start, arcInterval.end, progress),
        y,
        isDiscVisible: true,
      };
    }
  }

  const x =
    width * interpolateNumber(FALLBACK_ARC_INTERVAL.start, FALLBACK_ARC_INTERVAL.end, progress);
  const belowTextY = getTextBottom(layout) + CLEARANCE;
  const isOnHorizon = isTwilight && belowTextY <= height - DISC_RADIUS / 2;
  return { x, y: isOnHorizon ? belowTextY : arcY, isDiscVisible: isOnHorizon };
}

/** Returns the `rects` that a disc at the height `y` can touch. */
function getAdjacentRects(rects: readonly Rect[], y: number): Rect[] {
  return rects.filter((rect) => y > rect.y - CLEARANCE && y < rect.y + rect.height + CLEARANCE);
}

/** Returns 0 at sunrise or moonrise and 1 at sunset or moonset. */
function getArcProgress(minuteOfDay: number, phase: DayPhase): number {
  if (phase !== 'night') return (minuteOfDay - PHASE_START_MINUTES.dawn) / DAYLIGHT_MINUTES;
  const nightMinute = (minuteOfDay - PHASE_START_MINUTES.night + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return nightMinute / (MINUTES_PER_DAY - DAYLIGHT_MINUTES);
}

/** Returns 0 on the horizon and 1 at the zenith. */
function getAltitude(progress: number, phase: DayPhase): number {
  const arcHeight = Math.sin(Math.PI * progress);
  if (phase === 'night') return interpolateNumber(MOONRISE_ALTITUDE, 1, arcHeight);
  return arcHeight ** SUN_ALTITUDE_EXPONENT;
}

/** Returns the range of x for the centre of the disc within the widest gap between `rects`. */
function findArcInterval(rects: readonly Rect[], width: number): Interval | null {
  const rightEdge = { x: width, width: 0 };
  let widestGap: Interval = { start: 0, end: 0 };
  let start = 0;
  for (const rect of [...rects, rightEdge].sort((first, second) => first.x - second.x)) {
    if (rect.x - start > widestGap.end - widestGap.start) widestGap = { start, end: rect.x };
    start = Math.max(start, rect.x + rect.width);
  }

  const arcWidth = Math.min(widestGap.end - widestGap.start - 2 * CLEARANCE, MAX_ARC_WIDTH);
  if (arcWidth < 0) return null;
  const centerX = (widestGap.start + widestGap.end) / 2;
  return { start: centerX - arcWidth / 2, end: centerX + arcWidth / 2 };
}
