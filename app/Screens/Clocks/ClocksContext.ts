import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { TimeShiftState, TimeShiftStore } from './stores/timeShiftStore';
import type { ViewportStore } from './stores/viewportStore';

/** State that changes on every slider step or scroll event, and so bypasses the screen's render. */
export interface ClocksStores {
  timeShift: TimeShiftStore;
  viewport: ViewportStore;
}

export const ClocksContext = createContext<ClocksStores | null>(null);

export function useClocksStores(): ClocksStores {
  const stores = useContext(ClocksContext);
  if (!stores) throw new Error('useClocksStores requires a ClocksContext ancestor');
  return stores;
}

export function useTimeShiftStore<Selection>(
  select: (state: TimeShiftState) => Selection,
): Selection {
  return useStore(useClocksStores().timeShift, select);
}
