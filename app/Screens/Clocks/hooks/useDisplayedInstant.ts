import { getShiftedInstant } from '@Domain/timeShift';
import { useDeviceStore } from '@Hooks/useStores';
import { useEffect, useState } from 'react';

import { useClocksStores, useTimeShiftStore } from '../ClocksContext';

/**
 * Returns the instant that the screen displays. While `isVisible` is false it skips slider steps
 * and updates once the slider has settled.
 */
export function useDisplayedInstant(isVisible: boolean): number {
  const { timeShift } = useClocksStores();
  const now = useDeviceStore((state) => state.now);
  const liveShift = useTimeShiftStore((state) => (isVisible ? state.shift : null));
  const [settledShift, setSettledShift] = useState(timeShift.getState().shift);
  useEffect(() => timeShift.getState().onSettle(setSettledShift), [timeShift]);
  return getShiftedInstant(liveShift ?? settledShift, now);
}
