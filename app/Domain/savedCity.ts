import { compareStrings } from '@Utils/compareStrings';
import * as z from 'zod/mini';

export const MAX_SAVED_CITY_COUNT = 50;

/** The identity of a saved city is its `cityId`; `id` only breaks ties in `order`. */
export const savedCitySchema = z.object({
  id: z.string(),
  cityId: z.int(),
  /** Fractional, so that moving a city rewrites one record. */
  order: z.number(),
  createdAt: z.iso.datetime({ precision: 3 }),
  updatedAt: z.iso.datetime({ precision: 3 }),
  deleted: z.boolean(),
});

export type SavedCity = z.infer<typeof savedCitySchema>;

export function compareSavedCities(first: SavedCity, second: SavedCity): number {
  return first.order - second.order || compareStrings(first.id, second.id);
}

/** Returns an `order` that sorts after all of `sortedCities`. */
export function getAppendOrder(sortedCities: SavedCity[]): number {
  return (sortedCities.at(-1)?.order ?? 0) + 1;
}

/**
 * Returns the cities whose `order` changes when `cityId` moves directly after `precedingCityId`
 * (to the top if null). That is one city, unless no number lies between the adjacent orders.
 * Returns none if either id is not in `sortedCities`.
 */
export function moveSavedCity(
  sortedCities: SavedCity[],
  cityId: number,
  precedingCityId: number | null,
): SavedCity[] {
  const movedCity = sortedCities.find((city) => city.cityId === cityId);
  if (!movedCity) return [];

  const otherCities = sortedCities.filter((city) => city !== movedCity);
  const targetIndex = otherCities.findIndex((city) => city.cityId === precedingCityId) + 1;
  if (targetIndex === 0 && precedingCityId !== null) return [];

  const lowerOrder = otherCities[targetIndex - 1]?.order ?? (otherCities[0]?.order ?? 0) - 2;
  const upperOrder = otherCities[targetIndex]?.order ?? lowerOrder + 2;
  const order = (lowerOrder + upperOrder) / 2;
  if (lowerOrder < order && order < upperOrder) return [{ ...movedCity, order }];

  otherCities.splice(targetIndex, 0, movedCity);
  return otherCities.map((city, index) => ({ ...city, order: index + 1 }));
}
