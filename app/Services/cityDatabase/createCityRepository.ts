import { UTC_CITY } from '@Domain/city';
import { selectNearestCityId } from '@Domain/nearestCity';
import { withTimeout } from '@Utils/withTimeout';

import type { CityRepository } from '../CityRepository';
import type { OpenDatabase } from '../SqlDatabase';
import {
  type CityDatabase,
  queryCitiesByIds,
  queryNearbyCities,
  queryZoneCity,
} from './cityQueries';
import { querySearchResults } from './citySearch';

/** UTC and its aliases in the zone data. */
const UTC_ZONE_PATTERN = /^(Etc\/)?(UTC|UCT|Universal|Zulu|Greenwich|GMT([+-]?0)?)$/;

/** Opens the city database on first use, and again after any failure. */
export function createCityRepository(openDatabase: OpenDatabase): CityRepository {
  let connection: Promise<CityDatabase> | null = null;

  async function readDatabase<Result>(
    operationName: string,
    readResult: (database: CityDatabase) => Promise<Result>,
  ): Promise<Result> {
    const usedConnection = (connection ??= openDatabase());
    try {
      return await withTimeout(usedConnection.then(readResult), operationName);
    } catch (error) {
      if (connection === usedConnection) connection = null;
      throw error;
    }
  }

  return {
    async getCitiesByIds(cityIds) {
      const cities = await readDatabase('getCitiesByIds', (database) =>
        queryCitiesByIds(database, cityIds),
      );
      return cityIds.includes(UTC_CITY.id) ? [...cities, UTC_CITY] : cities;
    },

    searchCities: (query) =>
      readDatabase('searchCities', (database) => querySearchResults(database, query)),

    async findZoneCity(timeZone) {
      if (UTC_ZONE_PATTERN.test(timeZone)) return UTC_CITY;
      return readDatabase('findZoneCity', (database) => queryZoneCity(database, timeZone));
    },

    findNearestCity: (coordinates, timeZone) =>
      readDatabase('findNearestCity', async (database) => {
        const canonicalZone = (await queryZoneCity(database, timeZone))?.timeZone ?? timeZone;
        const candidates = await queryNearbyCities(database, coordinates, canonicalZone);
        const cityId = selectNearestCityId(candidates);
        const [city] = cityId === null ? [] : await queryCitiesByIds(database, [cityId]);
        return city ?? null;
      }),
  };
}
