import { FailureView } from '@Components/FailureView';
import { FONT_FAMILIES } from '@Constants/typography';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { useCityStore, useUserDataStore } from '@Hooks/useStores';
import { useFonts } from 'expo-font';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

/** After this delay a spinner replaces the splash screen, so that a slow launch is visible. */
const MAX_SPLASH_DURATION_MS = 1500;

/** The first render waits for the saved cities until this timeout, so that rows appear together. */
const CITY_LOAD_TIMEOUT_MS = 1000;

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Onest_400Regular,
  [FONT_FAMILIES.medium]: Onest_500Medium,
  [FONT_FAMILIES.semibold]: Onest_600SemiBold,
};

/** Renders `children` once the fonts and the user's data have loaded. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { deviceEnvironment } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadStatus = useUserDataStore((state) => state.loadStatus);
  const loadRecords = useUserDataStore((state) => state.loadRecords);
  const areCitiesLoading = useCityStore((state) => state.loadStatus === 'loading');
  const [hasCityLoadTimedOut, setHasCityLoadTimedOut] = useState(false);

  const isLoading =
    (!areFontsLoaded && !fontError) ||
    loadStatus === 'loading' ||
    (loadStatus === 'ready' && areCitiesLoading && !hasCityLoadTimedOut);

  useEffect(() => {
    if (loadStatus !== 'ready' || !areCitiesLoading) return;
    const timer = setTimeout(() => setHasCityLoadTimedOut(true), CITY_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadStatus, areCitiesLoading]);

  useEffect(() => {
    const delayMs = isLoading ? MAX_SPLASH_DURATION_MS : 0;
    const timer = setTimeout(() => deviceEnvironment.hideSplashScreen(), delayMs);
    return () => clearTimeout(timer);
  }, [deviceEnvironment, isLoading]);

  if (isLoading) {
    return (
      <ActivityIndicator
        size="large"
        aria-label={t('common.loading')}
        color={colors.accentText}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (loadStatus === 'failed') return <FailureView kind="databaseError" onRetry={loadRecords} />;
  return children;
}
