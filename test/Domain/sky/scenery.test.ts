import { generateClouds } from '@Domain/sky/clouds';
import { getDistanceToRects } from '@Domain/sky/geometry';
import { generateSkyline, getWindowLighting } from '@Domain/sky/skyline';
import { generateStars, getStarOpacity } from '@Domain/sky/stars';
import { parseIsoTime } from '@Domain/wallTime';

import { SKY_LAYOUTS, TYPICAL_ROW } from './skyLayouts';

const CITY_ID = 2643743;
const WIDTH = 358;

function countShapes(path: string) {
  return path.split('M').length - 1;
}

describe('generateSkyline', () => {
  it('gives a city the same skyline every time', () => {
    expect(generateSkyline(CITY_ID, 9e6, WIDTH)).toEqual(generateSkyline(CITY_ID, 9e6, WIDTH));
  });

  it('gives cities with consecutive ids different skylines', () => {
    const otherSkyline = generateSkyline(CITY_ID + 1, 9e6, WIDTH);

    expect(generateSkyline(CITY_ID, 9e6, WIDTH).nearPath).not.toBe(otherSkyline.nearPath);
  });

  it('gives a larger city more buildings', () => {
    const townCount = countShapes(generateSkyline(CITY_ID, 15e3, WIDTH).nearPath);

    expect(countShapes(generateSkyline(CITY_ID, 9e6, WIDTH).nearPath)).toBeGreaterThan(townCount);
  });

  it('draws a valid path for a location without a population', () => {
    expect(generateSkyline(0, 0, WIDTH).nearPath).toMatch(/^[Mhvlaqz\d .-]+$/);
  });

  it('lights fewer windows after midnight', () => {
    const { evening, afterMidnight } = generateSkyline(CITY_ID, 9e6, WIDTH).windowPaths;

    expect(countShapes(afterMidnight)).toBeLessThan(countShapes(evening) / 2);
  });
});

describe('getWindowLighting', () => {
  it.each([
    ['17:59', 'none'],
    ['18:00', 'evening'],
    ['23:59', 'evening'],
    ['00:00', 'afterMidnight'],
    ['04:59', 'afterMidnight'],
    ['05:00', 'none'],
  ])('at %s is "%s"', (time, expectedLighting) => {
    expect(getWindowLighting(parseIsoTime(time))).toBe(expectedLighting);
  });
});

describe('stars', () => {
  it.each(SKY_LAYOUTS)('do not touch the text of %s', (_, layout) => {
    const stars = generateStars(CITY_ID, layout);

    const distances = stars.map((star) => getDistanceToRects(star, layout.textRects));
    expect(Math.min(...distances)).toBeGreaterThan(4);
  });

  it('keep their positions when the text changes', () => {
    const allStars = generateStars(CITY_ID, { ...TYPICAL_ROW, textRects: [] });

    expect(allStars).toEqual(expect.arrayContaining(generateStars(CITY_ID, TYPICAL_ROW)));
  });

  it.each([
    ['12:00', 0],
    ['18:00', 0],
    ['19:45', 0.5],
    ['21:00', 1],
    ['04:59', 1],
    ['05:00', 0],
  ])('at %s have the opacity %d', (time, expectedOpacity) => {
    expect(getStarOpacity(parseIsoTime(time))).toBe(expectedOpacity);
  });
});

describe('generateClouds', () => {
  it('places a cloud in a typical row', () => {
    expect(generateClouds(CITY_ID, TYPICAL_ROW).length).toBeGreaterThan(0);
  });

  it('places no cloud where text covers the sky', () => {
    const textRects = [{ x: 0, y: 0, width: WIDTH, height: 104 }];

    expect(generateClouds(CITY_ID, { ...TYPICAL_ROW, textRects })).toEqual([]);
  });
});
