import type { NotificationAccess } from '@Services/Scheduler';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DeliveryState extends NotificationAccess {
  /** True while the last rebuild of the schedule has failed or was incomplete. */
  hasScheduleFailed: boolean;
}

export type DeliveryStore = StoreApi<DeliveryState>;

/** Only the schedule coordinator writes this store. */
export function createDeliveryStore(): DeliveryStore {
  return createStore<DeliveryState>(() => ({
    permission: 'unknown',
    hasExactAlarmAccess: true,
    hasScheduleFailed: false,
  }));
}
