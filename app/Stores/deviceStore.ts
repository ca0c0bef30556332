import { MS_PER_MINUTE, truncateInstantToMinute } from '@Domain/duration';
import { buildFixedOffsetZone, isKnownTimeZone } from '@Domain/timeZone';
import type { DeviceEnvironment, DeviceSettings } from '@Services/DeviceEnvironment';
import type { Unsubscribe } from '@Utils/emitter';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DeviceState extends Omit<DeviceSettings, 'timeZone' | 'utcOffsetMinutes'> {
  /** The current instant, truncated to the minute. */
  now: number;
  /** The user's zone. Always accepted by the functions of @Domain/timeZone. */
  timeZone: string;
  /** False if `timeZone` is a fixed offset substituted for a device zone unknown to the zone data. */
  isTimeZoneKnown: boolean;
}

type ResolvedSettings = Omit<DeviceState, 'now'>;

export type DeviceStore = StoreApi<DeviceState>;

/** Used until the first successful read. The Clocks tab reports the zone as unknown. */
const FALLBACK_SETTINGS: DeviceSettings = {
  timeZone: null,
  utcOffsetMinutes: 0,
  languageCodes: [],
  uses24HourClock: true,
  firstWeekday: 1,
  colorScheme: 'light',
  fontScale: 1,
  isReduceMotionEnabled: false,
  isForeground: true,
};

export function createDeviceStore(environment: DeviceEnvironment): DeviceStore {
  return createStore(() => readDeviceState(environment, resolveSettings(FALLBACK_SETTINGS)));
}

export function hasEnteredForeground(state: DeviceState, previousState: DeviceState): boolean {
  return state.isForeground && !previousState.isForeground;
}

/** Rereads the clock and the device settings. */
export function refreshDeviceStore(store: DeviceStore, environment: DeviceEnvironment): void {
  store.setState(readDeviceState(environment, store.getState()));
}

/** Runs the app's only clock timer: on each minute boundary, and only in the foreground. */
export function startMinuteTimer(store: DeviceStore, environment: DeviceEnvironment): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runTick(): void {
    clearTimeout(timer);
    refreshDeviceStore(store, environment);
    const { now, isForeground } = store.getState();
    if (isForeground) {
      timer = setTimeout(runTick, now + MS_PER_MINUTE - environment.getNow());
    }
  }

  runTick();
  const unsubscribe = environment.onSettingsChange(runTick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Keeps `previousSettings` if the device settings cannot be read, so that the clock keeps running. */
function readDeviceState(
  environment: DeviceEnvironment,
  previousSettings: ResolvedSettings,
): DeviceState {
  const now = truncateInstantToMinute(environment.getNow());
  try {
    return { ...resolveSettings(environment.getSettings()), now };
  } catch {
    return { ...previousSettings, now };
  }
}

function resolveSettings({
  timeZone,
  utcOffsetMinutes,
  ...settings
}: DeviceSettings): ResolvedSettings {
  const isTimeZoneKnown = timeZone !== null && isKnownTimeZone(timeZone);
  return {
    ...settings,
    timeZone: isTimeZoneKnown ? timeZone : buildFixedOffsetZone(utcOffsetMinutes),
    isTimeZoneKnown,
  };
}
