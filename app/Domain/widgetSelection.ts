import * as z from 'zod/mini';

export const MAX_WIDGET_CITY_COUNT = 4;

export const widgetSelectionSchema = z.object({
  cityIds: z.array(z.int()).check(z.maxLength(MAX_WIDGET_CITY_COUNT)),
  updatedAt: z.iso.datetime({ precision: 3 }),
  deleted: z.boolean(),
});

/**
 * Returns the ids that the widgets show. A selected city that is no longer saved falls back to
 * the first saved city not yet shown. An empty selection shows the first saved cities.
 */
export function resolveWidgetCityIds(selectedCityIds: number[], savedCityIds: number[]): number[] {
  if (selectedCityIds.length === 0) return savedCityIds.slice(0, MAX_WIDGET_CITY_COUNT);

  const fallbackCityIds = savedCityIds.filter((cityId) => !selectedCityIds.includes(cityId));
  return selectedCityIds.flatMap((cityId) =>
    savedCityIds.includes(cityId) ? [cityId] : fallbackCityIds.splice(0, 1),
  );
}
