import type { City } from '@Domain/city';
import type { NearbyCity } from '@Domain/nearestCity';

import type { Coordinates } from '../Geolocator';
import type { SqlDatabase, SqlStatement } from '../SqlDatabase';

export type CityDatabase = Pick<SqlDatabase, 'queryRows'>;

/** Coordinates are stored as integers, in units of 0.0001 degrees. */
export const COORDINATE_SCALE = 10_000;

const KM_PER_DEGREE = 111.2;
const NEARBY_CITY_COUNT = 300;

/** The native module returns one JSON column faster than a column for each field. */
const CITY_JSON = `json_object(
  'id', cities.id,
  'names', json_object(
    'en', cities.name_en,
    'ru', coalesce(cities.name_ru, cities.name_en),
    'es', coalesce(cities.name_es, cities.name_en),
    'fr', coalesce(cities.name_fr, cities.name_en)),
  'countryCode', countries.code,
  'countryNames', json_object(
    'en', countries.name_en,
    'ru', countries.name_ru,
    'es', countries.name_es,
    'fr', countries.name_fr),
  'regionName', regions.name,
  'population', cities.population,
  'timeZone', regions.time_zone)`;

/** CROSS JOIN fixes the join order in SQLite: `cities` stays the outer loop. */
export const REGION_AND_COUNTRY_JOIN = `
  CROSS JOIN regions ON regions.id = cities.region_id
  CROSS JOIN countries ON countries.code = regions.country_code`;

/** Returns the cities whose `rank` the subquery `rankQuery` selects, largest first. */
export async function queryCities(
  database: CityDatabase,
  rankQuery: SqlStatement,
): Promise<City[]> {
  const rows = await database.queryRows<{ city: string }>(
    `SELECT ${CITY_JSON} AS city FROM cities ${REGION_AND_COUNTRY_JOIN}
     WHERE rank IN (${rankQuery.sql}) ORDER BY rank`,
    rankQuery.parameters,
  );
  return rows.map((row) => JSON.parse(row.city) as City);
}

export function queryCitiesByIds(database: CityDatabase, cityIds: number[]): Promise<City[]> {
  return queryCities(database, {
    sql: 'SELECT rank FROM cities WHERE id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(cityIds)],
  });
}

export function queryLargestZoneCities(
  database: CityDatabase,
  timeZone: string,
  cityCount: number,
): Promise<City[]> {
  return queryCities(database, {
    sql: `SELECT rank FROM cities WHERE region_id IN (SELECT id FROM regions WHERE time_zone = ?)
          ORDER BY rank LIMIT ?`,
    parameters: [timeZone, cityCount],
  });
}

/** `timeZone` can be an alias. The returned city has the canonical zone. */
export async function queryZoneCity(
  database: CityDatabase,
  timeZone: string,
): Promise<City | null> {
  const [city] = await queryCities(database, {
    sql: 'SELECT city_rank FROM zone_cities WHERE time_zone = ?',
    parameters: [timeZone],
  });
  return city ?? null;
}

/** Distances use an equirectangular projection, which is accurate at the scale of a region. */
export async function queryNearbyCities(
  database: CityDatabase,
  { latitude, longitude }: Coordinates,
  userTimeZone: string,
): Promise<NearbyCity[]> {
  const rows = await database.queryRows<{
    id: number;
    population: number;
    time_zone: string;
    squared_degrees: number;
  }>(
    `WITH offsets AS (
       SELECT id, population, region_id,
         latitude / ${COORDINATE_SCALE}.0 - ? AS north,
         (180 - abs(180 - abs(longitude / ${COORDINATE_SCALE}.0 - ?))) * ? AS east
       FROM cities
     ), nearest AS (
       SELECT id, population, region_id, north * north + east * east AS squared_degrees
       FROM offsets ORDER BY squared_degrees LIMIT ${NEARBY_CITY_COUNT}
     )
     SELECT nearest.id, population, time_zone, squared_degrees
     FROM nearest JOIN regions ON regions.id = region_id`,
    [latitude, longitude, Math.cos((latitude * Math.PI) / 180)],
  );
  return rows.map((row) => ({
    id: row.id,
    population: row.population,
    distanceKm: Math.sqrt(row.squared_degrees) * KM_PER_DEGREE,
    isInUserZone: row.time_zone === userTimeZone,
  }));
}
