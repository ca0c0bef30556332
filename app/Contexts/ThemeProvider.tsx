import { FADE_DURATION_MS, resolveColorScheme, THEME_COLORS } from '@Constants/theme';
import { useDeviceStore, useSettingsStore } from '@Hooks/useStores';
import { isLargeTextLayout } from '@Utils/largeTextLayout';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useServices } from './RuntimeContext';
import { type Theme, ThemeContext } from './ThemeContext';

const MAX_ICON_SCALE = 1.8;

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { deviceEnvironment } = useServices();
  const themeSetting = useSettingsStore((state) => state.theme);
  const colorScheme = useDeviceStore((state) =>
    resolveColorScheme(themeSetting, state.colorScheme),
  );
  const fontScale = useDeviceStore((state) => state.fontScale);
  const isReduceMotionEnabled = useDeviceStore((state) => state.isReduceMotionEnabled);
  const screenWidth = useSafeAreaFrame().width;

  useEffect(() => {
    deviceEnvironment.applyTheme(themeSetting, THEME_COLORS[colorScheme].background);
  }, [deviceEnvironment, themeSetting, colorScheme]);

  const theme = useMemo<Theme>(
    () => ({
      colorScheme,
      colors: THEME_COLORS[colorScheme],
      fontScale,
      isLargeText: isLargeTextLayout(fontScale, screenWidth),
      iconScale: Math.min(Math.max(fontScale, 1), MAX_ICON_SCALE),
      isReduceMotionEnabled,
      transitionDurationMs: isReduceMotionEnabled ? 0 : FADE_DURATION_MS,
      screenWidth,
    }),
    [colorScheme, fontScale, isReduceMotionEnabled, screenWidth],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
