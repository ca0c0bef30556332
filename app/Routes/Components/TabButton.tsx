import { AppText } from '@Components/AppText';
import { PressableSurface } from '@Components/PressableSurface';
import { TEXT_VARIANTS } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { estimateTextWidthEm } from '@Utils/textWidth';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { TabParamList } from '../routeParams';

const TABS = {
  Clocks: { icon: Clock, labelKey: 'common.tabs.clocks' },
  Reminders: { icon: Bell, labelKey: 'common.tabs.reminders' },
  Settings: { icon: Settings2, labelKey: 'common.tabs.settings' },
} as const;

/** iOS has no trait for 'tab', so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  tabName: keyof TabParamList;
  width: number;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({ tabName, width, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, fontScale, isLargeText } = useTheme();

  const { icon: Icon, labelKey } = TABS[tabName];
  const color = isSelected ? 'tabBarText' : 'tabBarSecondaryText';
  // Every tab measures the longest label, so that they show or hide their labels together.
  const labelWidthEm = Math.max(
    ...Object.values(TABS).map((tab) => estimateTextWidthEm(t(tab.labelKey))),
  );
  const hasLabel =
    !isLargeText && labelWidthEm * TEXT_VARIANTS.marker.fontSize * fontScale <= width;

  return (
    <PressableSurface
      role={TAB_ROLE}
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(labelKey)}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon size={hasLabel ? 23 : 28} strokeWidth={isSelected ? 2 : 1.7} color={colors[color]} />
      {hasLabel && (
        <AppText variant="marker" weight={isSelected ? 'medium' : 'regular'} color={color}>
          {t(labelKey)}
        </AppText>
      )}
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 9 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: colors.tabBarIndicator,
  },
}));
