import type { City } from '@Domain/city';

import type { Coordinates } from './Geolocator';

export interface CitySearchResult {
  city: City;
  /** The zone abbreviation that matched the query, or null for a match by name. */
  abbreviation: string | null;
}

/** Every method rejects if the city database cannot be read; a later call opens it again. */
export interface CityRepository {
  /** Omits ids that the city database lacks. */
  getCitiesByIds(cityIds: number[]): Promise<City[]>;
  /** An empty `query` returns large cities across zones. */
  searchCities(query: string): Promise<CitySearchResult[]>;
  /** Returns the city that represents `timeZone`, or null if the zone has none. */
  findZoneCity(timeZone: string): Promise<City | null>;
  findNearestCity(coordinates: Coordinates, timeZone: string): Promise<City | null>;
}
