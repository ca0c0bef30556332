import { getNextOccurrences } from '@Domain/occurrences';
import type { Reminder } from '@Domain/reminder';
import { buildSchedulePlan, type PlannedOccurrence } from '@Domain/schedulePlan';
import { formatIsoTime } from '@Domain/wallTime';
import fc from 'fast-check';

import { buildReminder } from '../support/builders';
import { buildReminderArbitrary, PROPERTY_SEED } from '../support/reminderArbitraries';

const NOW = Date.parse('2027-03-26T00:00Z');

function buildDailyReminders(count: number) {
  return Array.from({ length: count }, (_item, index) =>
    buildReminder({ id: `daily-${index}`, timeZone: 'UTC', time: formatIsoTime(index + 1) }),
  );
}

function getPlannedInstants(plan: PlannedOccurrence[], reminder: Reminder) {
  return plan.filter((entry) => entry.reminder === reminder).map(({ fireInstant }) => fireInstant);
}

describe('buildSchedulePlan', () => {
  it('plans the next 8 occurrences of a repeating reminder', () => {
    const reminder = buildReminder({ repeat: 'weekdays' });

    const plan = buildSchedulePlan([reminder], NOW);

    expect(getPlannedInstants(plan, reminder)).toEqual(getNextOccurrences(reminder, NOW, 8));
  });

  it('gives a distant one-time reminder a slot before later occurrences of others', () => {
    const distantReminder = buildReminder({ repeat: 'once', onceDate: '2028-01-01' });

    const plan = buildSchedulePlan([...buildDailyReminders(20), distantReminder], NOW);

    expect(plan.at(59)?.reminder).toBe(distantReminder);
  });

  it('keeps the 60 earliest reminders of 600', () => {
    const reminders = buildDailyReminders(600);

    const plan = buildSchedulePlan([...reminders].reverse(), NOW);

    expect(plan.map(({ reminder }) => reminder)).toEqual(reminders.slice(0, 60));
  });

  it('subtracts reserved slots from the later occurrences', () => {
    expect(buildSchedulePlan(buildDailyReminders(10), NOW, 3)).toHaveLength(57);
  });

  it('never subtracts reserved slots from the next occurrences', () => {
    expect(buildSchedulePlan(buildDailyReminders(10), NOW, 55)).toHaveLength(10);
  });

  it('marks only the last occurrence of a repeating reminder for refill', () => {
    const plan = buildSchedulePlan([buildReminder()], NOW);

    expect(plan.filter(({ needsRefill }) => needsRefill)).toEqual([plan[7]]);
  });

  it('does not mark a one-time reminder for refill', () => {
    const plan = buildSchedulePlan(
      [buildReminder({ repeat: 'once', onceDate: '2027-04-01' })],
      NOW,
    );

    expect(plan).toMatchObject([{ needsRefill: false }]);
  });
});

describe('buildSchedulePlan for random reminders', () => {
  const reminderArbitrary = fc
    .tuple(
      buildReminderArbitrary(NOW),
      fc.constantFrom<Partial<Reminder>>({}, {}, {}, {}, { state: 'paused' }, { deleted: true }),
    )
    .map(([reminder, overrides]) => ({ ...reminder, ...overrides }));
  const remindersArbitrary = fc.oneof(
    fc.array(reminderArbitrary, { maxLength: 15, size: 'max' }),
    fc.array(reminderArbitrary, { maxLength: 130, size: 'max' }),
  );
  const cases = fc
    .sample(remindersArbitrary, { seed: PROPERTY_SEED, numRuns: 100 })
    .map((reminders) => ({
      reminders,
      plan: buildSchedulePlan(reminders, NOW),
      upcomingReminders: reminders.filter(
        (reminder) =>
          reminder.state === 'active' &&
          !reminder.deleted &&
          getNextOccurrences(reminder, NOW, 1).length > 0,
      ),
    }));

  it('fills as many of the 60 slots as there are occurrences, at 8 a reminder', () => {
    for (const { plan, upcomingReminders } of cases) {
      const available = upcomingReminders.flatMap((reminder) =>
        getNextOccurrences(reminder, NOW, 8),
      );

      expect(plan).toHaveLength(Math.min(60, available.length));
    }
  });

  it('plans at most the next 8 occurrences of a reminder and skips none', () => {
    for (const { plan, reminders } of cases) {
      for (const reminder of reminders) {
        const instants = getPlannedInstants(plan, reminder);

        expect(instants).toEqual(getNextOccurrences(reminder, NOW, 8).slice(0, instants.length));
      }
    }
  });

  it('includes each of up to 60 active reminders', () => {
    for (const { plan, upcomingReminders } of cases) {
      const plannedReminders = new Set(plan.map(({ reminder }) => reminder));

      expect(plannedReminders.size).toBe(Math.min(60, upcomingReminders.length));
    }
  });

  it('includes no paused, past or deleted reminder', () => {
    for (const { plan, upcomingReminders } of cases) {
      expect(plan.filter(({ reminder }) => !upcomingReminders.includes(reminder))).toEqual([]);
    }
  });

  it('gives the remaining slots to the earliest later occurrences', () => {
    for (const { plan, upcomingReminders } of cases) {
      const plannedInstants = upcomingReminders.flatMap((reminder) =>
        getPlannedInstants(plan, reminder).slice(1),
      );
      const omittedInstants = upcomingReminders.flatMap((reminder) =>
        getNextOccurrences(reminder, NOW, 8).slice(getPlannedInstants(plan, reminder).length),
      );

      expect(Math.max(...plannedInstants)).toBeLessThanOrEqual(Math.min(...omittedInstants));
    }
  });

  it('does not depend on the order of the reminders', () => {
    for (const { plan, reminders } of cases) {
      expect(buildSchedulePlan([...reminders].reverse(), NOW)).toEqual(plan);
    }
  });
});
