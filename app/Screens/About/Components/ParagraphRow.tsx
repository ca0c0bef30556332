import { ListRow } from '@Components/ListRow';
import { SPACING } from '@Constants/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ParagraphRowProps {
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** A row with a paragraph. A screen reader reads it as one element. */
export function ParagraphRow({ icon, title, message }: ParagraphRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <ListRow icon={icon} title={title} description={message} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.tiny } });
