import { URL_SCHEME } from '@Constants/appIdentity';
import { MS_PER_MINUTE } from '@Domain/duration';
import { getUtcOffsetMinutes, isKnownTimeZone } from '@Domain/timeZone';
import type { DeviceEnvironment, DeviceSettings } from '@Services/DeviceEnvironment';
import { createEmitter, type Unsubscribe } from '@Utils/emitter';
import { ignoreRejection } from '@Utils/ignoreRejection';
import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState, Dimensions, Linking } from 'react-native';

/** Indexed by the weekday number of expo-localization minus 1, which starts at Sunday. */
const ISO_WEEKDAYS_FROM_SUNDAY = [7, 1, 2, 3, 4, 5, 6];

/**
 * Call once, at module scope: it keeps the splash screen visible until `hideSplashScreen`, and its
 * system subscriptions last as long as the process. It needs no activity or window.
 */
export function createDeviceEnvironment(): DeviceEnvironment {
  const settingsEmitter = createEmitter();
  let isReduceMotionEnabled = false;

  function updateReduceMotion(isEnabled: boolean): void {
    isReduceMotionEnabled = isEnabled;
    settingsEmitter.emitEvent();
  }

  ignoreRejection(SplashScreen.preventAutoHideAsync());
  ignoreRejection(AccessibilityInfo.isReduceMotionEnabled().then(updateReduceMotion));
  AccessibilityInfo.addEventListener('reduceMotionChanged', updateReduceMotion);
  AppState.addEventListener('change', () => settingsEmitter.emitEvent());
  Appearance.addChangeListener(() => settingsEmitter.emitEvent());
  Dimensions.addEventListener('change', () => settingsEmitter.emitEvent());

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getNow: () => Date.now(),
    getSettings: () => ({ ...readSystemSettings(), isReduceMotionEnabled }),
    onSettingsChange: settingsEmitter.addListener,
    applyTheme(theme, backgroundColor) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      ignoreRejection(SystemUI.setBackgroundColorAsync(backgroundColor));
    },
    hideSplashScreen: () => SplashScreen.hide(),
    openSystemSettings: () => Linking.openSettings(),
    openExternalUrl: (url) => Linking.openURL(url),
    onAppUrl,
  };
}

function readSystemSettings(): Omit<DeviceSettings, 'isReduceMotionEnabled'> {
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    timeZone,
    utcOffsetMinutes:
      timeZone !== null && isKnownTimeZone(timeZone)
        ? getUtcOffsetMinutes(timeZone, Date.now())
        : readSystemOffsetMinutes(Date.now()),
    languageCodes: getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: ISO_WEEKDAYS_FROM_SUNDAY[(firstWeekday ?? 0) - 1] ?? 1,
    // This is the override of `applyTheme` while one is set; the app then ignores the value.
    colorScheme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
    fontScale: Dimensions.get('window').fontScale,
    // iOS reports 'inactive' while the app is visible behind a system prompt or Control Center.
    isForeground: AppState.currentState !== 'background',
  };
}

/** Uses a new formatter, because `Date` keeps a stale offset after a zone change. */
function readSystemOffsetMinutes(instant: number): number {
  const parts = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  }).formatToParts(instant);
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);

  const wallInstant = Date.UTC(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    getField('hour'),
    getField('minute'),
  );
  return wallInstant / MS_PER_MINUTE - Math.floor(instant / MS_PER_MINUTE);
}

function onAppUrl(listener: (url: string) => void): Unsubscribe {
  let isSubscribed = true;

  function deliverUrl(url: string | null | undefined): void {
    if (isSubscribed && url?.startsWith(`${URL_SCHEME}://`)) listener(url);
  }

  const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
  ignoreRejection(Linking.getInitialURL().then(deliverUrl));
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
