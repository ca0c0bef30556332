import type { PermissionStatus } from '@Services/PermissionStatus';
import type {
  NotificationAccess,
  PendingNotification,
  ReminderNotification,
  Scheduler,
} from '@Services/Scheduler';
import { createEmitter } from '@Utils/emitter';

type SchedulerWriteCall =
  | { method: 'scheduleOccurrences'; notifications: ReminderNotification[] }
  | { method: 'cancelNotifications'; ids: string[] };

/** An in-memory notification center. It delivers only when `deliverDueNotifications` is called. */
export class FakeScheduler implements Scheduler {
  access: NotificationAccess;
  /** The permission that a request yields while the permission is 'unknown'. */
  promptResult: PermissionStatus = 'granted';
  readonly writeCalls: SchedulerWriteCall[] = [];
  private readonly notificationsById = new Map<string, ReminderNotification>();
  private readonly deliveryEmitter = createEmitter();
  private readonly pressEmitter = createEmitter<string>();

  readonly onDelivery = this.deliveryEmitter.addListener;
  readonly onPress = this.pressEmitter.addListener;

  constructor(permission: PermissionStatus = 'granted') {
    this.access = { permission, hasExactAlarmAccess: true };
  }

  async getAccess(): Promise<NotificationAccess> {
    return { ...this.access };
  }

  async requestPermission(): Promise<NotificationAccess> {
    if (this.access.permission === 'unknown') {
      this.access = { ...this.access, permission: this.promptResult };
    }
    return { ...this.access };
  }

  /** Simulates a user who grants exact-alarm access in the system settings. */
  async openExactAlarmSettings(): Promise<void> {
    this.access = { ...this.access, hasExactAlarmAccess: true };
  }

  async scheduleOccurrences(notifications: ReminderNotification[]): Promise<void> {
    this.writeCalls.push({ method: 'scheduleOccurrences', notifications });
    for (const notification of notifications) {
      this.notificationsById.set(notification.id, notification);
    }
  }

  async cancelNotifications(ids: string[]): Promise<void> {
    this.writeCalls.push({ method: 'cancelNotifications', ids });
    for (const id of ids) this.notificationsById.delete(id);
  }

  async getPendingNotifications(): Promise<PendingNotification[]> {
    return this.listNotifications().map(({ id, reminderId, fireInstant }) => ({
      id,
      reminderId,
      fireInstant,
    }));
  }

  /** Returns the pending notifications, earliest first. */
  listNotifications(): ReminderNotification[] {
    return [...this.notificationsById.values()].sort(
      (first, second) => first.fireInstant - second.fireInstant,
    );
  }

  /** Removes the notifications due at `now` and returns those displayed: none without permission. */
  deliverDueNotifications(now: number): ReminderNotification[] {
    const dueNotifications = this.listNotifications().filter(
      ({ fireInstant }) => fireInstant <= now,
    );
    for (const { id } of dueNotifications) this.notificationsById.delete(id);
    if (dueNotifications.length === 0 || this.access.permission !== 'granted') return [];

    this.deliveryEmitter.emitEvent();
    return dueNotifications;
  }

  pressNotification(reminderId: string): void {
    this.deliveryEmitter.emitEvent();
    this.pressEmitter.emitEvent(reminderId);
  }
}
