import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  PressableSurface,
  type PressableSurfaceProps,
  TOUCH_TARGET_STYLE,
} from './PressableSurface';

interface IconButtonProps extends Omit<PressableSurfaceProps, 'children' | 'style'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  return (
    <PressableSurface aria-label={label} style={TOUCH_TARGET_STYLE} {...props}>
      <View style={[styles.disc, isLargeText && TOUCH_TARGET_STYLE]}>
        <Icon size={isLargeText ? 26 : 18} color={colors.text} />
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
