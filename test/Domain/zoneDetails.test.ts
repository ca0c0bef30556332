import { formatIsoDate } from '@Domain/wallTime';
import { getNextZoneTransition, getZoneAbbreviation } from '@Domain/zoneDetails';

const JANUARY = Date.parse('2027-01-11T19:20Z');
const JULY = Date.parse('2027-07-01T12:00Z');

function getDateAndShift(timeZone: string, instant: number) {
  const { epochDay, shiftMinutes } = getNextZoneTransition(timeZone, instant, instant);
  return [formatIsoDate(epochDay), shiftMinutes];
}

describe('getNextZoneTransition', () => {
  it.each([
    ['Europe/London', JANUARY, '2027-03-28', 60],
    ['Europe/London', JULY, '2027-10-31', -60],
    ['Europe/Dublin', JANUARY, '2027-03-28', 60],
    ['America/New_York', JANUARY, '2027-03-14', 60],
    ['Australia/Sydney', JANUARY, '2027-04-04', -60],
    ['Australia/Sydney', JULY, '2027-10-03', 60],
    ['Australia/Lord_Howe', JANUARY, '2027-04-04', -30],
    ['Australia/Lord_Howe', JULY, '2027-10-03', 30],
    ['Antarctica/Troll', JANUARY, '2027-03-28', 120],
  ])('finds the local date and shift in %s after %d', (timeZone, instant, date, shiftMinutes) => {
    expect(getDateAndShift(timeZone, instant)).toEqual([date, shiftMinutes]);
  });

  it.each([
    ['Sunday 00:00 to Saturday 23:00', 'America/Santiago', JANUARY, '2027-04-03', -60],
    ['Sunday 00:00 to 01:00', 'America/Santiago', JULY, '2027-09-05', 60],
    ['Friday 00:00 to Thursday 23:00', 'Africa/Cairo', JULY, '2027-10-28', -60],
    ['Sunday 01:00 to 00:00', 'America/Havana', JULY, '2027-11-07', -60],
    ['Saturday 23:00 to Sunday 00:00', 'America/Nuuk', JANUARY, '2027-03-27', 60],
  ])(
    'dates a change from %s by its skipped or repeated hour in %s',
    (_description, timeZone, instant, date, shiftMinutes) => {
      expect(getDateAndShift(timeZone, instant)).toEqual([date, shiftMinutes]);
    },
  );

  it.each([
    ['2027-03-28T00:59Z', '2027-03-28', 60],
    ['2027-03-28T01:00Z', '2027-10-31', -60],
  ])('returns only a transition later than %s', (instant, date, shiftMinutes) => {
    expect(getDateAndShift('Europe/London', Date.parse(instant))).toEqual([date, shiftMinutes]);
  });

  it.each(['Asia/Tokyo', 'America/Sao_Paulo', 'UTC', 'GMT+03:00'])(
    'returns null for %s, which has no transition',
    (timeZone) => {
      expect(getNextZoneTransition(timeZone, JANUARY, JANUARY)).toBeNull();
    },
  );

  it.each([
    ['2027-11-15T12:00Z', '2027-11-15T12:00Z', false],
    ['2027-01-11T12:00Z', '2027-07-01T12:00Z', false],
    ['2027-01-11T12:00Z', '2027-11-15T12:00Z', true],
    ['2027-01-11T12:00Z', '2026-07-01T12:00Z', true],
  ])('at %s with %s displayed, sets isDistant to %s', (now, instant, isDistant) => {
    const transition = getNextZoneTransition('Europe/London', Date.parse(instant), Date.parse(now));

    expect(transition.isDistant).toBe(isDistant);
  });
});

describe('getZoneAbbreviation', () => {
  it.each([
    ['Europe/London', JANUARY, 'GMT'],
    ['Europe/London', JULY, 'BST'],
    ['Australia/Sydney', JANUARY, 'AEDT'],
    ['Asia/Dubai', JANUARY, null],
    ['GMT+03:00', JANUARY, null],
    ['UTC', JANUARY, null],
  ])('for %s at %d returns %s', (timeZone, instant, expected) => {
    expect(getZoneAbbreviation(timeZone, instant)).toBe(expected);
  });
});
