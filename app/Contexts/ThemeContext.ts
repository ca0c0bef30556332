import type { ColorScheme, ThemeColors } from '@Constants/theme';
import { createContext, useContext } from 'react';

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  fontScale: number;
  /** True when layouts stack vertically. */
  isLargeText: boolean;
  /** The factor for icons beside text; it follows `fontScale` up to a limit. */
  iconScale: number;
  isReduceMotionEnabled: boolean;
  /** The duration of fades and slides; 0 with Reduce Motion. */
  transitionDurationMs: number;
  screenWidth: number;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}
