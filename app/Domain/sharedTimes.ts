import type { City, ClockLocation } from './city';
import { getWallTime, type WallTime } from './wallTime';

export interface SharedTime extends WallTime {
  location: ClockLocation;
}

/** Returns the wall time at `instant` in `userLocation`, then in each other city of `savedCities`. */
export function getSharedTimes(
  instant: number,
  userLocation: ClockLocation,
  savedCities: City[],
): SharedTime[] {
  const otherCities = savedCities.filter((city) => city.id !== userLocation.id);
  return [userLocation, ...otherCities].map((location) => ({
    location,
    ...getWallTime(instant, location.timeZone),
  }));
}
