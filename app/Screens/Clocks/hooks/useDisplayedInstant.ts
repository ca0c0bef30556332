import { getShiftedInstant } from '@Domain/timeShift';
import { useDeviceStore } from '@Hooks/useStores';
import { useDeferredValue } from 'react';

import { useTimeShiftStore } from '../ClocksContext';

/**
 * Returns the instant that the screen displays. While `isVisible` is false it skips slider steps,
 * and catches up in an interruptible render once the slider has settled.
 */
export function useDisplayedInstant(isVisible: boolean): number {
  const now = useDeviceStore((state) => state.now);
  const liveInstant = useTimeShiftStore(({ shift }) =>
    isVisible ? getShiftedInstant(shift, now) : null,
  );
  const settledInstant = useDeferredValue(
    useTimeShiftStore(({ settledShift }) => getShiftedInstant(settledShift, now)),
  );
  return liveInstant ?? settledInstant;
}
