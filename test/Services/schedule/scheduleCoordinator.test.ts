import { MS_PER_DAY, MS_PER_MINUTE } from '@Domain/duration';
import { getNextOccurrences } from '@Domain/occurrences';

import type { FakeScheduler } from '../../FakeScheduler';
import { buildReminder, TOKYO } from '../../support/builders';
import { TEST_NOW } from '../../support/createTestDevice';
import {
  FIRST_FIRE_INSTANT,
  flushRebuilds,
  getPendingInstants,
  launchHeadless,
  launchScheduling,
  launchWithReminder,
  returnToForeground,
  setNow,
} from '../../support/launchScheduling';

type App = Awaited<ReturnType<typeof launchWithReminder>>;

function getScheduledNotifications(scheduler: FakeScheduler) {
  return scheduler.writeCalls.flatMap((call) =>
    call.method === 'scheduleOccurrences' ? call.notifications : [],
  );
}

beforeEach(() => jest.useFakeTimers());

describe('an edit', () => {
  it('schedules the next 8 occurrences of a new reminder', async () => {
    const { scheduler } = await launchWithReminder();

    expect(getPendingInstants(scheduler)).toEqual(getNextOccurrences(buildReminder(), TEST_NOW, 8));
  });

  it('replaces the notifications when the time changes', async () => {
    const { scheduler, saveReminder } = await launchWithReminder();

    await saveReminder({ time: '10:00' });

    expect(getPendingInstants(scheduler)).toEqual(
      getNextOccurrences(buildReminder({ time: '10:00' }), TEST_NOW, 8),
    );
  });

  it('updates the text without cancelling when the title or city changes', async () => {
    const { scheduler, saveReminder } = await launchWithReminder();

    await saveReminder({ title: 'Retro', cityId: TOKYO.id });

    expect(scheduler.writeCalls).toMatchObject([
      { method: 'scheduleOccurrences', notifications: Array(8).fill({ title: 'Retro' }) },
    ]);
  });

  it.each([
    ['paused', ({ actions }: App) => actions.setReminderState('reminder-1', 'paused')],
    ['deleted', ({ actions }: App) => actions.deleteReminder('reminder-1')],
  ])('cancels the notifications of a %s reminder', async (_state, editReminder) => {
    const app = await launchWithReminder();

    await editReminder(app);
    await flushRebuilds();

    expect(app.scheduler.listNotifications()).toEqual([]);
  });

  it('has no effect after the coordinator stops', async () => {
    const { scheduler, saveReminder, stopCoordinator } = await launchWithReminder();
    stopCoordinator();

    await saveReminder({ time: '10:00' });

    expect(scheduler.writeCalls).toEqual([]);
  });
});

describe('a device change', () => {
  it.each([
    [{ languageCodes: ['es'] }, '09:00 en Tokyo'],
    [{ uses24HourClock: false }, '9:00\u00A0AM in Tokyo'],
  ])('%j updates the pending text', async (settings, expectedBody) => {
    const { scheduler, deviceEnvironment } = await launchWithReminder();

    deviceEnvironment.updateSettings(settings);
    await flushRebuilds();

    expect(scheduler.listNotifications()[0]?.body).toBe(expectedBody);
  });

  it.each([
    ['the foreground', returnToForeground],
    ['a zone change', (app: App) => app.deviceEnvironment.updateSettings({ timeZone: 'UTC' })],
    ['a clock change', (app: App) => setNow(app, TEST_NOW + 5 * MS_PER_MINUTE)],
    ['a press', (app: App) => app.scheduler.pressNotification('reminder-1')],
  ])('restores a missing notification on %s', async (_event, emitEvent) => {
    const app = await launchWithReminder();
    const notifications = app.scheduler.listNotifications();
    await app.scheduler.cancelNotifications([notifications[0]!.id]);

    await emitEvent(app);
    await flushRebuilds();

    expect(app.scheduler.listNotifications()).toEqual(notifications);
  });

  it('does not call the Scheduler on an ordinary minute tick', async () => {
    const app = await launchWithReminder();
    const getPendingNotifications = jest.spyOn(app.scheduler, 'getPendingNotifications');

    await setNow(app, TEST_NOW + MS_PER_MINUTE);

    expect(getPendingNotifications).not.toHaveBeenCalled();
  });

  it('plans from the new time when the clock moves backwards', async () => {
    const app = await launchWithReminder();
    const earlierNow = TEST_NOW - 3 * MS_PER_DAY;

    await setNow(app, earlierNow);

    expect(getPendingInstants(app.scheduler)).toEqual(
      getNextOccurrences(buildReminder(), earlierNow, 8),
    );
  });
});

describe('a rebuild', () => {
  it('writes nothing when nothing changed', async () => {
    const { scheduler, coordinator } = await launchWithReminder();

    await coordinator.rebuildSchedule();

    expect(scheduler.writeCalls).toEqual([]);
  });

  it('recreates every notification under the same id at launch', async () => {
    const app = await launchWithReminder();
    const notifications = app.scheduler.listNotifications();
    app.stopCoordinator();

    await launchScheduling(app);

    expect(app.scheduler.writeCalls).toEqual([{ method: 'scheduleOccurrences', notifications }]);
  });

  it('runs once for simultaneous requests', async () => {
    const { scheduler, coordinator } = await launchWithReminder();
    const getPendingNotifications = jest.spyOn(scheduler, 'getPendingNotifications');

    await Promise.all([1, 2, 3].map(() => coordinator.rebuildSchedule()));

    expect(getPendingNotifications).toHaveBeenCalledTimes(1);
  });

  it('applies an edit made during a slow write after that write', async () => {
    const { scheduler, saveReminder } = await launchWithReminder();
    const scheduleOccurrences = scheduler.scheduleOccurrences.bind(scheduler);
    jest.spyOn(scheduler, 'scheduleOccurrences').mockImplementationOnce(async (notifications) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await scheduleOccurrences(notifications);
    });

    await saveReminder({ time: '10:00' });
    await saveReminder({ state: 'paused' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(scheduler.listNotifications()).toEqual([]);
  });

  it('loads the user data itself in a background handler', async () => {
    const app = await launchWithReminder();
    await app.saveReminder({ cityId: TOKYO.id });
    app.stopCoordinator();
    app.deviceEnvironment.updateSettings({ languageCodes: ['ru'] });
    const { stores, coordinator } = await launchHeadless(app);
    stores.userData.setState(stores.userData.getInitialState());

    await coordinator.rebuildSchedule();

    expect(app.scheduler.listNotifications()[0]?.body).toBe('09:00, Токио');
  });
});

describe('an occurrence that comes due', () => {
  it('is replaced by a later one after its delivery', async () => {
    const app = await launchWithReminder();
    await setNow(app, FIRST_FIRE_INSTANT);

    app.scheduler.deliverDueNotifications(FIRST_FIRE_INSTANT);
    await flushRebuilds();

    expect(getPendingInstants(app.scheduler)).toEqual(
      getNextOccurrences(buildReminder(), FIRST_FIRE_INSTANT, 8),
    );
  });

  it('moves the refill hint on the minute tick, without a delivery event', async () => {
    const app = await launchWithReminder();
    await setNow(app, FIRST_FIRE_INSTANT - MS_PER_MINUTE);

    await setNow(app, FIRST_FIRE_INSTANT);

    expect(app.scheduler.listNotifications().filter(({ body }) => body.includes('Open'))).toEqual([
      expect.objectContaining({ fireInstant: FIRST_FIRE_INSTANT + 8 * MS_PER_DAY }),
    ]);
  });

  it.each([
    ['repeating', {}],
    ['one-time', { repeat: 'once', onceDate: '2027-01-16' }],
  ] as const)('of a %s reminder stays pending while it is late', async (_kind, overrides) => {
    const app = await launchWithReminder();
    await app.saveReminder(overrides);

    await setNow(app, FIRST_FIRE_INSTANT + 10 * MS_PER_MINUTE);

    expect(getPendingInstants(app.scheduler)[0]).toBe(FIRST_FIRE_INSTANT);
  });

  it('is cancelled if its reminder is paused', async () => {
    const app = await launchWithReminder();
    await setNow(app, FIRST_FIRE_INSTANT + MS_PER_MINUTE);

    await app.saveReminder({ state: 'paused' });

    expect(app.scheduler.listNotifications()).toEqual([]);
  });

  it('is cancelled when it is 24 h late', async () => {
    const app = await launchWithReminder();

    await setNow(app, FIRST_FIRE_INSTANT + MS_PER_DAY);

    expect(getPendingInstants(app.scheduler)).not.toContain(FIRST_FIRE_INSTANT);
  });

  it('counts towards the 60 slots while it is late', async () => {
    const app = await launchWithReminder();
    for (let index = 0; index < 9; index += 1) await app.saveReminder({ id: `other-${index}` });

    await setNow(app, FIRST_FIRE_INSTANT);

    expect(app.scheduler.listNotifications()).toHaveLength(60);
  });

  it('is not scheduled again if the clock is slightly behind its delivery', async () => {
    const app = await launchWithReminder();
    await setNow(app, FIRST_FIRE_INSTANT - 200);

    app.scheduler.deliverDueNotifications(FIRST_FIRE_INSTANT);
    await flushRebuilds();

    expect(getPendingInstants(app.scheduler)).not.toContain(FIRST_FIRE_INSTANT);
  });

  it('is not recreated by a launch a second earlier', async () => {
    const app = await launchWithReminder();
    app.stopCoordinator();
    await setNow(app, FIRST_FIRE_INSTANT - 1000);

    await launchScheduling(app);

    expect(getScheduledNotifications(app.scheduler)).toEqual(
      app.scheduler.listNotifications().slice(1),
    );
  });
});
