import type { ColorScheme, ThemeSetting } from '@Constants/theme';
import type { Unsubscribe } from '@Utils/emitter';

export interface DeviceSettings {
  /** As reported by the system; it can be null or unknown to the bundled zone data. */
  timeZone: string | null;
  /** The system's current offset, positive east of Greenwich. Used only if `timeZone` is unknown. */
  utcOffsetMinutes: number;
  /** Two-letter codes in order of preference. */
  languageCodes: string[];
  uses24HourClock: boolean;
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  firstWeekday: number;
  colorScheme: ColorScheme;
  fontScale: number;
  isReduceMotionEnabled: boolean;
  isForeground: boolean;
}

export interface DeviceEnvironment {
  readonly appVersion: string;
  getNow(): number;
  /** Reads the system on every call; the result is never cached. */
  getSettings(): DeviceSettings;
  /** Fires when `getSettings()` may have changed. Zone and 12/24 h changes have no system event. */
  onSettingsChange(listener: () => void): Unsubscribe;
  /** Applies `theme` to system-drawn UI: pickers, keyboard, share sheet and root view. */
  applyTheme(theme: ThemeSetting, backgroundColor: string): void;
  hideSplashScreen(): void;
  openSystemSettings(): Promise<void>;
  openExternalUrl(url: string): Promise<void>;
  /** Fires for each URL with the app's scheme, including the URL that launched the app. */
  onAppUrl(listener: (url: string) => void): Unsubscribe;
}
