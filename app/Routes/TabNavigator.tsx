import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ClocksScreen } from '@Screens/Clocks/ClocksScreen';
import { RemindersScreen } from '@Screens/Reminders/RemindersScreen';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import type { ReactElement } from 'react';

import { TabBar } from './Components/TabBar';
import type { TabParamList } from './routeParams';
import { useExternalNavigation } from './useExternalNavigation';
import { useQuickActions } from './useQuickActions';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useExternalNavigation();
  useQuickActions();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Clocks" component={ClocksScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
