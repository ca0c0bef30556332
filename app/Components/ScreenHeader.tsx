import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ThemeSwitch } from './ThemeSwitch';

interface ScreenHeaderProps {
  title: string;
  /** A string is shown as secondary text. */
  subtitle?: ReactNode;
  hasThemeSwitch?: boolean;
}

/** The header of a tab. */
export function ScreenHeader({ title, subtitle, hasThemeSwitch }: ScreenHeaderProps): ReactElement {
  const { isLargeText, screenWidth } = useTheme();
  return (
    <View style={styles.header}>
      <View style={styles.titleColumn}>
        <AppText
          role="heading"
          variant="screenTitle"
          availableWidth={screenWidth - 2 * SPACING.gutter}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {hasThemeSwitch && !isLargeText && <ThemeSwitch />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.medium,
    paddingLeft: SPACING.gutter + 2,
    paddingRight: SPACING.gutter,
  },
  titleColumn: { flex: 1 },
});
