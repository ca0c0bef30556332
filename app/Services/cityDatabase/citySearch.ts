import { type City, UTC_CITY } from '@Domain/city';
import { getSearchWords } from '@Domain/search/searchText';
import {
  isUtcQuery,
  matchAbbreviation,
  MAX_ABBREVIATION_CITY_COUNT,
  selectAbbreviationCities,
} from '@Domain/search/zoneAbbreviation';

import type { CitySearchResult } from '../CityRepository';
import type { SqlStatement } from '../SqlDatabase';
import { type CityDatabase, queryCities, queryLargestZoneCities } from './cityQueries';
import {
  buildFallbackStatements,
  buildMatchStatements,
  MAX_RESULT_COUNT,
} from './searchStatements';

/** Bounds the size of the SQL statements. Later words are ignored. */
const MAX_WORD_COUNT = 12;

/** An empty query suggests the largest city of each of these zones. */
const SUGGESTED_TIME_ZONES = [
  'Europe/London',
  'America/New_York',
  'Asia/Tokyo',
  'Europe/Paris',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Australia/Sydney',
  'Asia/Dubai',
  'America/Sao_Paulo',
  'Asia/Shanghai',
  'Europe/Moscow',
  'America/Mexico_City',
];

export async function querySearchResults(
  database: CityDatabase,
  query: string,
): Promise<CitySearchResult[]> {
  if (query.trim() === '') return (await querySuggestedCities(database)).map(buildNameResult);

  const words = getSearchWords(query).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];

  const zoneResults = await queryZoneResults(database, query);
  const results = await appendMatches(database, zoneResults, buildMatchStatements(words));
  return results.length > 0 ? results : appendMatches(database, [], buildFallbackStatements(words));
}

async function querySuggestedCities(database: CityDatabase): Promise<City[]> {
  const citiesByZone = await Promise.all(
    SUGGESTED_TIME_ZONES.map((timeZone) => queryLargestZoneCities(database, timeZone, 1)),
  );
  return citiesByZone.flat();
}

/** Returns the UTC row and the cities that use `query` as their zone abbreviation. */
async function queryZoneResults(
  database: CityDatabase,
  query: string,
): Promise<CitySearchResult[]> {
  const utcResults = isUtcQuery(query) ? [buildNameResult(UTC_CITY)] : [];
  const match = matchAbbreviation(query);
  if (!match) return utcResults;

  const citiesByZone = await Promise.all(
    match.timeZones.map((timeZone) =>
      queryLargestZoneCities(database, timeZone, MAX_ABBREVIATION_CITY_COUNT),
    ),
  );
  const cities = selectAbbreviationCities(citiesByZone);
  return [...utcResults, ...cities.map((city) => ({ city, abbreviation: match.abbreviation }))];
}

/** Executes `statements` in order until there are enough results. A city is listed once. */
async function appendMatches(
  database: CityDatabase,
  initialResults: CitySearchResult[],
  statements: SqlStatement[],
): Promise<CitySearchResult[]> {
  const resultsByCityId = new Map(initialResults.map((result) => [result.city.id, result]));
  for (const statement of statements) {
    if (resultsByCityId.size >= MAX_RESULT_COUNT) break;
    for (const city of await queryCities(database, statement)) {
      if (!resultsByCityId.has(city.id)) resultsByCityId.set(city.id, buildNameResult(city));
    }
  }
  return [...resultsByCityId.values()].slice(0, MAX_RESULT_COUNT);
}

function buildNameResult(city: City): CitySearchResult {
  return { city, abbreviation: null };
}
