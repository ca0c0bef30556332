import { MS_PER_DAY, MS_PER_MINUTE } from '@Domain/duration';
import { getNextOccurrences } from '@Domain/occurrences';

import type { FakeScheduler } from '../../FakeScheduler';
import { buildReminder } from '../../support/builders';
import {
  FIRST_FIRE_INSTANT,
  flushRebuilds,
  getPendingInstants,
  launchAppWithReminder,
  launchSchedulingApp,
  setNow,
} from '../../support/launchSchedulingApp';

function getScheduledNotifications(scheduler: FakeScheduler) {
  return scheduler.writeCalls.flatMap((call) =>
    call.method === 'scheduleOccurrences' ? call.notifications : [],
  );
}

beforeEach(() => jest.useFakeTimers());

describe('an occurrence that is due', () => {
  it('is replaced by a later one after its delivery', async () => {
    const app = await launchAppWithReminder();
    await setNow(app, FIRST_FIRE_INSTANT);

    app.scheduler.deliverDueNotifications(FIRST_FIRE_INSTANT);
    await flushRebuilds();

    expect(getPendingInstants(app.scheduler)).toEqual(
      getNextOccurrences(buildReminder(), FIRST_FIRE_INSTANT, 8),
    );
  });

  it('moves the refill hint on the minute tick, without a delivery event', async () => {
    const app = await launchAppWithReminder();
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
    const app = await launchAppWithReminder();
    await app.saveReminder(overrides);

    await setNow(app, FIRST_FIRE_INSTANT + 10 * MS_PER_MINUTE);

    expect(getPendingInstants(app.scheduler)[0]).toBe(FIRST_FIRE_INSTANT);
  });

  it('is cancelled if its reminder is paused', async () => {
    const app = await launchAppWithReminder();
    await setNow(app, FIRST_FIRE_INSTANT + MS_PER_MINUTE);

    await app.saveReminder({ state: 'paused' });

    expect(app.scheduler.listNotifications()).toEqual([]);
  });

  it('is cancelled when it is 24 h late', async () => {
    const app = await launchAppWithReminder();

    await setNow(app, FIRST_FIRE_INSTANT + MS_PER_DAY);

    expect(getPendingInstants(app.scheduler)).not.toContain(FIRST_FIRE_INSTANT);
  });

  it('counts towards the 60 slots while it is late', async () => {
    const app = await launchAppWithReminder();
    for (let index = 0; index < 9; index += 1) await app.saveReminder({ id: `other-${index}` });

    await setNow(app, FIRST_FIRE_INSTANT);

    expect(app.scheduler.listNotifications()).toHaveLength(60);
  });

  it('is not scheduled again if the clock is slightly behind its delivery', async () => {
    const app = await launchAppWithReminder();
    await setNow(app, FIRST_FIRE_INSTANT - 200);

    app.scheduler.deliverDueNotifications(FIRST_FIRE_INSTANT);
    await flushRebuilds();

    expect(getPendingInstants(app.scheduler)).not.toContain(FIRST_FIRE_INSTANT);
  });

  it('is not recreated by a launch a second earlier', async () => {
    const app = await launchAppWithReminder();
    app.stopCoordinator();
    await setNow(app, FIRST_FIRE_INSTANT - 1000);

    await launchSchedulingApp(app);

    expect(getScheduledNotifications(app.scheduler)).toEqual(
      app.scheduler.listNotifications().slice(1),
    );
  });
});
