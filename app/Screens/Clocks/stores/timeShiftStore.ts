import { NO_SHIFT, type TimeShift } from '@Domain/timeShift';
import type { Unsubscribe } from '@Utils/emitter';
import { createStore, type StoreApi } from 'zustand/vanilla';

type SettleListener = (shift: TimeShift) => void;

export interface TimeShiftState {
  shift: TimeShift;
  setOffsetMinutes(offsetMinutes: number): void;
  /** Replaces the live clock with `baseInstant`, at offset 0. */
  setBaseInstant(baseInstant: number): void;
  resetShift(): void;
  /**
   * Calls `listener` once `shift` has been constant for `SETTLE_DELAY_MS`. Listeners run in small
   * batches, and a new shift cancels the remaining ones, so they never delay a slider step.
   */
  onSettle(listener: SettleListener): Unsubscribe;
}

export type TimeShiftStore = StoreApi<TimeShiftState>;

const SETTLE_DELAY_MS = 250;
const BATCH_INTERVAL_MS = 16;
const BATCH_SIZE = 4;

/** Holds the state of the time slider, in memory only. */
export function createTimeShiftStore(): TimeShiftStore {
  const listeners = new Set<SettleListener>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyInBatches(pendingListeners: SettleListener[], shift: TimeShift): void {
    pendingListeners.slice(0, BATCH_SIZE).forEach((listener) => listener(shift));
    if (pendingListeners.length <= BATCH_SIZE) return;
    const remainingListeners = pendingListeners.slice(BATCH_SIZE);
    timer = setTimeout(() => notifyInBatches(remainingListeners, shift), BATCH_INTERVAL_MS);
  }

  return createStore<TimeShiftState>((setState, getState) => {
    function setShift(shift: TimeShift): void {
      setState({ shift });
      clearTimeout(timer);
      timer = setTimeout(() => notifyInBatches([...listeners], shift), SETTLE_DELAY_MS);
    }

    return {
      shift: NO_SHIFT,
      setOffsetMinutes: (offsetMinutes) => setShift({ ...getState().shift, offsetMinutes }),
      setBaseInstant: (baseInstant) => setShift({ baseInstant, offsetMinutes: 0 }),
      resetShift: () => setShift(NO_SHIFT),
      onSettle(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  });
}
