import { SKY_CROSSFADE_DURATION_MS } from '@Constants/skyPalette';
import { useTheme } from '@Contexts/ThemeContext';
import { useMemo } from 'react';

export interface SkyTextStyle {
  color: string;
  transitionProperty: 'color' | 'none';
  transitionDuration: number;
}

/** Returns the style of animated text whose colour crossfades with the sky behind it. */
export function useSkyTextStyle(color: string): SkyTextStyle {
  const { isReduceMotionEnabled } = useTheme();
  return useMemo(
    () => ({
      color,
      transitionProperty: isReduceMotionEnabled ? 'none' : 'color',
      transitionDuration: SKY_CROSSFADE_DURATION_MS,
    }),
    [color, isReduceMotionEnabled],
  );
}
