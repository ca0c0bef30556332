import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddToCalendarButton } from './AddToCalendarButton';
import type { CalendarButtonProps } from './calendarButtonProps';
import { ShareEventFileButton } from './ShareEventFileButton';

type CalendarActionsProps = Pick<CalendarButtonProps, 'getReminder'>;

export function CalendarActions({ getReminder }: CalendarActionsProps): ReactElement {
  const { isLargeText } = useTheme();
  const buttonStyle = !isLargeText && styles.column;
  return (
    <View style={[styles.pair, !isLargeText && styles.row]}>
      <AddToCalendarButton getReminder={getReminder} style={buttonStyle} />
      <ShareEventFileButton getReminder={getReminder} style={buttonStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
