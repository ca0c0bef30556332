import { PressableSurface } from '@Components/PressableSurface';
import { RADIUS, SPACING, TAB_BAR_OVERHANG } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from '../routeParams';
import { AddSheet } from './AddSheet';
import { NOTCH_CENTER_INSET, NOTCH_RADIUS, TabBarShape } from './TabBarShape';
import { TabButton } from './TabButton';

const BAR_HEIGHT = 56;
const ADD_BUTTON_SIZE = 56;
const TABS_RIGHT_INSET = NOTCH_CENTER_INSET + NOTCH_RADIUS;
const ADD_LABEL_KEYS = {
  Clocks: 'common.addCity',
  Reminders: 'common.newReminder',
  Settings: 'common.add',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, screenWidth } = useTheme();
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);

  const tabNames = state.routeNames as (keyof TabParamList)[];
  const selectedTabName = tabNames[state.index]!;
  const barHeight = BAR_HEIGHT + insets.bottom;
  const tabWidth = (screenWidth - SPACING.gap - TABS_RIGHT_INSET) / tabNames.length;

  function openCitySearch(): void {
    setIsAddSheetVisible(false);
    navigation.navigate('Clocks');
    navigation.navigate('CitySearch', { purpose: 'addCity' });
  }

  function openReminderEditor(): void {
    setIsAddSheetVisible(false);
    navigation.navigate('ReminderEditor');
  }

  function handleAddPress(): void {
    if (selectedTabName === 'Clocks') openCitySearch();
    else if (selectedTabName === 'Reminders') openReminderEditor();
    else setIsAddSheetVisible(true);
  }

  return (
    <View style={styles.container}>
      <View style={{ height: barHeight }}>
        <TabBarShape width={screenWidth} height={barHeight} />
        <View role="tablist" style={styles.tabs}>
          {tabNames.map((tabName) => (
            <TabButton
              key={tabName}
              tabName={tabName}
              width={tabWidth}
              isSelected={tabName === selectedTabName}
              onPress={() => navigation.navigate(tabName)}
            />
          ))}
        </View>
      </View>
      <PressableSurface
        testID="add-button"
        aria-label={t(ADD_LABEL_KEYS[selectedTabName])}
        onPress={handleAddPress}
        style={styles.addButton}
      >
        <Plus size={28} color={colors.onAccent} />
      </PressableSurface>
      <AddSheet
        isVisible={isAddSheetVisible}
        onClose={() => setIsAddSheetVisible(false)}
        onAddCity={openCitySearch}
        onAddReminder={openReminderEditor}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The container includes the overhang, because Android ignores touches outside a parent's bounds.
  container: {
    marginTop: -TAB_BAR_OVERHANG,
    paddingTop: TAB_BAR_OVERHANG,
    pointerEvents: 'box-none',
  },
  tabs: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    marginLeft: SPACING.gap,
    marginRight: TABS_RIGHT_INSET,
  },
  addButton: {
    position: 'absolute',
    top: 2,
    right: NOTCH_CENTER_INSET - ADD_BUTTON_SIZE / 2,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 12px ${colors.accentGlow}`,
  },
}));
