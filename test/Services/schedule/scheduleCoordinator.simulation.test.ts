import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@Domain/duration';
import { getNextOccurrences } from '@Domain/occurrences';
import type { Reminder } from '@Domain/reminder';
import fc from 'fast-check';

import { TEST_NOW } from '../../support/createTestDevice';
import {
  createSchedulingDevice,
  flushRebuilds,
  launchHeadlessApp,
} from '../../support/launchSchedulingApp';
import {
  buildReminderArbitrary,
  PROPERTY_SEED,
  timeZoneArbitrary,
} from '../../support/reminderArbitraries';

const YEAR_END = TEST_NOW + 365 * MS_PER_DAY;

interface SimulationOptions {
  reminderCount: number;
  maxHoursBetweenSessions: number;
  /** Android starts a background handler for a delivery; iOS runs no code. */
  rebuildsOnDelivery: boolean;
  deliveryDelayMs: number;
}

/** Generates a year of app sessions, each with a zone, an edit and possibly a restart. */
function generateSessions({ reminderCount, maxHoursBetweenSessions }: SimulationOptions) {
  const sessions = [];
  for (let now = TEST_NOW; now < YEAR_END;) {
    const sessionArbitrary = fc.record({
      timeZone: timeZoneArbitrary,
      isRestart: fc.boolean(),
      reminder: buildReminderArbitrary(now),
      reminderIndex: fc.nat(reminderCount - 1),
      edit: fc.constantFrom('save', 'save', 'save', 'save', 'pause', 'delete'),
      idleMs: fc.integer({ min: MS_PER_HOUR, max: maxHoursBetweenSessions * MS_PER_HOUR }),
    });
    const seed: number = PROPERTY_SEED + sessions.length;
    const session = fc.sample(fc.noBias(sessionArbitrary), { seed, numRuns: 1 })[0]!;
    sessions.push({ ...session, start: now, end: now + session.idleMs });
    now += session.idleMs;
  }
  return sessions;
}

function listOccurrenceKeys(reminders: Reminder[], start: number, end: number) {
  return reminders
    .filter(({ state }) => state === 'active')
    .flatMap((reminder) =>
      getNextOccurrences(reminder, start, Math.ceil((end - start) / MS_PER_DAY) + 2)
        .filter((instant) => instant <= end)
        .map((instant) => `${new Date(instant).toISOString()} ${reminder.id}`),
    );
}

async function simulateYear(options: SimulationOptions) {
  const device = await createSchedulingDevice();
  const { scheduler, deviceEnvironment } = device;
  const expectedKeys: string[] = [];
  const deliveredKeys: string[] = [];
  let app = await launchHeadlessApp(device);

  async function deliverNotifications(end: number) {
    const headlessApp = options.rebuildsOnDelivery ? await launchHeadlessApp(device) : null;
    let [notification] = scheduler.listNotifications();
    while (notification && notification.fireInstant <= end) {
      deviceEnvironment.setNow(Math.min(notification.fireInstant + options.deliveryDelayMs, end));
      for (const delivered of scheduler.deliverDueNotifications(notification.fireInstant)) {
        deliveredKeys.push(
          `${new Date(delivered.fireInstant).toISOString()} ${delivered.reminderId}`,
        );
      }
      await headlessApp?.coordinator.rebuildSchedule();
      [notification] = scheduler.listNotifications();
    }
  }

  for (const session of generateSessions(options)) {
    deviceEnvironment.setNow(session.start);
    deviceEnvironment.updateSettings({ timeZone: session.timeZone });
    if (session.isRestart) app = await launchHeadlessApp(device);
    const stopCoordinator = app.coordinator.start();

    const id = `reminder-${session.reminderIndex}`;
    if (session.edit === 'save') await app.saveReminder({ ...session.reminder, id });
    else if (session.edit === 'pause') await app.actions.setReminderState(id, 'paused');
    else await app.actions.deleteReminder(id);
    await flushRebuilds();
    stopCoordinator();

    const { reminders } = app.stores.userData.getState();
    expectedKeys.push(...listOccurrenceKeys(reminders, session.start, session.end));
    await deliverNotifications(session.end);
  }
  return { expectedKeys: expectedKeys.sort(), deliveredKeys: deliveredKeys.sort() };
}

beforeEach(() => jest.useFakeTimers());

describe('a simulated year with travel, edits and restarts', () => {
  it.each<[string, SimulationOptions]>([
    [
      'without background refills, if the app opens every week',
      {
        reminderCount: 7,
        maxHoursBetweenSessions: 7 * 24,
        rebuildsOnDelivery: false,
        deliveryDelayMs: 0,
      },
    ],
    [
      'with late alarms and background refills, if the app stays closed for weeks',
      {
        reminderCount: 12,
        maxHoursBetweenSessions: 21 * 24,
        rebuildsOnDelivery: true,
        deliveryDelayMs: 45 * MS_PER_MINUTE,
      },
    ],
  ])('delivers every occurrence exactly once %s', async (_condition, options) => {
    const { expectedKeys, deliveredKeys } = await simulateYear(options);

    expect(expectedKeys.length).toBeGreaterThan(500);
    expect(deliveredKeys).toEqual(expectedKeys);
  });
});
