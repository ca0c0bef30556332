import { SERVICE_TIMEOUT_MS } from '@Utils/withTimeout';

import {
  flushRebuilds,
  launchAppWithReminder,
  returnToForeground,
} from '../../support/launchSchedulingApp';

beforeEach(() => jest.useFakeTimers());

describe('requestPermission', () => {
  it('schedules the saved reminders after a grant', async () => {
    const { scheduler, coordinator } = await launchAppWithReminder('unknown');

    await coordinator.requestPermission();
    await flushRebuilds();

    expect(scheduler.listNotifications()).toHaveLength(8);
  });

  it('reports a denial in its result and in the delivery store', async () => {
    const { scheduler, coordinator, stores } = await launchAppWithReminder('unknown');
    scheduler.promptResult = 'denied';

    expect(await coordinator.requestPermission()).toBe('denied');
    expect(stores.delivery.getState().permission).toBe('denied');
  });

  it.each(['granted', 'denied'] as const)('does not prompt when %s', async (permission) => {
    const { scheduler, coordinator } = await launchAppWithReminder(permission);
    const requestPermission = jest.spyOn(scheduler, 'requestPermission');

    expect(await coordinator.requestPermission()).toBe(permission);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('prompts once for simultaneous calls', async () => {
    const { scheduler, coordinator } = await launchAppWithReminder('unknown');
    const requestPermission = jest.spyOn(scheduler, 'requestPermission');

    await Promise.all([coordinator.requestPermission(), coordinator.requestPermission()]);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('waits for the user without a timeout', async () => {
    const { scheduler, coordinator } = await launchAppWithReminder('unknown');
    const requestPermission = scheduler.requestPermission.bind(scheduler);
    jest.spyOn(scheduler, 'requestPermission').mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 10 * SERVICE_TIMEOUT_MS));
      return requestPermission();
    });

    const permission = coordinator.requestPermission();
    await jest.runAllTimersAsync();

    expect(await permission).toBe('granted');
  });

  it('reads the decision on the next foreground event if the prompt never settles', async () => {
    const app = await launchAppWithReminder('unknown');
    jest.spyOn(app.scheduler, 'requestPermission').mockReturnValue(new Promise(() => {}));
    const permission = app.coordinator.requestPermission();
    await flushRebuilds();

    app.scheduler.access.permission = 'granted';
    await returnToForeground(app);

    expect(await permission).toBe('granted');
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('No activity'))],
    ['returns undefined', async () => undefined as never],
  ])("resolves to 'unknown' if the prompt %s", async (_fault, implementation) => {
    const { scheduler, coordinator } = await launchAppWithReminder('unknown');
    jest.spyOn(scheduler, 'requestPermission').mockImplementation(implementation);

    expect(await coordinator.requestPermission()).toBe('unknown');
  });
});

describe('a change of access in the system settings', () => {
  it('reports a permission revoked in the background, which is not a failure', async () => {
    const app = await launchAppWithReminder();
    app.scheduler.access.permission = 'denied';

    await returnToForeground(app);

    expect(app.stores.delivery.getState()).toMatchObject({
      permission: 'denied',
      hasScheduleFailed: false,
    });
  });

  it('still cancels the notifications of a paused reminder after a revocation', async () => {
    const app = await launchAppWithReminder();
    app.scheduler.access.permission = 'denied';

    await app.saveReminder({ state: 'paused' });

    expect(app.scheduler.listNotifications()).toEqual([]);
  });

  it('schedules nothing until a denied permission is granted', async () => {
    const app = await launchAppWithReminder('denied');
    expect(app.scheduler.listNotifications()).toEqual([]);
    app.scheduler.access.permission = 'granted';

    await returnToForeground(app);

    expect(app.scheduler.listNotifications()).toHaveLength(8);
  });

  it('recreates every notification when exact-alarm access changes', async () => {
    const app = await launchAppWithReminder();
    const notifications = app.scheduler.listNotifications();
    app.scheduler.access.hasExactAlarmAccess = false;

    await returnToForeground(app);

    expect(app.scheduler.writeCalls).toEqual([{ method: 'scheduleOccurrences', notifications }]);
  });
});
