import { clampNumber, getDistanceToRects, type Point, type SkyLayout } from './geometry';
import { createRandomGenerator } from './random';
import { getSkyHour } from './skyColors';
import { SKYLINE_HEIGHT } from './skyline';

interface Star extends Point {
  isBright: boolean;
}

const AREA_PER_STAR = 420;
const MAX_STAR_COUNT = 80;
const BRIGHT_STAR_RATIO = 0.22;
const TEXT_CLEARANCE = 6;
const FADE_START_HOUR = 18.5;
const FADE_END_HOUR = 21;

/** Scatters stars above the skyline. A change of `textRects` hides stars but moves none. */
export function generateStars(seed: number, { width, height, textRects }: SkyLayout): Star[] {
  const getRandom = createRandomGenerator(seed);
  const fieldHeight = height - SKYLINE_HEIGHT;
  const starCount = Math.min(Math.round((width * fieldHeight) / AREA_PER_STAR), MAX_STAR_COUNT);
  return Array.from({ length: starCount }, () => ({
    x: Math.round(getRandom(4, width - 4)),
    y: Math.round(getRandom(4, fieldHeight - 2)),
    isBright: getRandom(0, 1) < BRIGHT_STAR_RATIO,
  })).filter((star) => getDistanceToRects(star, textRects) >= TEXT_CLEARANCE);
}

/** Rises from 0 to 1 during dusk and stays at 1 until dawn. */
export function getStarOpacity(minuteOfDay: number): number {
  const ratio = (getSkyHour(minuteOfDay) - FADE_START_HOUR) / (FADE_END_HOUR - FADE_START_HOUR);
  return clampNumber(ratio, 0, 1);
}
