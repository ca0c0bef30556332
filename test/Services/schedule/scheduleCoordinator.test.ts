import { MS_PER_DAY, MS_PER_MINUTE } from '@Domain/duration';
import { getNextOccurrences } from '@Domain/occurrences';

import { buildReminder, TOKYO } from '../../support/builders';
import { TEST_NOW } from '../../support/createTestDevice';
import {
  flushRebuilds,
  getPendingInstants,
  launchAppWithReminder,
  launchHeadlessApp,
  launchSchedulingApp,
  returnToForeground,
  setNow,
} from '../../support/launchSchedulingApp';

type App = Awaited<ReturnType<typeof launchAppWithReminder>>;

beforeEach(() => jest.useFakeTimers());

describe('an edit', () => {
  it('schedules the next 8 occurrences of a new reminder', async () => {
    const { scheduler } = await launchAppWithReminder();

    expect(getPendingInstants(scheduler)).toEqual(getNextOccurrences(buildReminder(), TEST_NOW, 8));
  });

  it('replaces the notifications when the time changes', async () => {
    const { scheduler, saveReminder } = await launchAppWithReminder();

    await saveReminder({ time: '10:00' });

    expect(getPendingInstants(scheduler)).toEqual(
      getNextOccurrences(buildReminder({ time: '10:00' }), TEST_NOW, 8),
    );
  });

  it('updates the text without cancelling when the title or city changes', async () => {
    const { scheduler, saveReminder } = await launchAppWithReminder();

    await saveReminder({ title: 'Retro', cityId: TOKYO.id });

    expect(scheduler.writeCalls).toMatchObject([
      { method: 'scheduleOccurrences', notifications: Array(8).fill({ title: 'Retro' }) },
    ]);
  });

  it.each([
    ['paused', ({ actions }: App) => actions.setReminderState('reminder-1', 'paused')],
    ['deleted', ({ actions }: App) => actions.deleteReminder('reminder-1')],
  ])('cancels the notifications of a %s reminder', async (_state, editReminder) => {
    const app = await launchAppWithReminder();

    await editReminder(app);
    await flushRebuilds();

    expect(app.scheduler.listNotifications()).toEqual([]);
  });

  it('has no effect after the coordinator stops', async () => {
    const { scheduler, saveReminder, stopCoordinator } = await launchAppWithReminder();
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
    const { scheduler, deviceEnvironment } = await launchAppWithReminder();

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
    const app = await launchAppWithReminder();
    const notifications = app.scheduler.listNotifications();
    await app.scheduler.cancelNotifications([notifications[0]!.id]);

    await emitEvent(app);
    await flushRebuilds();

    expect(app.scheduler.listNotifications()).toEqual(notifications);
  });

  it('does not call the Scheduler on an ordinary minute tick', async () => {
    const app = await launchAppWithReminder();
    const getPendingNotifications = jest.spyOn(app.scheduler, 'getPendingNotifications');

    await setNow(app, TEST_NOW + MS_PER_MINUTE);

    expect(getPendingNotifications).not.toHaveBeenCalled();
  });

  it('plans from the new time when the clock moves backwards', async () => {
    const app = await launchAppWithReminder();
    const earlierNow = TEST_NOW - 3 * MS_PER_DAY;

    await setNow(app, earlierNow);

    expect(getPendingInstants(app.scheduler)).toEqual(
      getNextOccurrences(buildReminder(), earlierNow, 8),
    );
  });
});

describe('a rebuild', () => {
  it('writes nothing when nothing changed', async () => {
    const { scheduler, coordinator } = await launchAppWithReminder();

    await coordinator.rebuildSchedule();

    expect(scheduler.writeCalls).toEqual([]);
  });

  it('recreates every notification under the same id at launch', async () => {
    const app = await launchAppWithReminder();
    const notifications = app.scheduler.listNotifications();
    app.stopCoordinator();

    await launchSchedulingApp(app);

    expect(app.scheduler.writeCalls).toEqual([{ method: 'scheduleOccurrences', notifications }]);
  });

  it('runs once for simultaneous requests', async () => {
    const { scheduler, coordinator } = await launchAppWithReminder();
    const getPendingNotifications = jest.spyOn(scheduler, 'getPendingNotifications');

    await Promise.all([1, 2, 3].map(() => coordinator.rebuildSchedule()));

    expect(getPendingNotifications).toHaveBeenCalledTimes(1);
  });

  it('applies an edit made during a slow write after that write', async () => {
    const { scheduler, saveReminder } = await launchAppWithReminder();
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
    const app = await launchAppWithReminder();
    await app.saveReminder({ cityId: TOKYO.id });
    app.stopCoordinator();
    app.deviceEnvironment.updateSettings({ languageCodes: ['ru'] });
    const { stores, coordinator } = await launchHeadlessApp(app);
    stores.userData.setState(stores.userData.getInitialState());

    await coordinator.rebuildSchedule();

    expect(app.scheduler.listNotifications()[0]?.body).toBe('09:00, Токио');
  });
});
