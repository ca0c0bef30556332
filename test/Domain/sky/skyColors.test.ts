import { SKY_PALETTE } from '@Constants/skyPalette';
import { DAY_PHASES, getDayPhase } from '@Domain/dayPhase';
import { DIMMED_GLOW_OPACITY, getCelestialPosition, GLOW_STOPS } from '@Domain/sky/celestialBody';
import { mixColors } from '@Domain/sky/color';
import { interpolateNumber, type Point, type Rect, type SkyLayout } from '@Domain/sky/geometry';
import {
  getGradientOffsets,
  getGradientStops,
  getSkylineColorMinute,
  getSkyTextColor,
} from '@Domain/sky/skyColors';
import { formatIsoTime, parseIsoTime } from '@Domain/wallTime';

import { getContrast, MIN_CONTRAST } from '../../support/contrast';
import { QUARTER_HOURS, SKY_LAYOUTS } from './skyLayouts';

function getGradientColor(minuteOfDay: number, layout: SkyLayout, y: number) {
  const [zenithColor, middleColor, horizonColor] = getGradientStops(minuteOfDay);
  const middleY = getGradientOffsets(layout)[1] * layout.height;
  if (y <= middleY) return mixColors(zenithColor, middleColor, y / middleY);
  return mixColors(middleColor, horizonColor, (y - middleY) / (layout.height - middleY));
}

function getGlowOpacity(distance: number) {
  const endIndex = GLOW_STOPS.findIndex((stop) => stop.distance > distance);
  const [start, end] = [GLOW_STOPS[endIndex - 1], GLOW_STOPS[endIndex]];
  if (!start || !end) return 0;
  const ratio = (distance - start.distance) / (end.distance - start.distance);
  return interpolateNumber(start.opacity, end.opacity, ratio);
}

/** Returns the corners of `rect` and its points in the same row or column as `point`. */
function getSamplePoints({ x, y, width, height }: Rect, point: Point) {
  const xValues = [x, Math.min(Math.max(point.x, x), x + width), x + width];
  const yValues = [y, Math.min(Math.max(point.y, y), y + height), y + height];
  return xValues.flatMap((sampleX) => yValues.map((sampleY) => ({ x: sampleX, y: sampleY })));
}

function getMinTextContrast(minuteOfDay: number, layout: SkyLayout) {
  const phase = getDayPhase(minuteOfDay);
  const { glowColor, glowOpacity } = SKY_PALETTE[phase];
  const center = getCelestialPosition(minuteOfDay, layout);
  const centerOpacity = glowOpacity * (center.isDiscVisible ? 1 : DIMMED_GLOW_OPACITY);
  const contrasts = layout.textRects
    .flatMap((rect) => getSamplePoints(rect, center))
    .map(({ x, y }) => {
      const opacity = centerOpacity * getGlowOpacity(Math.hypot(x - center.x, y - center.y));
      const color = mixColors(getGradientColor(minuteOfDay, layout, y), glowColor, opacity);
      return getContrast(getSkyTextColor(phase), color);
    });
  return Math.min(...contrasts);
}

describe('getGradientStops', () => {
  it.each([
    ['05:00', 'dawn'],
    ['08:00', 'day'],
    ['18:00', 'dusk'],
    ['21:00', 'night'],
  ] as const)('changes at %s to the first keyframe of %s', (time, phase) => {
    expect(getGradientStops(parseIsoTime(time))).toEqual(SKY_PALETTE[phase].keyframes[0]!.stops);
  });

  it.each([
    ['04:59', 'night'],
    ['07:59', 'dawn'],
    ['17:59', 'day'],
    ['20:59', 'dusk'],
  ] as const)('is still at the last keyframe at %s, the end of %s', (time, phase) => {
    const [zenithColor] = getGradientStops(parseIsoTime(time));

    expect(zenithColor).toBe(SKY_PALETTE[phase].keyframes.at(-1)!.stops[0]);
  });

  it('interpolates halfway between two keyframes', () => {
    expect(getGradientStops(parseIsoTime('10:30'))).toEqual(['#7AC0F9', '#AFDCFD', '#E5F3F3']);
  });

  it('is continuous across midnight', () => {
    expect(getGradientStops(parseIsoTime('00:00'))).toEqual(
      getGradientStops(parseIsoTime('23:59')),
    );
  });
});

describe('text contrast', () => {
  it.each(SKY_LAYOUTS)(
    'is at least 4.5 at every quarter hour in %s, with the glow',
    (_, layout) => {
      const failures = QUARTER_HOURS.map((minuteOfDay) => ({
        time: formatIsoTime(minuteOfDay),
        contrast: getMinTextContrast(minuteOfDay, layout),
      })).filter(({ contrast }) => contrast < MIN_CONTRAST);

      expect(failures).toEqual([]);
    },
  );

  it.each(DAY_PHASES)('is at least 4.5 in the pill of %s', (phase) => {
    const { textColor, inverseTextColor } = SKY_PALETTE[phase];

    expect(getContrast(textColor, inverseTextColor)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

describe('getSkylineColorMinute', () => {
  it.each([
    ['12:29', '12:00'],
    ['12:30', '13:00'],
    ['17:45', '17:59'],
    ['18:00', '18:00'],
    ['23:45', '00:00'],
  ])('maps %s to %s', (isoTime, expected) => {
    expect(formatIsoTime(getSkylineColorMinute(parseIsoTime(isoTime)))).toBe(expected);
  });
});
