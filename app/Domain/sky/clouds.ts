import type { Rect, SkyLayout } from './geometry';
import { createRandomGenerator } from './random';
import { SKYLINE_HEIGHT } from './skyline';

/** Larger clouds start lower, so that none covers the top of the sun at noon. */
const CLOUD_SPECS = [
  { cloudWidth: 38, minY: 31 },
  { cloudWidth: 26, minY: 24 },
  { cloudWidth: 19, minY: 5 },
];
const CLOUD_ASPECT_RATIO = 0.4;
const CANDIDATE_COUNT = 24;
const TEXT_CLEARANCE = 2;
const CLOUD_CLEARANCE = 16;

/** Returns the bounds of up to three clouds that overlap neither text nor each other. */
export function generateClouds(seed: number, { width, height, textRects }: SkyLayout): Rect[] {
  const getRandom = createRandomGenerator(seed);
  const clouds: Rect[] = [];
  for (const { cloudWidth, minY } of CLOUD_SPECS) {
    const cloudHeight = cloudWidth * CLOUD_ASPECT_RATIO;
    const candidates = Array.from({ length: CANDIDATE_COUNT }, () => ({
      x: Math.round(getRandom(12, width - cloudWidth - 12)),
      y: Math.round(getRandom(minY, height - SKYLINE_HEIGHT - cloudHeight - 8)),
      width: cloudWidth,
      height: cloudHeight,
    }));
    const cloud = candidates.find(
      (candidate) =>
        !overlapsAnyRect(candidate, textRects, TEXT_CLEARANCE) &&
        !overlapsAnyRect(candidate, clouds, CLOUD_CLEARANCE),
    );
    if (cloud) clouds.push(cloud);
  }
  return clouds;
}

/** Returns the SVG path of a cloud with a flat base and three lobes. */
export function buildCloudPath({ x, y, width, height }: Rect): string {
  const unit = width / 40;
  const buildArc = (radius: number, deltaX: number, deltaY: number): string =>
    `a${radius * unit} ${radius * unit} 0 0 1 ${deltaX * unit} ${deltaY * unit}`;
  return [
    `M${x + 4 * unit} ${y + height}`,
    buildArc(4, 2.5, -7.6),
    buildArc(9, 17, -2.6),
    buildArc(6, 9.5, 3.4),
    buildArc(3.7, 3, 6.8),
    'z',
  ].join('');
}

function overlapsAnyRect(rect: Rect, otherRects: readonly Rect[], clearance: number): boolean {
  return otherRects.some(
    (other) =>
      rect.x < other.x + other.width + clearance &&
      other.x < rect.x + rect.width + clearance &&
      rect.y < other.y + other.height + clearance &&
      other.y < rect.y + rect.height + clearance,
  );
}
