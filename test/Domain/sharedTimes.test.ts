import { buildZoneLocation, UTC_CITY } from '@Domain/city';
import { getSharedTimes } from '@Domain/sharedTimes';

import { TOKYO } from '../support/builders';
import { formatWallTime } from '../support/wallTimeText';

const INSTANT = Date.parse('2027-01-11T19:20Z');
const NEW_YORK_ZONE = buildZoneLocation('America/New_York');

describe('getSharedTimes', () => {
  it.each([
    ['only the user without saved cities', NEW_YORK_ZONE, [], ['New York 2027-01-11 14:20']],
    [
      'the user before the saved cities, each with its own date',
      NEW_YORK_ZONE,
      [TOKYO, UTC_CITY],
      ['New York 2027-01-11 14:20', 'Tokyo 2027-01-12 04:20', 'UTC 2027-01-11 19:20'],
    ],
    [
      'the city of the user once if it is also saved',
      TOKYO,
      [UTC_CITY, TOKYO],
      ['Tokyo 2027-01-12 04:20', 'UTC 2027-01-11 19:20'],
    ],
  ])('lists %s', (_description, userLocation, savedCities, expected) => {
    const entries = getSharedTimes(INSTANT, userLocation, savedCities).map(
      (sharedTime) => `${sharedTime.location.names.en} ${formatWallTime(sharedTime)}`,
    );

    expect(entries).toEqual(expected);
  });
});
