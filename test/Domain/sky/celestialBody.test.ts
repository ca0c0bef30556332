import { DISC_RADIUS, getCelestialPosition } from '@Domain/sky/celestialBody';
import { getDistanceToRects } from '@Domain/sky/geometry';
import { SKYLINE_HEIGHT } from '@Domain/sky/skyline';
import { parseIsoTime } from '@Domain/wallTime';
import fc from 'fast-check';

import { FULL_ROW, QUARTER_HOURS, SKY_LAYOUTS, TYPICAL_ROW } from './skyLayouts';

function getPosition(time: string, layout = TYPICAL_ROW) {
  return getCelestialPosition(parseIsoTime(time), layout);
}

describe('getCelestialPosition', () => {
  it.each(SKY_LAYOUTS)('never puts the disc behind the text of %s', (_, layout) => {
    const overlappingPositions = QUARTER_HOURS.map((minuteOfDay) =>
      getCelestialPosition(minuteOfDay, layout),
    ).filter(
      (position) =>
        position.isDiscVisible && getDistanceToRects(position, layout.textRects) <= DISC_RADIUS,
    );

    expect(overlappingPositions).toEqual([]);
  });

  it('never puts the disc behind text in random layouts', () => {
    const rect = fc.record({
      x: fc.nat(300),
      y: fc.nat(60),
      width: fc.nat(200),
      height: fc.nat(44),
    });

    fc.assert(
      fc.property(fc.nat(1439), fc.array(rect, { maxLength: 4 }), (minuteOfDay, textRects) => {
        const position = getCelestialPosition(minuteOfDay, { width: 358, height: 104, textRects });
        fc.pre(position.isDiscVisible);

        expect(getDistanceToRects(position, textRects)).toBeGreaterThan(DISC_RADIUS);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('shows the disc all day and night in a typical row', () => {
    const hiddenMinutes = QUARTER_HOURS.filter(
      (minuteOfDay) => !getCelestialPosition(minuteOfDay, TYPICAL_ROW).isDiscVisible,
    );

    expect(hiddenMinutes).toEqual([]);
  });

  it.each(['05:00', '20:59'])('puts the sun behind the skyline at %s', (time) => {
    expect(getPosition(time).y).toBeGreaterThan(TYPICAL_ROW.height - SKYLINE_HEIGHT / 2);
  });

  it('puts the sun highest at 13:00', () => {
    const neighborY = Math.min(getPosition('12:45').y, getPosition('13:15').y);

    expect(getPosition('13:00').y).toBeLessThan(neighborY);
  });

  it('moves the moon from left to right across midnight', () => {
    const xValues = ['21:00', '23:59', '00:00', '04:59'].map((time) => getPosition(time).x);

    expect(xValues).toEqual([...xValues].sort((first, second) => first - second));
  });

  it('keeps the setting sun on the horizon when text fills the row', () => {
    expect(getPosition('18:00', FULL_ROW)).toMatchObject({ isDiscVisible: true, y: 93 });
  });

  it('shows only the glow at noon when text fills the row', () => {
    expect(getPosition('12:00', FULL_ROW).isDiscVisible).toBe(false);
  });
});
