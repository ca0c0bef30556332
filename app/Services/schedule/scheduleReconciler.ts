import { MS_PER_DAY, MS_PER_SECOND } from '@Domain/duration';
import type { Reminder } from '@Domain/reminder';
import { buildSchedulePlan, isActiveReminder } from '@Domain/schedulePlan';
import type { Stores } from '@Stores/createStores';
import { isFulfilled } from '@Utils/isFulfilled';
import { withTimeout } from '@Utils/withTimeout';
import { shallow } from 'zustand/vanilla/shallow';

import type { DeviceEnvironment } from '../DeviceEnvironment';
import type { PendingNotification, ReminderNotification, Scheduler } from '../Scheduler';
import { buildReminderNotification } from './reminderNotification';

/** Android still lists a trigger whose alarm was lost in a force stop; it is stale after this delay. */
const MAX_DELIVERY_DELAY_MS = MS_PER_DAY;
/** A write this close to the fire instant can race with the delivery and duplicate it. */
const REWRITE_MARGIN_MS = 5 * MS_PER_SECOND;

export interface ScheduleDependencies {
  stores: Stores;
  scheduler: Scheduler;
  deviceEnvironment: DeviceEnvironment;
}

interface ScheduleReconciler {
  /**
   * Writes the difference between the plan and the pending notifications. Resolves to false if a
   * Scheduler call failed. Calls must not overlap, and the user data must be loaded.
   */
  reconcileNotifications(): Promise<boolean>;
  /** Makes the next reconciliation write every planned notification again. */
  invalidateNotifications(): void;
  /** Returns the earliest fire instant of the last reconciliation, or Infinity if it had none. */
  getEarliestFireInstant(): number;
}

export function createScheduleReconciler({
  stores,
  scheduler,
  deviceEnvironment,
}: ScheduleDependencies): ScheduleReconciler {
  /** The notifications written by this process. It starts empty, so a launch recreates every notification. */
  let writtenById = new Map<string, ReminderNotification>();
  let earliestFireInstant = Infinity;

  async function readPendingNotifications(): Promise<PendingNotification[]> {
    const result = await withTimeout(
      scheduler.getPendingNotifications(),
      'getPendingNotifications',
    );
    if (Array.isArray(result)) return result;
    throw new TypeError(`getPendingNotifications must return an array, received ${result}`);
  }

  function buildNotifications(now: number, reservedSlotCount: number): ReminderNotification[] {
    const { reminders } = stores.userData.getState();
    const { citiesById } = stores.city.getState();
    const { formatter } = stores.formatter.getState();
    return buildSchedulePlan(reminders, now, reservedSlotCount).map((occurrence) =>
      buildReminderNotification(occurrence, citiesById, formatter),
    );
  }

  function needsWrite(
    notification: ReminderNotification,
    isPending: boolean,
    now: number,
  ): boolean {
    const writtenNotification = writtenById.get(notification.id);
    if (notification.fireInstant - now < REWRITE_MARGIN_MS) {
      return !isPending && !writtenNotification;
    }
    return !isPending || !shallow(writtenNotification, notification);
  }

  async function cancelNotifications(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await withTimeout(scheduler.cancelNotifications(ids), 'cancelNotifications');
  }

  async function scheduleNotifications(notifications: ReminderNotification[]): Promise<void> {
    // iOS refuses requests without permission. A grant starts another rebuild.
    if (notifications.length === 0 || stores.delivery.getState().permission !== 'granted') return;
    notifications.forEach(({ id }) => writtenById.delete(id));
    await withTimeout(scheduler.scheduleOccurrences(notifications), 'scheduleOccurrences');
    notifications.forEach((notification) => writtenById.set(notification.id, notification));
  }

  async function reconcileNotifications(): Promise<boolean> {
    const reportedNotifications = await readPendingNotifications().catch(() => null);
    const pendingNotifications = reportedNotifications ?? [...writtenById.values()];
    // Read after the pending list, so that a notification delivered meanwhile is not planned again.
    const now = deviceEnvironment.getNow();
    const { reminders } = stores.userData.getState();
    const dueNotifications = selectDueNotifications(pendingNotifications, reminders, now);
    const plannedNotifications = buildNotifications(now, dueNotifications.length);

    const retainedNotifications = [...dueNotifications, ...plannedNotifications];
    const retainedIds = new Set(retainedNotifications.map(({ id }) => id));
    const pendingIds = new Set(pendingNotifications.map(({ id }) => id));
    const obsoleteIds = [...pendingIds].filter((id) => !retainedIds.has(id));
    const outdatedNotifications = plannedNotifications.filter((notification) =>
      needsWrite(notification, pendingIds.has(notification.id), now),
    );
    writtenById = new Map([...writtenById].filter(([id]) => retainedIds.has(id)));
    earliestFireInstant = Math.min(...retainedNotifications.map(({ fireInstant }) => fireInstant));

    // Cancelling first keeps the pending count below the system limit.
    const isCancelled = await isFulfilled(cancelNotifications(obsoleteIds));
    const isScheduled = await isFulfilled(scheduleNotifications(outdatedNotifications));
    return reportedNotifications !== null && isCancelled && isScheduled;
  }

  return {
    reconcileNotifications,
    invalidateNotifications: () => writtenById.clear(),
    getEarliestFireInstant: () => earliestFireInstant,
  };
}

/** Returns the notifications of active reminders that the system is about to deliver. */
function selectDueNotifications(
  pendingNotifications: PendingNotification[],
  reminders: Reminder[],
  now: number,
): PendingNotification[] {
  const activeIds = new Set(reminders.filter(isActiveReminder).map(({ id }) => id));
  return pendingNotifications.filter(
    ({ reminderId, fireInstant }) =>
      activeIds.has(reminderId) && fireInstant <= now && now - fireInstant < MAX_DELIVERY_DELAY_MS,
  );
}
