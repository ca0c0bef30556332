export const THEME_SETTINGS = ['light', 'dark', 'system'] as const;

export type ThemeSetting = (typeof THEME_SETTINGS)[number];
export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F1F1F0',
  raisedSurface: '#FFFFFF',
  separator: '#DFE0E0',
  outline: '#82878C',
  text: '#222426',
  secondaryText: '#5F6469',
  accent: '#405DF0',
  onAccent: '#FFFFFF',
  accentText: '#2F49D1',
  accentSurface: '#DDE1F6',
  accentGlow: 'rgba(64, 93, 240, 0.55)',
  danger: '#CC2F35',
  dangerText: '#B8232A',
  dangerSurface: '#FCE4E3',
  warningText: '#5C4100',
  warningSurface: '#FFF0CE',
  daytimeFill: '#FFE9B3',
  daytimeOutline: '#B07C00',
  tabBar: '#303334',
  tabBarText: '#FFFFFF',
  tabBarSecondaryText: '#B4B8BD',
  tabBarIndicator: '#8FA3FF',
  toast: '#303334',
  toastText: '#FFFFFF',
  toastActionText: '#B9C4FF',
  backdrop: '#000000',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#222426',
  surface: '#303334',
  raisedSurface: '#3F4145',
  separator: '#424548',
  outline: '#8B9095',
  text: '#FFFFFF',
  secondaryText: '#B4B8BD',
  accentText: '#A9B7FF',
  accentSurface: '#353C5E',
  dangerText: '#FF9D9A',
  dangerSurface: '#4A2C2E',
  warningText: '#FFE2A3',
  warningSurface: '#453A1F',
  daytimeFill: '#54461F',
  daytimeOutline: '#E5B94B',
  tabBar: '#3B3B3D',
  toast: '#484B50',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const SPACING = {
  tiny: 4,
  gap: 8,
  medium: 12,
  cardInset: 14,
  gutter: 16,
  section: 24,
} as const;
export const RADIUS = { tile: 10, control: 14, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
export const FADE_DURATION_MS = 300;

/** The height by which the tab bar's "+" button extends over the screen above it. */
export const TAB_BAR_OVERHANG = 16;

export function resolveColorScheme(setting: ThemeSetting, deviceScheme: ColorScheme): ColorScheme {
  return setting === 'system' ? deviceScheme : setting;
}
