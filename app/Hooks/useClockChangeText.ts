import type { ReminderTiming } from '@Domain/reminder';
import { findUserTimeChange } from '@Domain/userTimeChange';

import { useDeviceStore, useFormatter } from './useStores';

/** Returns the notice that the reminder is about to move in the user's time, or null. */
export function useClockChangeText(timing: ReminderTiming): string | null {
  const { t, formatDate, formatTime } = useFormatter();
  const now = useDeviceStore((state) => state.now);
  const userTimeZone = useDeviceStore((state) => state.timeZone);

  const change = findUserTimeChange(timing, now, userTimeZone);
  if (!change) return null;
  return t('reminders.userTimeChange', {
    date: formatDate(change.epochDay, 'dayMonth'),
    time: formatTime(change.minuteOfDay),
  });
}
