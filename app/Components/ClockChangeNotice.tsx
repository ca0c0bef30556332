import { RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReminderTiming } from '@Domain/reminder';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useClockChangeText } from '@Hooks/useClockChangeText';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** Renders nothing unless the reminder moves in the user's time within 14 days. */
export function ClockChangeNotice({ timing }: { timing: ReminderTiming }): ReactElement | null {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const text = useClockChangeText(timing);
  if (text === null) return null;

  return (
    <View style={styles.notice}>
      {!isLargeText && <AppIcon icon={ClockAlert} size={16} color="warningText" />}
      <AppText variant="secondary" weight="medium" color="warningText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.warningSurface,
  },
  text: { flex: 1 },
}));
