import { AppIcon } from '@Components/AppIcon';
import { AppText } from '@Components/AppText';
import { RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReminderStatus } from '@Domain/occurrences';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const STATUS_ICONS = { paused: Pause, expired: Check };

/** The countdown of an active reminder, or the reason why it has none. */
export function StatusPill({
  status,
  label,
}: {
  status: ReminderStatus;
  label: string;
}): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isActive = status === 'active';

  return (
    <View style={isLargeText ? styles.start : [styles.end, isActive && styles.wrappable]}>
      <View style={[styles.pill, isActive && styles.active]}>
        {!isActive && <AppIcon icon={STATUS_ICONS[status]} size={12} />}
        <AppText variant="marker" color={isActive ? 'accentText' : 'text'} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raisedSurface,
  },
  active: { backgroundColor: colors.accentSurface },
  start: { alignItems: 'flex-start' },
  end: { flexGrow: 1, alignItems: 'flex-end' },
  // A long countdown takes two lines before it moves below the times.
  wrappable: { flexBasis: 84 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
