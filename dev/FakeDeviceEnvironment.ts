import type { DeviceEnvironment, DeviceSettings } from '@Services/DeviceEnvironment';
import { createEmitter } from '@Utils/emitter';

import { version } from '../package.json';

const DEFAULT_SETTINGS: DeviceSettings = {
  timeZone: 'America/New_York',
  utcOffsetMinutes: -300,
  languageCodes: ['en'],
  uses24HourClock: true,
  firstWeekday: 1,
  colorScheme: 'light',
  fontScale: 1,
  isReduceMotionEnabled: false,
  isForeground: true,
};

/** A device whose clock and settings are settable. The clock advances with `readSystemClock`. */
export class FakeDeviceEnvironment implements DeviceEnvironment {
  readonly appVersion = version;
  /** Every URL that the app opened; the system settings appear as "app-settings:". */
  readonly openedUrls: string[] = [];
  private settings: DeviceSettings;
  private clockOffsetMs = 0;
  private readonly settingsEmitter = createEmitter();
  private readonly urlEmitter = createEmitter<string>();

  readonly onSettingsChange = this.settingsEmitter.addListener;
  readonly onAppUrl = this.urlEmitter.addListener;
  readonly emitAppUrl = this.urlEmitter.emitEvent;

  constructor(
    settings: Partial<DeviceSettings> = {},
    private readonly readSystemClock: () => number = () => Date.now(),
  ) {
    this.settings = { ...DEFAULT_SETTINGS, ...settings };
  }

  getNow(): number {
    return this.readSystemClock() + this.clockOffsetMs;
  }

  setNow(instant: number): void {
    this.clockOffsetMs = instant - this.readSystemClock();
    this.settingsEmitter.emitEvent();
  }

  getSettings(): DeviceSettings {
    return this.settings;
  }

  updateSettings(changes: Partial<DeviceSettings>): void {
    this.settings = { ...this.settings, ...changes };
    this.settingsEmitter.emitEvent();
  }

  /** The stand-in has no system-drawn UI. */
  applyTheme(): void {}

  /** The stand-in has no splash screen. */
  hideSplashScreen(): void {}

  openSystemSettings(): Promise<void> {
    return this.openExternalUrl('app-settings:');
  }

  async openExternalUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
