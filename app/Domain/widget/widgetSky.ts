import { SKY_PALETTE, SKY_STOP_OFFSETS, STAR_COLOR, WINDOW_COLOR } from '@Constants/skyPalette';

import type { City } from '../city';
import { type DayPhase, getDayPhase } from '../dayPhase';
import { MINUTES_PER_DAY } from '../duration';
import type { Point, Size } from '../sky/geometry';
import { getGradientStops, getSkylineColors } from '../sky/skyColors';
import { generateSkyline, getWindowLighting, SKYLINE_HEIGHT } from '../sky/skyline';
import { generateStars, getStarOpacity } from '../sky/stars';
import { flattenPath } from './flattenPath';

/** Coordinates are fractions of the width and the height of the shape. */
type WidgetPolygon = Point[];

export interface WidgetScenery {
  stars: WidgetPolygon[];
  farSkyline: WidgetPolygon[];
  nearSkyline: WidgetPolygon[];
  /** Keyed by `WidgetSky.windowLighting`. */
  windows: Record<string, WidgetPolygon[]>;
}

/** The appearance of every city from `startMinute` of its day until the next entry. */
export interface WidgetSky {
  startMinute: number;
  phaseName: string;
  /** An SF Symbol. */
  symbolName: string;
  gradient: { color: string; offset: number }[];
  textColor: string;
  inverseTextColor: string;
  starColor: string;
  starOpacity: number;
  farSkylineColor: string;
  nearSkylineColor: string;
  windowColor: string;
  windowLighting: string;
}

/** Divides an hour, so that every phase boundary starts an entry. */
const SKY_STEP_MINUTES = 15;
const WIDGET_HEIGHT = 170;
const STAR_SIZE = 1;
/** The band that the city name and the time cover, in points. */
const TEXT_BAND = { y: 44, height: 48 };

const SYMBOL_NAMES: Record<DayPhase, string> = {
  dawn: 'sunrise',
  day: 'sun.max',
  dusk: 'sunset',
  night: 'moon',
};

/** Samples the sky of the app through one day, so that the Swift target interpolates nothing. */
export function buildWidgetSkies(formatPhase: (phase: DayPhase) => string): WidgetSky[] {
  return Array.from({ length: MINUTES_PER_DAY / SKY_STEP_MINUTES }, (_, index) => {
    const startMinute = index * SKY_STEP_MINUTES;
    const phase = getDayPhase(startMinute);
    const { farColor, nearColor } = getSkylineColors(startMinute);
    return {
      startMinute,
      phaseName: formatPhase(phase),
      symbolName: SYMBOL_NAMES[phase],
      gradient: getGradientStops(startMinute).map((color, stopIndex) => ({
        color,
        offset: SKY_STOP_OFFSETS[stopIndex]!,
      })),
      textColor: SKY_PALETTE[phase].textColor,
      inverseTextColor: SKY_PALETTE[phase].inverseTextColor,
      starColor: STAR_COLOR,
      starOpacity: getStarOpacity(startMinute),
      farSkylineColor: farColor,
      nearSkylineColor: nearColor,
      windowColor: WINDOW_COLOR,
      windowLighting: getWindowLighting(startMinute),
    };
  });
}

/** Returns the stars and the skyline of `city` for a column that is about `width` points wide. */
export function buildWidgetScenery(city: City, width: number): WidgetScenery {
  const { farPath, nearPath, windowPaths } = generateSkyline(city.id, city.population, width);
  const convertPath = (path: string): WidgetPolygon[] =>
    normalizePolygons(flattenPath(path), { width, height: SKYLINE_HEIGHT });

  const layout = { width, height: WIDGET_HEIGHT, textRects: [{ x: 0, width, ...TEXT_BAND }] };
  const starSquares = generateStars(city.id, layout).flatMap(({ x, y }) =>
    flattenPath(`M${x} ${y}h${STAR_SIZE}v${STAR_SIZE}h${-STAR_SIZE}z`),
  );
  return {
    stars: normalizePolygons(starSquares, layout),
    farSkyline: convertPath(farPath),
    nearSkyline: convertPath(nearPath),
    windows: Object.fromEntries(
      Object.entries(windowPaths).map(([lighting, path]) => [lighting, convertPath(path)]),
    ),
  };
}

function normalizePolygons(polygons: Point[][], { width, height }: Size): WidgetPolygon[] {
  return polygons.map((polygon) =>
    polygon.map(({ x, y }) => ({ x: roundFraction(x / width), y: roundFraction(y / height) })),
  );
}

function roundFraction(fraction: number): number {
  return Math.round(fraction * 10_000) / 10_000;
}
