import { MS_PER_MINUTE } from '@Domain/duration';
import { type DeviceState, hasEnteredForeground } from '@Stores/deviceStore';
import { createCoalescedTask } from '@Utils/coalescedTask';
import { combineSubscriptions, type Unsubscribe } from '@Utils/emitter';
import { isFulfilled } from '@Utils/isFulfilled';
import { withTimeout } from '@Utils/withTimeout';

import type { PermissionStatus } from '../PermissionStatus';
import type { NotificationAccess } from '../Scheduler';
import { createScheduleReconciler, type ScheduleDependencies } from './scheduleReconciler';

const MAX_ATTEMPT_COUNT = 2;

/** The only writer of the pending notifications and of the delivery store. */
export interface ScheduleCoordinator {
  /** Rebuilds now and after every event that can invalidate the schedule. */
  start(): Unsubscribe;
  /**
   * Resolves when a rebuild that started after this call has finished. Never rejects. It loads the
   * user data if necessary, so a background handler can call it without `start`.
   */
  rebuildSchedule(): Promise<void>;
  /** Shows the system prompt if the permission is 'unknown'. Never rejects. */
  requestPermission(): Promise<PermissionStatus>;
}

export function createScheduleCoordinator(dependencies: ScheduleDependencies): ScheduleCoordinator {
  const { stores, scheduler } = dependencies;
  const reconciler = createScheduleReconciler(dependencies);
  const rebuildSchedule = createCoalescedTask(runRebuild).requestRun;
  let permissionRequest: Promise<PermissionStatus> | null = null;

  function storeAccess({ permission, hasExactAlarmAccess }: NotificationAccess): void {
    const state = stores.delivery.getState();
    if (permission === state.permission && hasExactAlarmAccess === state.hasExactAlarmAccess) {
      return;
    }
    // The alarm type of a pending notification is fixed, and a revocation can drop its alarm.
    reconciler.invalidateNotifications();
    stores.delivery.setState({ permission, hasExactAlarmAccess });
  }

  async function refreshAccess(): Promise<void> {
    storeAccess(await withTimeout(scheduler.getAccess(), 'getAccess'));
  }

  async function loadUserData(): Promise<void> {
    const { loadStatus, loadRecords } = stores.userData.getState();
    if (loadStatus !== 'ready') await withTimeout(loadRecords(), 'loadRecords');
    // Without its city, a notification is named after its zone.
    await isFulfilled(
      withTimeout(stores.city.getState().loadReferencedCities(), 'loadReferencedCities'),
    );
  }

  /** Resolves to false if the pending notifications may differ from the plan. */
  async function attemptRebuild(): Promise<boolean> {
    const [isAccessCurrent] = await Promise.all([
      isFulfilled(refreshAccess()),
      isFulfilled(loadUserData()),
    ]);
    // An unloaded store has no reminders, so a reconciliation would cancel every notification.
    if (stores.userData.getState().loadStatus !== 'ready') return false;
    return (await reconciler.reconcileNotifications()) && isAccessCurrent;
  }

  async function runRebuild(): Promise<void> {
    let hasScheduleFailed = true;
    for (
      let attemptIndex = 0;
      hasScheduleFailed && attemptIndex < MAX_ATTEMPT_COUNT;
      attemptIndex += 1
    ) {
      hasScheduleFailed = !(await attemptRebuild().catch(() => false));
    }
    if (hasScheduleFailed !== stores.delivery.getState().hasScheduleFailed) {
      stores.delivery.setState({ hasScheduleFailed });
    }
  }

  function requestRebuild(): void {
    void rebuildSchedule();
  }

  function waitForPermissionDecision(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = stores.delivery.subscribe(({ permission }) => {
        if (permission === 'unknown') return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function promptForPermission(): Promise<PermissionStatus> {
    await isFulfilled(refreshAccess());
    if (stores.delivery.getState().permission === 'unknown') {
      // The prompt waits for the user, so it has no timeout. If its result is lost, the rebuild
      // on the next foreground event reads the decision.
      const prompt = scheduler.requestPermission().then(storeAccess, refreshAccess);
      await Promise.race([isFulfilled(prompt), waitForPermissionDecision()]);
    }
    requestRebuild();
    return stores.delivery.getState().permission;
  }

  function requestPermission(): Promise<PermissionStatus> {
    permissionRequest ??= promptForPermission().finally(() => (permissionRequest = null));
    return permissionRequest;
  }

  function isInvalidatingChange(device: DeviceState, previousDevice: DeviceState): boolean {
    if (hasEnteredForeground(device, previousDevice)) return true;
    if (device.timeZone !== previousDevice.timeZone) return true;
    if (device.now === previousDevice.now) return false;
    const isClockAdjusted = device.now - previousDevice.now !== MS_PER_MINUTE;
    const isOccurrenceDue = device.now >= reconciler.getEarliestFireInstant();
    return isClockAdjusted || isOccurrenceDue || stores.delivery.getState().hasScheduleFailed;
  }

  function start(): Unsubscribe {
    const subscriptions = [
      stores.userData.subscribe((state, previousState) => {
        const isNewlyLoaded = state.loadStatus === 'ready' && previousState.loadStatus !== 'ready';
        if (isNewlyLoaded || state.reminders !== previousState.reminders) requestRebuild();
      }),
      stores.city.subscribe((state, previousState) => {
        if (state.citiesById !== previousState.citiesById) requestRebuild();
      }),
      stores.device.subscribe((state, previousState) => {
        if (isInvalidatingChange(state, previousState)) requestRebuild();
      }),
      stores.formatter.subscribe(requestRebuild),
      scheduler.onDelivery(requestRebuild),
    ];
    requestRebuild();
    return combineSubscriptions(subscriptions);
  }

  return { start, rebuildSchedule, requestPermission };
}
