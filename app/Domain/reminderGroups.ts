import { compareStrings } from '@Utils/compareStrings';

import {
  getNextOccurrences,
  getOnceFireInstant,
  getReminderStatus,
  type ReminderStatus,
} from './occurrences';
import type { Reminder } from './reminder';

export interface ReminderEntry {
  reminder: Reminder;
  status: ReminderStatus;
  /** The next occurrence; for an expired reminder the past one, or null if it never had one. */
  fireInstant: number | null;
}

export type ReminderGroups = Record<ReminderStatus, ReminderEntry[]>;

/** Groups `reminders` by status: active and paused ones earliest first, expired ones latest first. */
export function groupReminders(reminders: Reminder[], now: number): ReminderGroups {
  const groups: ReminderGroups = { active: [], paused: [], expired: [] };
  for (const reminder of reminders) {
    const status = getReminderStatus(reminder, now);
    const fireInstant = getNextOccurrences(reminder, now, 1)[0] ?? getOnceFireInstant(reminder);
    groups[status].push({ reminder, status, fireInstant });
  }
  groups.active.sort(compareEntries);
  groups.paused.sort(compareEntries);
  groups.expired.sort(compareEntries).reverse();
  return groups;
}

function compareEntries(first: ReminderEntry, second: ReminderEntry): number {
  const instantDifference = (first.fireInstant ?? 0) - (second.fireInstant ?? 0);
  return instantDifference || compareStrings(first.reminder.id, second.reminder.id);
}
