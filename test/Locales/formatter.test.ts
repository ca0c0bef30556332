import { parseIsoDate, parseIsoTime } from '@Domain/wallTime';
import { formatFullDate } from '@Locales/formatter';

import { buildFormatter } from '../support/builders';

describe('formatter', () => {
  it.each([
    ['00:05', true, '00:05'],
    ['00:05', false, '12:05\u00A0AM'],
    ['12:00', false, '12:00\u00A0PM'],
    ['23:59', false, '11:59\u00A0PM'],
  ])('formats %s with uses24HourClock %s as %s', (isoTime, uses24HourClock, expected) => {
    expect(buildFormatter('en', uses24HourClock).formatTime(parseIsoTime(isoTime))).toBe(expected);
  });

  it.each([
    [330, '+5:30 h'],
    [-15, '−0:15 h'],
    [840, '+14 h'],
    [0, 'Same time'],
  ])('formats an offset of %d minutes as %s', (offsetMinutes, expected) => {
    expect(buildFormatter().formatOffset(offsetMinutes)).toBe(expected);
  });

  it.each([
    ['en', 1, '+1 day'],
    ['en', -2, '−2 days'],
    ['en', 0, ''],
    ['ru', 2, '+2 дня'],
    ['es', 1, '+1 día'],
    ['fr', -2, '−2 jours'],
  ])('formats in %s a day difference of %d as "%s"', (language, dayDifference, expected) => {
    expect(buildFormatter(language).formatDayDifference(dayDifference)).toBe(expected);
  });

  it.each([
    [1, 'in 1\u00A0min'],
    [60, 'in 1\u00A0h'],
    [280, 'in 4\u00A0h 40\u00A0min'],
    [2879, 'in 47\u00A0h 59\u00A0min'],
    [2880, 'in 2 days'],
  ])('formats a countdown of %d minutes as %s', (minuteCount, expected) => {
    expect(buildFormatter().formatCountdown(minuteCount)).toBe(expected);
  });

  it.each([
    ['en', 'Monday, 1 March'],
    ['ru', 'понедельник, 1 марта'],
    ['es', 'lunes, 1 de marzo'],
    ['fr', 'lundi 1er mars'],
  ])('formats a full date in %s', (language, expected) => {
    expect(buildFormatter(language).formatDate(parseIsoDate('2027-03-01'), 'full')).toBe(expected);
  });
});

describe('formatFullDate', () => {
  it.each([
    ['2027-12-31', 'Viernes, 31 de diciembre'],
    ['2028-01-01', 'Sábado, 1 de enero de 2028'],
  ])('adds the year only outside the current year: %s', (date, expected) => {
    const currentEpochDay = parseIsoDate('2027-01-11');

    expect(formatFullDate(buildFormatter('es'), parseIsoDate(date), currentEpochDay)).toBe(
      expected,
    );
  });
});
