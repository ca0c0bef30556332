import { DoubleTapGuard } from '@Components/DoubleTapGuard';
import { FADE_DURATION_MS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { PortalProvider } from '@gorhom/portal';
import { useOverlayStore } from '@Hooks/useStores';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '@Screens/About/AboutScreen';
import { CitySearchScreen } from '@Screens/CitySearch/CitySearchScreen';
import { ReminderEditorScreen } from '@Screens/ReminderEditor/ReminderEditorScreen';
import { WidgetCitiesScreen } from '@Screens/WidgetCities/WidgetCitiesScreen';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RootStackParamList } from './routeParams';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const DOCUMENT_TITLE = { enabled: false };

export function RootNavigator(): ReactElement {
  const { colors, colorScheme, isReduceMotionEnabled } = useTheme();

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <PortalProvider>
        <SheetUnderlay>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              animation: isReduceMotionEnabled ? 'none' : 'default',
            }}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="WidgetCities" component={WidgetCitiesScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            {/* A native modal presentation would cover the sheets and toasts of the root view. */}
            <Stack.Group
              screenLayout={renderGuardedScreen}
              screenOptions={{
                animation: isReduceMotionEnabled ? 'none' : 'slide_from_bottom',
                animationDuration: FADE_DURATION_MS,
                gestureEnabled: false,
              }}
            >
              <Stack.Screen name="CitySearch" component={CitySearchScreen} />
              <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
            </Stack.Group>
          </Stack.Navigator>
        </SheetUnderlay>
      </PortalProvider>
    </NavigationContainer>
  );
}

function renderGuardedScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <DoubleTapGuard />
    </>
  );
}

/** Hides the screens from screen readers while a sheet covers them. */
function SheetUnderlay({ children }: PropsWithChildren): ReactElement {
  const isSheetOpen = useOverlayStore((state) => state.openSheetIds.length > 0);
  return (
    <View aria-hidden={isSheetOpen} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
