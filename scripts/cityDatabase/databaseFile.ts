import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getCompactText } from '@Domain/search/searchText';
import { COORDINATE_SCALE } from '@Services/cityDatabase/cityQueries';
import type { SqlValue } from '@Services/SqlDatabase';
import initSqlJs, { type Database } from 'sql.js';

import { getCityTerms, getCompactCityNames, getTerms, joinTerms } from './searchTerms';
import { readCities, readCountries, readRegionAbbreviations, type SourceCity } from './sourceData';
import { selectZoneCities } from './zoneCities';

const VERSION_LENGTH = 12;

/** Returns the content of assets/cities.db. Equal inputs give equal bytes. */
export async function buildDatabaseFile(): Promise<Uint8Array> {
  const cities = readCities();
  const database = new (await initSqlJs()).Database();
  database.run(readFileSync(path.join(__dirname, 'schema.sql'), 'utf8'));

  database.run('BEGIN');
  insertCountries(database, cities);
  insertCities(database, cities, insertRegions(database, cities));
  const zoneRows = selectZoneCities(cities).map(([timeZone, city]) => [timeZone, city.rank]);
  insertRows(database, 'zone_cities', zoneRows);
  database.run('COMMIT; VACUUM');

  const fileContent = database.export();
  database.close();
  return fileContent;
}

export function computeDatabaseVersion(fileContent: Uint8Array): string {
  return createHash('sha256').update(fileContent).digest('hex').slice(0, VERSION_LENGTH);
}

function insertCountries(database: Database, cities: SourceCity[]): void {
  const countries = readCountries([...new Set(cities.map((city) => city.countryCode))]);
  const countryRows = countries.map(({ code, names, searchNames }) => [
    code,
    names.en,
    names.ru,
    names.es,
    names.fr,
    joinTerms(getTerms(searchNames)),
  ]);
  const nameRows = countries.flatMap(({ code, searchNames }) =>
    searchNames.map((name) => [getCompactText(name), code]),
  );
  insertRows(database, 'countries', countryRows);
  insertRows(database, 'country_names', nameRows);
}

/** Returns the id of each inserted region by its `getRegionKey` value. */
function insertRegions(database: Database, cities: SourceCity[]): Map<string, number> {
  const abbreviationRows = readRegionAbbreviations();
  const regions = [...new Map(cities.map((city) => [getRegionKey(city), city])).values()];
  const regionRows = regions.map(({ countryCode, regionName, timeZone }, regionId) => {
    const abbreviations = abbreviationRows
      .filter((row) => row.country_code === countryCode && row.region_name === regionName)
      .map((row) => row.abbreviation);
    const terms = getTerms([regionName, ...abbreviations]);
    return [regionId, countryCode, regionName, timeZone, joinTerms(terms)];
  });
  insertRows(database, 'regions', regionRows);
  return new Map(regions.map((region, regionId) => [getRegionKey(region), regionId]));
}

function insertCities(
  database: Database,
  cities: SourceCity[],
  regionIdsByKey: Map<string, number>,
): void {
  const termsByRank = cities.map(getCityTerms);
  const cityRows = cities.map((city) => [
    city.rank,
    city.id,
    regionIdsByKey.get(getRegionKey(city))!,
    joinTerms(termsByRank[city.rank]!),
    Math.round(city.latitude * COORDINATE_SCALE),
    Math.round(city.longitude * COORDINATE_SCALE),
    city.population,
    city.names.en,
    city.names.ru || null,
    city.names.es || null,
    city.names.fr || null,
  ]);
  const termRows = termsByRank.flatMap((terms, rank) => terms.map((term) => [term, rank]));
  const compactNameRows = cities.flatMap((city) =>
    getCompactCityNames(city).map((name) => [name, city.rank]),
  );
  insertRows(database, 'cities', cityRows);
  insertRows(database, 'city_terms', termRows);
  insertRows(database, 'compact_city_names', compactNameRows);
}

function getRegionKey({ countryCode, regionName, timeZone }: SourceCity): string {
  return [countryCode, regionName, timeZone].join('\t');
}

/** Each row has one value for every column of `tableName`, in the order of schema.sql. */
function insertRows(database: Database, tableName: string, rows: SqlValue[][]): void {
  const placeholders = rows[0]!.map(() => '?').join(', ');
  const statement = database.prepare(`INSERT INTO ${tableName} VALUES (${placeholders})`);
  rows.forEach((row) => statement.run(row));
  statement.free();
}
