import { NO_SHIFT, type TimeShift } from '@Domain/timeShift';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface TimeShiftState {
  shift: TimeShift;
  /** Follows `shift` once it has been constant for `SETTLE_DELAY_MS`. */
  settledShift: TimeShift;
  setOffsetMinutes(offsetMinutes: number): void;
  /** Replaces the live clock with `baseInstant`, at offset 0. */
  setBaseInstant(baseInstant: number): void;
  resetShift(): void;
}

export type TimeShiftStore = StoreApi<TimeShiftState>;

export const SETTLE_DELAY_MS = 250;

/** Holds the state of the time slider, in memory only. */
export function createTimeShiftStore(): TimeShiftStore {
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<TimeShiftState>((setState, getState) => {
    function setShift(shift: TimeShift): void {
      setState({ shift });
      clearTimeout(settleTimer);
      settleTimer = setTimeout(() => setState({ settledShift: shift }), SETTLE_DELAY_MS);
    }

    return {
      shift: NO_SHIFT,
      settledShift: NO_SHIFT,
      setOffsetMinutes: (offsetMinutes) => setShift({ ...getState().shift, offsetMinutes }),
      setBaseInstant: (baseInstant) => setShift({ baseInstant, offsetMinutes: 0 }),
      resetShift: () => setShift(NO_SHIFT),
    };
  });
}
