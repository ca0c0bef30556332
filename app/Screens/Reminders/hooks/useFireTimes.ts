import { type ClockLocation, resolveLocation } from '@Domain/city';
import type { Reminder } from '@Domain/reminder';
import { getWallTime, type WallTime } from '@Domain/wallTime';
import { useCityStore, useDeviceStore, useFormatter, useLocationStore } from '@Hooks/useStores';
import { useMemo } from 'react';

import { formatFireDay } from '../reminderLabels';

export interface FireTime extends WallTime {
  location: ClockLocation;
  /** The city's name, or "Your time". */
  label: string;
  dayLabel: string;
}

/** Returns `fireInstant` in the reminder's zone and in the user's zone; empty if it is null. */
export function useFireTimes(reminder: Reminder, fireInstant: number | null): FireTime[] {
  const formatter = useFormatter();
  const now = useDeviceStore((state) => state.now);
  const userTimeZone = useDeviceStore((state) => state.timeZone);
  const userLocation = useLocationStore((state) => state.location);
  const citiesById = useCityStore((state) => state.citiesById);
  const location = useMemo(() => resolveLocation(reminder, citiesById), [reminder, citiesById]);

  if (fireInstant === null) return [];
  return [
    { location, timeZone: reminder.timeZone, label: location.names[formatter.language] },
    { location: userLocation, timeZone: userTimeZone, label: formatter.t('common.yourTime') },
  ].map(({ timeZone, ...fireTime }) => ({
    ...fireTime,
    ...getWallTime(fireInstant, timeZone),
    dayLabel: formatFireDay(fireInstant, timeZone, now, formatter),
  }));
}
