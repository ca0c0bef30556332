import { computeStepScores, type StepScore } from '@Domain/bestTime';
import { useCityStore, useDeviceStore } from '@Hooks/useStores';
import { useMemo } from 'react';

/** Scores the slider's steps around `baseInstant` for the user and every saved city. */
export function useStepScores(baseInstant: number): StepScore[] {
  const userTimeZone = useDeviceStore((state) => state.timeZone);
  const cities = useCityStore((state) => state.visibleCities);
  return useMemo(
    () => computeStepScores(baseInstant, [userTimeZone, ...cities.map((city) => city.timeZone)]),
    [baseInstant, userTimeZone, cities],
  );
}
