import { SPACING } from '@Constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

/** An explanation of the ListGroup next to it. */
export function SectionNote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="secondary" color="secondaryText" style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.cardInset },
});
