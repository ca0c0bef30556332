import type { Unsubscribe } from '@Utils/emitter';

import type { PermissionStatus } from './PermissionStatus';

export interface NotificationAccess {
  permission: PermissionStatus;
  /** False on Android without exact-alarm access; notifications can then be late. */
  canScheduleExactAlarms: boolean;
}

export interface ReminderNotification {
  id: string;
  reminderId: string;
  fireInstant: number;
  title: string;
  body: string;
  sound: string;
  timeSensitive: boolean;
}

export interface PendingNotification {
  id: string;
  reminderId: string;
  fireInstant: number;
}

export interface Scheduler {
  getAccess(): Promise<NotificationAccess>;
  requestPermission(): Promise<NotificationAccess>;
  openExactAlarmSettings(): Promise<void>;
  /** A notification replaces the pending notification with the same id. */
  scheduleOccurrences(notifications: ReminderNotification[]): Promise<void>;
  cancelNotifications(ids: string[]): Promise<void>;
  getPendingNotifications(): Promise<PendingNotification[]>;
  onDelivery(listener: () => void): Unsubscribe;
  /** Fires once per press, including the press that launched the app. */
  onPress(listener: (reminderId: string) => void): Unsubscribe;
}
