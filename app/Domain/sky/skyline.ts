import { getDayPhase, PHASE_START_MINUTES } from '../dayPhase';
import {
  BROADCAST_LANDMARKS,
  type BuildingShape,
  HIGH_RISE_ROOFS,
  HISTORIC_LANDMARKS,
  LOW_RISE_ROOFS,
  MASTED_SKYSCRAPERS,
  MAX_ROOF_HEIGHT,
  PLAIN_SKYSCRAPERS,
  TREES,
} from './buildingShapes';
import { clampNumber, interpolateNumber, type Point } from './geometry';
import { createRandomGenerator, pickRandomItem, type RandomGenerator } from './random';

type WindowLighting = 'none' | 'evening' | 'afterMidnight';

/** SVG paths in a box that is `SKYLINE_HEIGHT` tall. */
export interface Skyline {
  farPath: string;
  nearPath: string;
  windowPaths: Record<WindowLighting, string>;
}

interface Building extends BuildingShape {
  x: number;
  /** The height of the wall that can have windows. */
  wallHeight: number;
}

/** The parameters that all layers of one skyline share. */
interface CityProfile {
  getRandom: RandomGenerator;
  width: number;
  /** 0 for a small town to 1 for a megacity. */
  density: number;
  /** The x of the tallest buildings. */
  centerX: number;
}

export const SKYLINE_HEIGHT = 30;

const GROUND_HEIGHT = 3;
const MIN_BUILDING_HEIGHT = 6;
const HIGH_RISE_HEIGHT = 11;
const TOWN_POPULATION = 20_000;
const MEGACITY_POPULATION = 10_000_000;
/** The tallest ordinary building of each layer, in a small town and in a megacity. */
const FAR_PEAK_HEIGHTS = [12, 28] as const;
const NEAR_PEAK_HEIGHTS = [9, 20] as const;
const EVENING_WINDOW_RATIO = 0.36;
const AFTER_MIDNIGHT_WINDOW_RATIO = 0.09;

/** Returns the same skyline for the same arguments; a larger `population` is taller and denser. */
export function generateSkyline(seed: number, population: number, width: number): Skyline {
  const getRandom = createRandomGenerator(seed);
  const density = getDensity(population);
  const profile = { getRandom, width, density, centerX: width * getRandom(0.4, 0.6) };

  const farBuildings = generateBuildings(profile, FAR_PEAK_HEIGHTS);
  const nearBuildings = generateBuildings(profile, NEAR_PEAK_HEIGHTS);
  const landmarks = generateLandmarks(profile);
  const windows = nearBuildings
    .flatMap(getWindowPositions)
    .map(({ x, y }) => ({ path: `M${x} ${y}h1v1.4h-1z`, threshold: getRandom(0, 1) }));
  const buildWindowPath = (litRatio: number): string =>
    windows.flatMap(({ path, threshold }) => (threshold < litRatio ? path : [])).join('');

  return {
    farPath: buildLayerPath(farBuildings, width),
    nearPath: buildLayerPath([...nearBuildings, ...landmarks], width),
    windowPaths: {
      none: '',
      evening: buildWindowPath(EVENING_WINDOW_RATIO),
      afterMidnight: buildWindowPath(AFTER_MIDNIGHT_WINDOW_RATIO),
    },
  };
}

export function getWindowLighting(minuteOfDay: number): WindowLighting {
  if (minuteOfDay >= PHASE_START_MINUTES.dusk) return 'evening';
  return getDayPhase(minuteOfDay) === 'night' ? 'afterMidnight' : 'none';
}

function getDensity(population: number): number {
  const boundedPopulation = clampNumber(population, TOWN_POPULATION, MEGACITY_POPULATION);
  return (
    Math.log(boundedPopulation / TOWN_POPULATION) / Math.log(MEGACITY_POPULATION / TOWN_POPULATION)
  );
}

/** Fills the width with buildings whose heights follow a Gaussian curve around `centerX`. */
function generateBuildings(
  { getRandom, width, density, centerX }: CityProfile,
  peakHeights: readonly [number, number],
): Building[] {
  const peakHeight = interpolateNumber(...peakHeights, density);
  const centerRadius = width * interpolateNumber(0.16, 0.3, density);
  const buildings: Building[] = [];
  let x = -Math.round(getRandom(0, 5));
  while (x < width) {
    const centrality = 0.22 + 0.78 * Math.exp(-(((x - centerX) / centerRadius) ** 2));
    const height = Math.round(
      interpolateNumber(MIN_BUILDING_HEIGHT, peakHeight, centrality * getRandom(0.15, 1)),
    );
    const hasTrees = getRandom(0, 1) < 0.42 * (1 - density * centrality) && height < 9;
    const building = hasTrees
      ? { ...TREES, x, wallHeight: 0 }
      : createBuilding(x, height, getRandom);
    buildings.push(building);
    x += building.width + Math.round(getRandom(0, interpolateNumber(5, 1.6, density)));
  }
  return buildings;
}

function createBuilding(x: number, height: number, getRandom: RandomGenerator): Building {
  const isHighRise = height >= HIGH_RISE_HEIGHT;
  const width = Math.round(isHighRise ? getRandom(6, 11) : getRandom(7, 14));
  const buildOutline = pickRandomItem(isHighRise ? HIGH_RISE_ROOFS : LOW_RISE_ROOFS, getRandom);
  return { x, width, outline: buildOutline(width, height), wallHeight: height - MAX_ROOF_HEIGHT };
}

/** Every city has a historic landmark; larger cities add a broadcast tower and skyscrapers. */
function generateLandmarks({ getRandom, width, density, centerX }: CityProfile): Building[] {
  const direction = pickRandomItem([-1, 1], getRandom);
  const slots = [
    { shapes: HISTORIC_LANDMARKS, minDensity: 0, offset: getRandom(0.14, 0.24) },
    { shapes: BROADCAST_LANDMARKS, minDensity: 0.45, offset: -getRandom(0.15, 0.27) },
    { shapes: MASTED_SKYSCRAPERS, minDensity: 0.62, offset: -getRandom(0.03, 0.09) },
    { shapes: PLAIN_SKYSCRAPERS, minDensity: 0.82, offset: getRandom(0.03, 0.08) },
  ];
  return slots
    .filter(({ minDensity }) => density >= minDensity)
    .map(({ shapes, offset }) => {
      const shape = pickRandomItem(shapes, getRandom);
      const x = Math.round(centerX + direction * offset * width - shape.width / 2);
      return { ...shape, x, wallHeight: 0 };
    });
}

function getWindowPositions({ x, width, wallHeight }: Building): Point[] {
  const columnCount = Math.floor((width - 1.5) / 2.5);
  const startX = x + (width - columnCount * 2.5 + 1.5) / 2;
  const positions: Point[] = [];
  for (let y = SKYLINE_HEIGHT - wallHeight; y < SKYLINE_HEIGHT - GROUND_HEIGHT; y += 3) {
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      positions.push({ x: startX + columnIndex * 2.5, y });
    }
  }
  return positions;
}

function buildLayerPath(buildings: Building[], width: number): string {
  const ground = { x: 0, outline: `v${-GROUND_HEIGHT}h${width}v${GROUND_HEIGHT}` };
  return [ground, ...buildings]
    .map(({ x, outline }) => `M${x} ${SKYLINE_HEIGHT}${outline}z`)
    .join('');
}
