import { CITY_DATABASE_VERSION } from '@Constants/cityDatabase';
import { UTC_CITY } from '@Domain/city';
import moment from 'moment-timezone';

import {
  buildDatabaseFile,
  computeDatabaseVersion,
} from '../../../scripts/cityDatabase/databaseFile';
import { readCities } from '../../../scripts/cityDatabase/sourceData';
import { createTestCityRepository, readCityDatabaseAsset } from '../../support/cityDatabase';

const cities = readCities();

it('equals a fresh build', async () => {
  const freshVersion = computeDatabaseVersion(await buildDatabaseFile());

  expect(computeDatabaseVersion(readCityDatabaseAsset())).toBe(freshVersion);
});

it('has the content hash CITY_DATABASE_VERSION', () => {
  expect(computeDatabaseVersion(readCityDatabaseAsset())).toBe(CITY_DATABASE_VERSION);
});

it('has more than 10,000 cities', () => {
  expect(cities.length).toBeGreaterThan(10_000);
});

it('has only zones that moment-timezone knows', () => {
  expect(cities.filter((city) => moment.tz.zone(city.timeZone) === null)).toEqual([]);
});

it('leaves the id of UTC unused', () => {
  expect(cities.filter((city) => city.id === UTC_CITY.id)).toEqual([]);
});

it('represents every zone of its cities by a city of that zone', async () => {
  const repository = createTestCityRepository();
  const timeZones = [...new Set(cities.map((city) => city.timeZone))];

  const zoneCities = await Promise.all(timeZones.map(repository.findZoneCity));

  expect(zoneCities.map((city) => city?.timeZone)).toEqual(timeZones);
});
