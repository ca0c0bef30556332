export interface NearbyCity {
  id: number;
  population: number;
  distanceKm: number;
  isInUserZone: boolean;
}

/** Beyond this distance a city in the user's zone has no priority over those in other zones. */
const MAX_ZONE_PRIORITY_DISTANCE_KM = 150;
const POPULATION_ROOT_PER_KM = 200;

/** Returns the id of the city that names the user's position, or null without `candidates`. */
export function selectNearestCityId(candidates: NearbyCity[]): number | null {
  const zoneCandidates = candidates.filter(
    (city) => city.isInUserZone && city.distanceKm <= MAX_ZONE_PRIORITY_DISTANCE_KM,
  );
  const [nearestCity] = [...(zoneCandidates.length > 0 ? zoneCandidates : candidates)].sort(
    (first, second) => getEdgeDistanceKm(first) - getEdgeDistanceKm(second),
  );
  return nearestCity?.id ?? null;
}

/** Subtracts a radius estimated from the population, so that Times Square is in New York. */
function getEdgeDistanceKm({ distanceKm, population }: NearbyCity): number {
  return distanceKm - Math.sqrt(population) / POPULATION_ROOT_PER_KM;
}
