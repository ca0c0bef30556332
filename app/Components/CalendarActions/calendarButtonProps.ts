import type { Reminder } from '@Domain/reminder';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CalendarButtonProps {
  /** Resolves to the reminder to export, or to null if its form is invalid. */
  getReminder(): Promise<Reminder | null>;
  style?: StyleProp<ViewStyle>;
}
