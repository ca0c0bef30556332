import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

interface ChipProps extends Omit<PressableSurfaceProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** Fills the chip with the accent colour. With a role other than 'button', also checks it. */
  isSelected?: boolean;
  isCompact?: boolean;
}

/** A pill inside a 44 pt touch target, which also provides the vertical gap between wrapped rows. */
export function Chip({
  label,
  icon,
  isSelected = false,
  isCompact = false,
  role = 'button',
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <PressableSurface
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, isCompact && styles.compact, isSelected && styles.selected]}>
        {icon && !isLargeText && <AppIcon icon={icon} size={14} color={color} />}
        <AppText variant="secondary" weight="medium" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 9,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  compact: { minHeight: 30 },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1, textAlign: 'center' },
}));
