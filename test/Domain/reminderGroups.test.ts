import { groupReminders } from '@Domain/reminderGroups';

import { buildReminder } from '../support/builders';

const NOW = Date.parse('2027-01-15T16:00Z');

function getIds(entries) {
  return entries.map(({ reminder }) => reminder.id);
}

describe('groupReminders', () => {
  it('sorts active reminders by their next fire instant', () => {
    const reminders = [
      buildReminder({ id: 'late', time: '10:00' }),
      buildReminder({ id: 'early', time: '09:00' }),
    ];

    expect(getIds(groupReminders(reminders, NOW).active)).toEqual(['early', 'late']);
  });

  it('keeps the next fire instant of a paused reminder', () => {
    const { paused } = groupReminders([buildReminder({ state: 'paused' })], NOW);

    expect(paused).toMatchObject([{ fireInstant: Date.parse('2027-01-16T00:00Z') }]);
  });

  it('lists past reminders latest first, whether paused or not', () => {
    const reminders = [
      buildReminder({ id: 'older', repeat: 'once', onceDate: '2027-01-01' }),
      buildReminder({ id: 'newer', repeat: 'once', onceDate: '2027-01-10', state: 'paused' }),
    ];

    expect(getIds(groupReminders(reminders, NOW).expired)).toEqual(['newer', 'older']);
  });
});
