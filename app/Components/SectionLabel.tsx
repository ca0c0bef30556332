import { SPACING } from '@Constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="secondary"
      weight="medium"
      color="secondaryText"
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.gap + 2, paddingHorizontal: 2 },
});
