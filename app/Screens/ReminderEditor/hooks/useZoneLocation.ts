import { useRuntime } from '@Contexts/RuntimeContext';
import { buildZoneLocation, type City, type ClockLocation } from '@Domain/city';
import { useCityStore, useLocationStore } from '@Hooks/useStores';
import type { ZoneSelection } from '@Routes/routeParams';
import { ignoreRejection } from '@Utils/ignoreRejection';
import { useEffect, useState } from 'react';

/** Returns the city of a selection, or its zone while the city is loading or cannot be read. */
export function useZoneLocation({ cityId, timeZone }: ZoneSelection): ClockLocation {
  const { cityRepository } = useRuntime();
  const userLocation = useLocationStore((state) => state.location);
  const storedCity = useCityStore(({ citiesById }) =>
    cityId === null ? undefined : citiesById.get(cityId),
  );
  const [loadedCities, setLoadedCities] = useState<City[]>([]);

  const isUserLocation = cityId === userLocation.id && timeZone === userLocation.timeZone;
  const location = isUserLocation
    ? userLocation
    : (storedCity ?? loadedCities.find(({ id }) => id === cityId));
  const isMissing = location === undefined;

  useEffect(() => {
    if (cityId === null || !isMissing) return;
    ignoreRejection(
      cityRepository
        .getCitiesByIds([cityId])
        .then((cities) => setLoadedCities((previousCities) => [...previousCities, ...cities])),
    );
  }, [cityId, cityRepository, isMissing]);

  return location ?? buildZoneLocation(timeZone);
}
