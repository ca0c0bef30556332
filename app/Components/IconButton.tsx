import { MIN_TOUCH_SIZE, RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

interface IconButtonProps extends Omit<PressableSurfaceProps, 'children' | 'style'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  return (
    <PressableSurface aria-label={label} style={styles.target} {...props}>
      <View style={[styles.disc, isLargeText && styles.target]}>
        <Icon size={isLargeText ? 26 : 18} color={colors.text} />
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
