import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import type { KeyValueStorage } from '@Services/KeyValueStorage';
import type { Scheduler } from '@Services/Scheduler';
import { readStoredValue, writeStoredValue } from '@Services/storedValue';
import { createBufferedEmitter, createEmitter } from '@Utils/emitter';
import { ignoreRejection } from '@Utils/ignoreRejection';
import * as z from 'zod/mini';

import { parsePayload } from './notificationPayload';

const PRESSED_IDS_KEY = 'pressedNotificationIds';
const MAX_PRESSED_ID_COUNT = 50;

export interface NotificationEvents extends Pick<Scheduler, 'onDelivery' | 'onPress'> {
  /** Forwards a foreground or background event of notifee to the listeners. */
  handleEvent(event: Event): void;
}

/**
 * A press arrives as a foreground event, a background event, the initial notification, or several
 * of these. Android also repeats the initial notification when it restores the app from Recents,
 * so the ids of handled presses are stored.
 */
export function createNotificationEvents(storage: KeyValueStorage): NotificationEvents {
  const deliveryEmitter = createEmitter();
  const pressEmitter = createBufferedEmitter<string>();
  let pressedIds = readStoredValue(storage, PRESSED_IDS_KEY, z.array(z.string()), []);

  /** Rejects, after notifying the listeners, if the id cannot be stored. */
  async function handlePress(payload: Notification | undefined): Promise<void> {
    const notification = parsePayload(payload);
    if (!notification || pressedIds.includes(notification.id)) return;
    pressedIds = [notification.id, ...pressedIds].slice(0, MAX_PRESSED_ID_COUNT);
    pressEmitter.emitEvent(notification.reminderId);
    writeStoredValue(storage, PRESSED_IDS_KEY, pressedIds);
  }

  async function handleInitialNotification(): Promise<void> {
    await handlePress((await notifee.getInitialNotification())?.notification);
  }

  function handleEvent({ type, detail }: Event): void {
    if (isDeliveryEvent(type)) deliveryEmitter.emitEvent();
    if (type === EventType.PRESS) ignoreRejection(handlePress(detail.notification));
  }

  notifee.onForegroundEvent(handleEvent);

  return {
    handleEvent,
    onDelivery: deliveryEmitter.addListener,
    onPress(listener) {
      const unsubscribe = pressEmitter.addListener(listener);
      // Read here, not at creation: a headless start has no Android activity to read it from.
      ignoreRejection(handleInitialNotification());
      return unsubscribe;
    },
  };
}

/** False for the event that scheduling itself emits; a rebuild on that event would loop. */
export function isDeliveryEvent(type: EventType): boolean {
  return type === EventType.DELIVERED || type === EventType.PRESS;
}
