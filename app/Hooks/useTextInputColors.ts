import { useTheme } from '@Contexts/ThemeContext';
import { Platform, type TextInputProps } from 'react-native';

/** Returns the props that apply the theme to the parts of a TextInput that the system draws. */
export function useTextInputColors(): TextInputProps {
  const { colors, colorScheme } = useTheme();
  return {
    placeholderTextColor: colors.secondaryText,
    cursorColor: colors.accentText,
    // Android paints the selection in this colour without adding transparency.
    selectionColor: Platform.OS === 'android' ? colors.accentGlow : colors.accentText,
    keyboardAppearance: colorScheme,
  };
}
