import { formatFireDay, formatRepeatSummary } from '@Screens/Reminders/reminderLabels';

import { buildFormatter, buildReminder } from '../support/builders';

const formatter = buildFormatter();

describe('formatRepeatSummary', () => {
  it.each([
    [
      { repeat: 'weekdays', mode: 'beforeEvent', minutesBefore: 90 },
      1,
      'Weekdays · 1\u00A0h 30\u00A0min before',
    ],
    [{ repeat: 'custom', customDays: [7, 2] }, 1, 'Tue, Sun'],
    [{ repeat: 'custom', customDays: [2, 7] }, 7, 'Sun, Tue'],
  ])('formats %j with first weekday %d as %s', (timing, firstWeekday, expected) => {
    expect(formatRepeatSummary(buildReminder(timing), firstWeekday, formatter)).toBe(expected);
  });
});

describe('formatFireDay', () => {
  it.each([
    ['six days away', '2027-01-17T12:00Z', 'Sun'],
    ['seven days away', '2027-01-18T12:00Z', '18 Jan'],
    ['past', '2027-01-10T12:00Z', '10 Jan'],
    ['in another year', '2028-01-18T12:00Z', '18 Jan 2028'],
  ])('names a day that is %s', (_name, isoInstant, expected) => {
    const now = Date.parse('2027-01-11T12:00Z');

    expect(formatFireDay(Date.parse(isoInstant), 'UTC', now, formatter)).toBe(expected);
  });
});
