import { setImmediate as flushPromises } from 'node:timers/promises';

import { loadNotifee, PLATFORMS } from '../support/loadNotifee';

// Values of notifee's EventType.
const EVENT_TYPE = { dismissed: 0, press: 1, delivered: 3, appBlocked: 4, triggerCreated: 7 };

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
}));

function buildEvent(type: keyof typeof EVENT_TYPE, id = 'notification-1') {
  const data = { reminderId: 'reminder-1', fireInstant: '1800057600000' };
  return { type: EVENT_TYPE[type], detail: { notification: { id, data } } };
}

function launchApp(...parameters: Parameters<typeof loadNotifee>) {
  const notifee = loadNotifee(...parameters);
  const rebuildSchedule = jest.fn().mockResolvedValue(undefined);
  jest
    .requireActual<typeof import('@Adapters/backgroundHandlers')>('@Adapters/backgroundHandlers')
    .registerBackgroundHandlers(notifee.scheduler, rebuildSchedule);

  async function subscribeToPresses() {
    const listener = jest.fn();
    const unsubscribe = notifee.scheduler.onPress(listener);
    await flushPromises();
    return { listener, unsubscribe };
  }

  return { ...notifee, rebuildSchedule, subscribeToPresses };
}

describe.each(PLATFORMS)('a press on %s', (platform) => {
  const press = buildEvent('press');

  it.each(['emitForegroundEvent', 'emitBackgroundEvent'] as const)(
    'reaches the listener through %s',
    async (emitEvent) => {
      const app = launchApp(platform);
      const { listener } = await app.subscribeToPresses();

      await app[emitEvent](press);

      expect(listener.mock.calls).toEqual([['reminder-1']]);
    },
  );

  it('reaches the listener as the initial notification of a cold start', async () => {
    const app = launchApp(platform);
    app.nativeModule.getInitialNotification.mockResolvedValue(press.detail);

    const { listener } = await app.subscribeToPresses();

    expect(listener.mock.calls).toEqual([['reminder-1']]);
  });

  it('is buffered while there is no listener', async () => {
    const app = launchApp(platform);
    (await app.subscribeToPresses()).unsubscribe();
    await app.emitBackgroundEvent(press);

    const { listener } = await app.subscribeToPresses();

    expect(listener.mock.calls).toEqual([['reminder-1']]);
  });

  it('is reported once when it arrives by all three routes', async () => {
    const app = launchApp(platform);
    app.nativeModule.getInitialNotification.mockResolvedValue(press.detail);

    await app.emitBackgroundEvent(press);
    const { listener } = await app.subscribeToPresses();
    app.emitForegroundEvent(press);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is reported for each notification of one reminder', async () => {
    const app = launchApp(platform);
    const { listener } = await app.subscribeToPresses();

    app.emitForegroundEvent(press);
    app.emitForegroundEvent(buildEvent('press', 'notification-2'));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('is not repeated by the initial notification of a later launch', async () => {
    const firstLaunch = launchApp(platform);
    firstLaunch.emitForegroundEvent(press);
    const app = launchApp(platform, { storage: firstLaunch.storage });
    app.nativeModule.getInitialNotification.mockResolvedValue(press.detail);

    const { listener } = await app.subscribeToPresses();

    expect(listener).not.toHaveBeenCalled();
  });

  it('is reported although the storage is full', async () => {
    const app = launchApp(platform);
    jest.spyOn(app.storage, 'setString').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    const { listener } = await app.subscribeToPresses();

    app.emitForegroundEvent(press);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe.each(PLATFORMS)('an event on %s', (platform) => {
  it.each([
    ['delivered', 1],
    ['press', 1],
    ['triggerCreated', 0],
  ] as const)('of type %s in the foreground reports %i deliveries', (type, expectedCount) => {
    const { scheduler, emitForegroundEvent } = launchApp(platform);
    const listener = jest.fn();
    scheduler.onDelivery(listener);

    emitForegroundEvent(buildEvent(type));

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    ['delivered', 1],
    ['press', 1],
    ['appBlocked', 1],
    ['dismissed', 0],
    ['triggerCreated', 0],
  ] as const)('of type %s in the background starts %i rebuilds', async (type, expectedCount) => {
    const { rebuildSchedule, emitBackgroundEvent } = launchApp(platform);

    await emitBackgroundEvent(buildEvent(type));

    expect(rebuildSchedule).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('a background handler', () => {
  function runPeriodicTask() {
    const [taskName] = jest.requireMock('expo-background-task').registerTaskAsync.mock.lastCall;
    const tasksByName = new Map<string, () => Promise<unknown>>(
      jest.requireMock('expo-task-manager').defineTask.mock.calls,
    );
    return tasksByName.get(taskName)!();
  }

  it.each([
    [
      'a delivery',
      (app: ReturnType<typeof launchApp>) => app.emitBackgroundEvent(buildEvent('delivered')),
    ],
    ['the periodic task', runPeriodicTask],
  ])('for %s settles only after the rebuild', async (_trigger, runHandler) => {
    const app = launchApp('android');
    const onRebuildFinished = jest.fn();
    app.rebuildSchedule.mockImplementation(() => flushPromises().then(onRebuildFinished));

    await runHandler(app);

    expect(onRebuildFinished).toHaveBeenCalledTimes(1);
  });
});
