import type { Unsubscribe } from '@Utils/emitter';

import type { PermissionStatus } from './PermissionStatus';

export interface NotificationAccess {
  permission: PermissionStatus;
  /** False on Android without exact-alarm access; notifications can then be late. */
  hasExactAlarmAccess: boolean;
}

export interface ReminderNotification {
  id: string;
  reminderId: string;
  fireInstant: number;
  title: string;
  body: string;
  sound: string;
  timeSensitive: boolean;
  /** Translated name of the Android channel for `sound` and `timeSensitive`. */
  channelName: string;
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
  /**
   * A notification replaces the pending notification with the same id. If one entry fails, the
   * others are still scheduled and the call rejects.
   */
  scheduleOccurrences(notifications: ReminderNotification[]): Promise<void>;
  cancelNotifications(ids: string[]): Promise<void>;
  /** Includes due notifications that the system has not delivered yet. */
  getPendingNotifications(): Promise<PendingNotification[]>;
  /** Fires when a notification is delivered or pressed; iOS reports no background delivery. */
  onDelivery(listener: () => void): Unsubscribe;
  /** Fires once per press. A press without a listener, as at launch, goes to the next listener. */
  onPress(listener: (reminderId: string) => void): Unsubscribe;
}
