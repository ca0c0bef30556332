import type { City } from '@Domain/city';
import { resolveWidgetCityIds } from '@Domain/widgetSelection';
import { useMemo } from 'react';

import { useCityStore, useUserDataStore } from './useStores';

/** Returns the cities that the widgets show, in display order. */
export function useWidgetCities(): City[] {
  const savedCities = useCityStore((state) => state.visibleCities);
  const selectedCityIds = useUserDataStore((state) => state.widgetCityIds);
  return useMemo(() => {
    const savedCityIds = savedCities.map(({ id }) => id);
    return resolveWidgetCityIds(selectedCityIds, savedCityIds).flatMap((cityId) =>
      savedCities.filter(({ id }) => id === cityId),
    );
  }, [savedCities, selectedCityIds]);
}
