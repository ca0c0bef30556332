import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { useBusyPress } from '@Hooks/useBusyPress';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { OrbitIllustration } from './OrbitIllustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The button shows a spinner while a promise returned by `onPress` is pending. */
  action?: { label: string; onPress(): unknown };
}

/** An empty or error state. Render it in a scroll view whose content container has `flexGrow: 1`. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { isLargeText } = useTheme();
  const { isBusy, handlePress } = useBusyPress(action?.onPress);
  return (
    <View style={[styles.container, !isLargeText && styles.narrow]}>
      {!isLargeText && <OrbitIllustration icon={icon} />}
      <AppText role="heading" variant="heading" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          isBusy={isBusy}
          onPress={handlePress}
          style={[styles.button, isLargeText ? styles.wideButton : styles.paddedButton]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.section,
  },
  narrow: { alignSelf: 'center', maxWidth: 320 },
  text: { maxWidth: '100%', textAlign: 'center' },
  title: { marginTop: SPACING.gutter },
  button: { marginTop: SPACING.medium },
  paddedButton: { paddingHorizontal: 28 },
  wideButton: { alignSelf: 'stretch' },
});
