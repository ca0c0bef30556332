import { MS_PER_MINUTE } from '@Domain/duration';
import { getNextOccurrences } from '@Domain/occurrences';

import { buildReminder, TOKYO } from '../../support/builders';
import { TEST_NOW } from '../../support/createTestDevice';
import {
  createSchedulingDevice,
  getPendingInstants,
  launchAppWithReminder,
  launchSchedulingApp,
  setNow,
} from '../../support/launchSchedulingApp';

const FAULTS = {
  rejects: () => Promise.reject(new Error('Native call failed')),
  hangs: () => new Promise<never>(() => {}),
  'returns undefined': async () => undefined as never,
};

const FAULT_CASES = [
  ['getAccess', 'rejects'],
  ['getAccess', 'hangs'],
  ['getAccess', 'returns undefined'],
  ['getPendingNotifications', 'rejects'],
  ['getPendingNotifications', 'hangs'],
  ['getPendingNotifications', 'returns undefined'],
  ['cancelNotifications', 'rejects'],
  ['cancelNotifications', 'hangs'],
  ['scheduleOccurrences', 'rejects'],
  ['scheduleOccurrences', 'hangs'],
] as const;

const EDITED_INSTANTS = getNextOccurrences(buildReminder({ time: '10:00' }), TEST_NOW, 8);

beforeEach(() => jest.useFakeTimers());

describe.each(FAULT_CASES)('when %s %s', (method, fault) => {
  async function editReminderWithFault(
    mockMethod: 'mockImplementation' | 'mockImplementationOnce',
  ) {
    const app = await launchAppWithReminder();
    const spy = jest.spyOn(app.scheduler, method)[mockMethod](FAULTS[fault]);
    await app.saveReminder({ time: '10:00' });
    await jest.runAllTimersAsync();
    return { app, spy };
  }

  it('retries a single failure without a delay', async () => {
    const { app } = await editReminderWithFault('mockImplementationOnce');

    expect(getPendingInstants(app.scheduler)).toEqual(EDITED_INSTANTS);
    expect(app.stores.delivery.getState().hasScheduleFailed).toBe(false);
  });

  it('reports a persistent failure', async () => {
    const { app } = await editReminderWithFault('mockImplementation');

    expect(app.stores.delivery.getState().hasScheduleFailed).toBe(true);
  });

  it('recovers on the next minute tick', async () => {
    const { app, spy } = await editReminderWithFault('mockImplementation');
    spy.mockRestore();

    await setNow(app, TEST_NOW + MS_PER_MINUTE);

    expect(getPendingInstants(app.scheduler)).toEqual(EDITED_INSTANTS);
    expect(app.stores.delivery.getState().hasScheduleFailed).toBe(false);
  });
});

it.each(['getAccess', 'getPendingNotifications', 'cancelNotifications'] as const)(
  'schedules an edit although %s keeps rejecting',
  async (method) => {
    const { scheduler, saveReminder } = await launchAppWithReminder();
    jest.spyOn(scheduler, method).mockImplementation(FAULTS.rejects);

    await saveReminder({ time: '10:00' });

    expect(getPendingInstants(scheduler)).toEqual(expect.arrayContaining(EDITED_INSTANTS));
  },
);

it('cancels nothing while the user data fails to load', async () => {
  const app = await launchAppWithReminder();
  app.stopCoordinator();
  const userDatabase = Object.create(app.userDatabase, {
    queryRows: { value: FAULTS.rejects },
  });

  const { stores } = await launchSchedulingApp({ ...app, userDatabase });

  expect(stores.userData.getState().loadStatus).toBe('failed');
  expect(app.scheduler.writeCalls).toEqual([]);
});

it.each(['rejects', 'hangs'] as const)(
  'names the zone when the city database %s',
  async (fault) => {
    const { scheduler, saveReminder } = await launchSchedulingApp(await createSchedulingDevice(), {
      getCitiesByIds: FAULTS[fault],
      searchCities: FAULTS[fault],
      findZoneCity: FAULTS[fault],
      findNearestCity: FAULTS[fault],
    });

    await saveReminder({ cityId: TOKYO.id });
    await jest.runAllTimersAsync();

    expect(scheduler.listNotifications()[0]?.body).toBe('09:00 in Tokyo');
  },
);
