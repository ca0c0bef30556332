import { useButtonPairStyles } from '@Hooks/useButtonPairStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddToCalendarButton } from './AddToCalendarButton';
import type { CalendarButtonProps } from './calendarButtonProps';
import { ShareEventFileButton } from './ShareEventFileButton';

type CalendarActionsProps = Pick<CalendarButtonProps, 'getReminder'>;

export function CalendarActions({ getReminder }: CalendarActionsProps): ReactElement {
  const pairStyles = useButtonPairStyles();
  return (
    <View style={pairStyles.container}>
      <AddToCalendarButton getReminder={getReminder} style={pairStyles.button} />
      <ShareEventFileButton getReminder={getReminder} style={pairStyles.button} />
    </View>
  );
}
