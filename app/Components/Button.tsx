import { RADIUS, SPACING, type ThemeColors } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

const BUTTON_COLORS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'surface', text: 'text' },
  danger: { fill: 'dangerSurface', text: 'dangerText' },
} satisfies Record<string, { fill: keyof ThemeColors; text: keyof ThemeColors }>;

interface ButtonProps extends Omit<PressableSurfaceProps, 'children'> {
  label: string;
  variant?: keyof typeof BUTTON_COLORS;
  /** Omitted at large text, where the label needs the whole width. */
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { fill, text } = BUTTON_COLORS[variant];
  const hasIcon = icon !== undefined && !isLargeText;

  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, hasIcon && styles.compact, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {hasIcon && !isBusy && <AppIcon icon={icon} size={18} color={text} />}
      <AppText
        variant={hasIcon ? 'label' : 'cardTitle'}
        weight={variant === 'primary' ? 'semibold' : 'medium'}
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.control,
  },
  compact: { paddingHorizontal: SPACING.medium },
  label: { flexShrink: 1, textAlign: 'center' },
});
