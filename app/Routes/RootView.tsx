import { ErrorBoundary } from '@Components/ErrorBoundary';
import { ToastHost } from '@Components/ToastHost';
import { useTheme } from '@Contexts/ThemeContext';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LaunchGate } from './LaunchGate';
import { RootNavigator } from './RootNavigator';

export function RootView(): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <LaunchGate>
        <ErrorBoundary>
          <RootNavigator />
          <ToastHost />
        </ErrorBoundary>
      </LaunchGate>
    </GestureHandlerRootView>
  );
}
