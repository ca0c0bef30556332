import { MINUTES_PER_HOUR } from '@Domain/duration';
import notifee, { EventType } from '@notifee/react-native';
import { ignoreRejection } from '@Utils/ignoreRejection';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { isDeliveryEvent, type NotificationEvents } from './notificationEvents';

const REBUILD_TASK_NAME = 'rebuild-schedule';
const REBUILD_INTERVAL_MINUTES = 6 * MINUTES_PER_HOUR;

/**
 * Registers the handlers that run without React. Call it at module scope of the entry file: a
 * headless start evaluates that file and renders nothing.
 */
export function registerBackgroundHandlers(
  scheduler: NotificationEvents,
  rebuildSchedule: () => Promise<void>,
): void {
  notifee.onBackgroundEvent(async (event) => {
    scheduler.handleEvent(event);
    // Android emits APP_BLOCKED when the user turns the app's notifications off or on.
    if (isDeliveryEvent(event.type) || event.type === EventType.APP_BLOCKED) {
      await rebuildSchedule();
    }
  });

  defineTask(REBUILD_TASK_NAME, async () => {
    await rebuildSchedule();
    return BackgroundTaskResult.Success;
  });
  // The task is best effort, and the next launch repeats a failed registration.
  ignoreRejection(
    registerTaskAsync(REBUILD_TASK_NAME, { minimumInterval: REBUILD_INTERVAL_MINUTES }),
  );
}
