import { UTC_CITY } from '@Domain/city';
import { getGradientStops } from '@Domain/sky/skyColors';
import { buildWidgetPayload, type WidgetPayloadInput } from '@Domain/widget/widgetPayload';

import { buildFormatter, TOKYO } from '../../support/builders';

const SAVED_CITIES = ['A', 'B', 'C', 'D', 'E'].map((name, index) => ({
  ...TOKYO,
  id: 10 + index,
  names: { ...TOKYO.names, en: name },
}));

function buildPayload(overrides: Partial<WidgetPayloadInput> = {}) {
  return buildWidgetPayload({
    savedCities: [TOKYO],
    selectedCityIds: [],
    userTimeZone: 'America/New_York',
    formatter: buildFormatter(),
    startYear: 2027,
    ...overrides,
  });
}

describe('cities', () => {
  it.each([
    ['the first four saved cities without a selection', [], 'ABCD'],
    ['the selection in its own order', [14, 11], 'EB'],
    ['the first saved city instead of a deleted one', [99, 12], 'AC'],
  ])('shows %s', (_description, selectedCityIds, expectedNames) => {
    const { mediumCities } = buildPayload({ savedCities: SAVED_CITIES, selectedCityIds });

    expect(mediumCities.map(({ name }) => name).join('')).toBe(expectedNames);
  });

  it('shows only the first selected city in the small widget', () => {
    const { smallCities } = buildPayload({ savedCities: SAVED_CITIES, selectedCityIds: [14, 11] });

    expect(smallCities.map(({ name }) => name)).toEqual(['E']);
  });

  it('has only a message if no city is saved', () => {
    expect(buildPayload({ savedCities: [], selectedCityIds: [10] })).toMatchObject({
      smallCities: [],
      mediumCities: [],
      noCitiesMessage: 'Add a city in Noonward to see its time here.',
    });
  });

  it('gives a city its flag and UTC a globe', () => {
    const { mediumCities } = buildPayload({ savedCities: [TOKYO, UTC_CITY] });

    expect(mediumCities.map(({ flag }) => flag)).toEqual(['🇯🇵', '🌐']);
  });

  it('spans the width of a column with the ground of the skyline', () => {
    const [ground] = buildPayload().smallCities[0]!.scenery.nearSkyline;

    expect([ground![0], ground!.at(-1)]).toEqual([
      { x: 0, y: 1 },
      { x: 1, y: 1 },
    ]);
  });
});

describe('labels', () => {
  it('translates names, day markers and phases', () => {
    const payload = buildPayload({ formatter: buildFormatter('ru') });

    expect(payload.smallCities[0]!.name).toBe('Токио');
    expect(payload.skies[0]!.phaseName).toBe('Ночь');
    expect(payload.dayMarkers).toEqual([
      { dayDifference: -2, label: '−2 дня' },
      { dayDifference: -1, label: '−1 день' },
      { dayDifference: 1, label: '+1 день' },
      { dayDifference: 2, label: '+2 дня' },
    ]);
  });

  it('includes the 12-hour setting and its labels', () => {
    expect(buildPayload({ formatter: buildFormatter('en', false) })).toMatchObject({
      uses24HourClock: false,
      amLabel: 'AM',
      pmLabel: 'PM',
    });
  });
});

describe('zones', () => {
  it('lists ten years of offset transitions from the start of startYear', () => {
    const { userZone } = buildPayload();

    expect(userZone.initialOffsetMinutes).toBe(-300);
    expect(userZone.transitions).toHaveLength(20);
    expect(userZone.transitions.slice(0, 2)).toEqual([
      { epochSeconds: Date.parse('2027-03-14T07:00Z') / 1000, offsetMinutes: -240 },
      { epochSeconds: Date.parse('2027-11-07T06:00Z') / 1000, offsetMinutes: -300 },
    ]);
  });

  it('has a constant offset for a zone without daylight saving', () => {
    expect(buildPayload().smallCities[0]!.zone).toEqual({
      identifier: 'Asia/Tokyo',
      initialOffsetMinutes: 540,
      transitions: [],
    });
  });
});

describe('skies', () => {
  it('changes the phase symbol exactly on the phase boundaries', () => {
    const { skies } = buildPayload();

    const changes = skies.filter((sky, index) => sky.symbolName !== skies[index - 1]?.symbolName);

    expect(changes.map(({ startMinute, symbolName }) => [startMinute / 60, symbolName])).toEqual([
      [0, 'moon'],
      [5, 'sunrise'],
      [8, 'sun.max'],
      [18, 'sunset'],
      [21, 'moon'],
    ]);
  });

  it('uses the gradient of the app', () => {
    const sky = buildPayload().skies.find(({ startMinute }) => startMinute === 1155)!;

    expect(sky.gradient.map(({ color }) => color)).toEqual(getGradientStops(1155));
  });

  it('names only window lightings that the scenery has', () => {
    const { skies, smallCities } = buildPayload();

    expect(new Set(skies.map(({ windowLighting }) => windowLighting))).toEqual(
      new Set(Object.keys(smallCities[0]!.scenery.windows)),
    );
  });
});
