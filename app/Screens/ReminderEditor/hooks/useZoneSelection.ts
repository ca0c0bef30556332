import type { ZoneSelection } from '@Routes/routeParams';
import { useCallback, useEffect } from 'react';

import type { ReminderForm } from './useReminderForm';

/** Returns a setter for the form's zone, and applies each `searchResult` that City search returns. */
export function useZoneSelection(
  { setValue }: ReminderForm,
  searchResult: ZoneSelection | undefined,
): (zone: ZoneSelection) => void {
  const selectZone = useCallback(
    ({ cityId, timeZone }: ZoneSelection) => {
      setValue('cityId', cityId, { shouldDirty: true });
      setValue('timeZone', timeZone, { shouldDirty: true });
    },
    [setValue],
  );

  useEffect(() => {
    if (searchResult) selectZone(searchResult);
  }, [searchResult, selectZone]);

  return selectZone;
}
