import type { ThemeColors } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { memoize } from '@Utils/memoize';
import { StyleSheet } from 'react-native';

/** Returns a hook for the styles of `buildStyles`, which runs once per colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: ThemeColors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
