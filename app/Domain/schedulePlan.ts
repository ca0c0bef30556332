import { compareStrings } from '@Utils/compareStrings';

import { getNextOccurrences } from './occurrences';
import type { Reminder } from './reminder';

export const MAX_OCCURRENCES_PER_REMINDER = 8;
/** Below the iOS limit of 64 pending notifications. */
export const MAX_PENDING_NOTIFICATIONS = 60;

interface Occurrence {
  reminder: Reminder;
  fireInstant: number;
}

export interface PlannedOccurrence extends Occurrence {
  /** True for the last planned occurrence of a repeating reminder. */
  needsRefill: boolean;
}

/**
 * Returns the occurrences to keep pending after `now`, earliest first. Each active reminder gets
 * a slot for its next occurrence; the remaining slots, less `reservedSlotCount`, go to the
 * earliest later occurrences.
 */
export function buildSchedulePlan(
  reminders: readonly Reminder[],
  now: number,
  reservedSlotCount = 0,
): PlannedOccurrence[] {
  const nextOccurrences = selectEarliestOccurrences(
    reminders.filter(isActiveReminder).flatMap((reminder) => listOccurrences(reminder, now, 1)),
    MAX_PENDING_NOTIFICATIONS,
  );
  const freeSlotCount = MAX_PENDING_NOTIFICATIONS - nextOccurrences.length - reservedSlotCount;
  const laterCountPerReminder = Math.max(
    0,
    Math.min(freeSlotCount, MAX_OCCURRENCES_PER_REMINDER - 1),
  );
  const laterOccurrences = selectEarliestOccurrences(
    nextOccurrences.flatMap(({ reminder, fireInstant }) =>
      listOccurrences(reminder, fireInstant, laterCountPerReminder),
    ),
    freeSlotCount,
  );

  const occurrences = [...nextOccurrences, ...laterOccurrences].sort(compareOccurrences);
  const lastInstantByReminder = new Map(
    occurrences.map(({ reminder, fireInstant }) => [reminder, fireInstant]),
  );
  return occurrences.map(({ reminder, fireInstant }) => ({
    reminder,
    fireInstant,
    needsRefill: reminder.repeat !== 'once' && fireInstant === lastInstantByReminder.get(reminder),
  }));
}

/** True for a reminder that is neither paused nor deleted, even if its last occurrence is past. */
export function isActiveReminder({ state, deleted }: Reminder): boolean {
  return state === 'active' && !deleted;
}

function listOccurrences(reminder: Reminder, now: number, count: number): Occurrence[] {
  return getNextOccurrences(reminder, now, count).map((fireInstant) => ({ reminder, fireInstant }));
}

function selectEarliestOccurrences(occurrences: Occurrence[], count: number): Occurrence[] {
  return occurrences.sort(compareOccurrences).slice(0, count);
}

/** The id breaks ties, so that the plan does not depend on the order of the reminders. */
function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    first.fireInstant - second.fireInstant || compareStrings(first.reminder.id, second.reminder.id)
  );
}
