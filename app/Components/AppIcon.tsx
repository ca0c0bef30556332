import type { ThemeColors } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface AppIconProps {
  icon: LucideIcon;
  /** The size at font scale 1. */
  size?: number;
  color?: keyof ThemeColors;
}

/** A decorative icon that grows with the text beside it. */
export function AppIcon({ icon: Icon, size = 20, color = 'text' }: AppIconProps): ReactElement {
  const { colors, iconScale } = useTheme();
  return (
    <View aria-hidden>
      <Icon size={size * iconScale} color={colors[color]} />
    </View>
  );
}
