import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { StyleSheet, type ViewStyle } from 'react-native';

const INLINE_STYLES = StyleSheet.create({
  container: { flexDirection: 'row', gap: SPACING.gap },
  button: { flex: 1 },
});
const STACKED_STYLES = StyleSheet.create({ container: { gap: SPACING.gap }, button: {} });

/** Returns the styles of two equally wide buttons: side by side, or stacked at large text. */
export function useButtonPairStyles(): { container: ViewStyle; button: ViewStyle } {
  return useTheme().isLargeText ? STACKED_STYLES : INLINE_STYLES;
}
