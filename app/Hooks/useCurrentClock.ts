import { type CityClock, getCityClock } from '@Domain/clock';

import { useDeviceStore } from './useStores';

/** Returns the clock of `timeZone` at the current minute. */
export function useCurrentClock(timeZone: string): CityClock {
  const instant = useDeviceStore((state) => state.now);
  const userTimeZone = useDeviceStore((state) => state.timeZone);
  return getCityClock({ instant, timeZone, userTimeZone });
}
