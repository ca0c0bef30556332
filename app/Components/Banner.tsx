import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useBusyPress } from '@Hooks/useBusyPress';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** A spinner replaces the link while a promise returned by `onPress` is pending. */
  action?: { label: string; onPress(): unknown };
}

/** A persistent warning with an optional link that resolves it. */
export function Banner({ icon, title, message, action }: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { isBusy, handlePress } = useBusyPress(action?.onPress);

  return (
    <View style={[styles.banner, !isLargeText && styles.row]}>
      <AppIcon icon={icon} color="warningText" />
      <View accessible role="alert" style={!isLargeText && styles.textColumn}>
        <AppText variant="secondary" weight="semibold" color="warningText">
          {title}
        </AppText>
        <AppText variant="secondary" color="warningText">
          {message}
        </AppText>
      </View>
      {action && (
        <PressableSurface aria-busy={isBusy} onPress={handlePress} style={styles.action}>
          <AppText
            variant="secondary"
            weight="semibold"
            color="warningText"
            style={[styles.link, isBusy && styles.hidden]}
          >
            {action.label}
          </AppText>
          {isBusy && (
            <ActivityIndicator color={colors.warningText} style={StyleSheet.absoluteFill} />
          )}
        </PressableSurface>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    columnGap: SPACING.medium,
    rowGap: SPACING.tiny,
    paddingHorizontal: SPACING.cardInset,
    paddingVertical: SPACING.gap + 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningSurface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  textColumn: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  hidden: { opacity: 0 },
}));
