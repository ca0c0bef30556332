import { SKY_CROSSFADE_DURATION_MS } from '@Constants/skyPalette';
import { useTheme } from '@Contexts/ThemeContext';
import type { DayPhase } from '@Domain/dayPhase';
import { getSkyTextColor } from '@Domain/sky/skyColors';
import { useMemo } from 'react';

export interface SkyTextStyle {
  color: string;
  transitionProperty: 'color' | 'none';
  transitionDuration: number;
}

/** Returns the style of animated text whose colour crossfades with the sky behind it. */
export function useSkyTextStyle(phase: DayPhase): SkyTextStyle {
  const { isReduceMotionEnabled } = useTheme();
  return useMemo(
    () => ({
      color: getSkyTextColor(phase),
      transitionProperty: isReduceMotionEnabled ? 'none' : 'color',
      transitionDuration: SKY_CROSSFADE_DURATION_MS,
    }),
    [phase, isReduceMotionEnabled],
  );
}
