import { getNameScale } from '@Domain/sky/rowFit';

describe('getNameScale', () => {
  it.each([
    ['keeps a short name', 'Tokyo', 326, true, 1],
    ['shrinks a name onto one line', 'Saint Petersburg', 326, false, expect.closeTo(0.85, 1)],
    [
      'wraps a very long name at the minimum',
      'San Fernando del Valle de Catamarca',
      326,
      true,
      0.8,
    ],
    ['wraps at a hyphen', 'Петропавловск-Камчатский', 326, false, 0.8],
    ['stacks when one word is too long', 'Йоханнесбург', 256, false, null],
    ['stacks when a word of wide glyphs is too long', 'GMT+00:00', 246, false, null],
    ['stacks when the row is too narrow for its second line', 'Rome', 200, true, null],
  ])('%s', (_description, name, contentWidth, uses24HourClock, expectedScale) => {
    expect(getNameScale({ name, contentWidth, uses24HourClock })).toEqual(expectedScale);
  });
});
