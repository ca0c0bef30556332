import type { Reminder } from '@Domain/reminder';
import type { CityRepository } from '@Services/CityRepository';
import type { PermissionStatus } from '@Services/PermissionStatus';
import { createScheduleCoordinator } from '@Services/schedule/scheduleCoordinator';

import { FakeScheduler } from '../FakeScheduler';
import { buildReminder } from './builders';
import { createTestDevice, loadTestStores } from './createTestDevice';

/** The first occurrence of `buildReminder()` after TEST_NOW. */
export const FIRST_FIRE_INSTANT = Date.parse('2027-01-16T00:00Z');

/** Requires fake timers. Completes every rebuild that is not waiting for a timeout. */
export async function flushRebuilds() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Returns a test device whose notification center survives a restart of the app. */
export async function createSchedulingDevice(permission: PermissionStatus = 'granted') {
  return { ...(await createTestDevice()), scheduler: new FakeScheduler(permission) };
}

type SchedulingDevice = Awaited<ReturnType<typeof createSchedulingDevice>>;

/** Creates the stores and a coordinator that is not started, as in a background handler. */
export async function launchHeadlessApp(device: SchedulingDevice, cityRepository?: CityRepository) {
  const { stores, actions } = await loadTestStores(device, cityRepository);
  const coordinator = createScheduleCoordinator({ ...device, stores });

  async function saveReminder(overrides: Partial<Reminder> = {}) {
    const reminder = buildReminder(overrides);
    await actions.saveReminder(reminder.id, reminder, reminder.state);
    await flushRebuilds();
  }

  return { ...device, stores, actions, coordinator, saveReminder };
}

/** Starts a coordinator and waits for its first rebuild. */
export async function launchSchedulingApp(
  device: SchedulingDevice,
  cityRepository?: CityRepository,
) {
  const app = await launchHeadlessApp(device, cityRepository);
  const stopCoordinator = app.coordinator.start();
  await flushRebuilds();
  return { ...app, stopCoordinator };
}

/** Launches on a new device, saves one daily reminder and clears the recorded write calls. */
export async function launchAppWithReminder(permission: PermissionStatus = 'granted') {
  const app = await launchSchedulingApp(await createSchedulingDevice(permission));
  await app.saveReminder();
  app.scheduler.writeCalls.length = 0;
  return app;
}

export function getPendingInstants(scheduler: FakeScheduler) {
  return scheduler.listNotifications().map(({ fireInstant }) => fireInstant);
}

export async function setNow({ deviceEnvironment }: SchedulingDevice, instant: number) {
  deviceEnvironment.setNow(instant);
  await flushRebuilds();
}

export async function returnToForeground({ deviceEnvironment }: SchedulingDevice) {
  deviceEnvironment.updateSettings({ isForeground: false });
  deviceEnvironment.updateSettings({ isForeground: true });
  await flushRebuilds();
}
