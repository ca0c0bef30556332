import { getIsoWeekday, getWallTime, parseIsoDate, resolveWallTime } from '@Domain/wallTime';

import { formatWallTime, parseWallTime } from '../support/wallTimeText';

describe('resolveWallTime', () => {
  it.each([
    // Zone, last minute before the gap, a minute in the gap, first minute after it, transition
    [
      'America/New_York',
      '2027-03-14 01:59',
      '2027-03-14 02:30',
      '2027-03-14 03:00',
      '2027-03-14T07:00Z',
    ],
    [
      'Australia/Lord_Howe',
      '2027-10-03 01:59',
      '2027-10-03 02:15',
      '2027-10-03 02:30',
      '2027-10-02T15:30Z',
    ],
    [
      'America/Santiago',
      '2027-09-04 23:59',
      '2027-09-05 00:00',
      '2027-09-05 01:00',
      '2027-09-05T04:00Z',
    ],
    [
      'America/Havana',
      '2026-03-07 23:59',
      '2026-03-08 00:30',
      '2026-03-08 01:00',
      '2026-03-08T05:00Z',
    ],
    [
      'Asia/Beirut',
      '2027-03-27 23:59',
      '2027-03-28 00:59',
      '2027-03-28 01:00',
      '2027-03-27T22:00Z',
    ],
    [
      'America/Nuuk',
      '2027-03-27 22:59',
      '2027-03-27 23:30',
      '2027-03-28 00:00',
      '2027-03-28T01:00Z',
    ],
    [
      'Africa/Casablanca',
      '2026-03-22 01:59',
      '2026-03-22 02:30',
      '2026-03-22 03:00',
      '2026-03-22T02:00Z',
    ],
    [
      'Antarctica/Troll',
      '2027-03-28 00:59',
      '2027-03-28 02:30',
      '2027-03-28 03:00',
      '2027-03-28T01:00Z',
    ],
    [
      'Pacific/Apia',
      '2011-12-29 23:59',
      '2011-12-30 12:00',
      '2011-12-31 00:00',
      '2011-12-30T10:00Z',
    ],
    [
      'Europe/Berlin',
      '2040-03-25 01:59',
      '2040-03-25 02:30',
      '2040-03-25 03:00',
      '2040-03-25T01:00Z',
    ],
  ])(
    'resolves the gap of %s after %s to its transition',
    (timeZone, before, inside, after, utc) => {
      const transition = Date.parse(utc);

      const instants = [before, inside, after].map((text) =>
        resolveWallTime(parseWallTime(text), timeZone),
      );

      expect(instants).toEqual([transition - 60_000, transition, transition]);
    },
  );

  it.each([
    ['America/New_York', '2027-11-07 01:00', '2027-11-07T05:00Z'],
    ['America/New_York', '2099-11-01 01:59', '2099-11-01T05:59Z'],
    ['Australia/Lord_Howe', '2027-04-04 01:45', '2027-04-03T14:45Z'],
    ['America/Santiago', '2027-04-03 23:30', '2027-04-04T02:30Z'],
    ['America/Havana', '2027-11-07 00:00', '2027-11-07T04:00Z'],
    ['Asia/Beirut', '2027-10-30 23:59', '2027-10-30T20:59Z'],
    ['America/Nuuk', '2027-10-30 23:30', '2027-10-31T00:30Z'],
    ['Africa/Casablanca', '2026-02-15 02:30', '2026-02-15T01:30Z'],
  ])('resolves the overlap of %s at %s to its first instant', (timeZone, text, expected) => {
    expect(resolveWallTime(parseWallTime(text), timeZone)).toBe(Date.parse(expected));
  });

  it.each([
    ['America/New_York', '2027-11-07 02:00', '2027-11-07T07:00Z'],
    ['Australia/Lord_Howe', '2027-04-04 02:00', '2027-04-03T15:30Z'],
    ['America/Santiago', '2027-04-04 00:00', '2027-04-04T04:00Z'],
    ['America/Havana', '2027-11-07 01:00', '2027-11-07T06:00Z'],
    ['Asia/Beirut', '2027-10-31 00:00', '2027-10-30T22:00Z'],
    ['America/Nuuk', '2027-10-31 00:00', '2027-10-31T02:00Z'],
    ['Africa/Casablanca', '2026-02-15 03:00', '2026-02-15T03:00Z'],
  ])('uses the new offset of %s at %s, after the overlap', (timeZone, text, expected) => {
    expect(resolveWallTime(parseWallTime(text), timeZone)).toBe(Date.parse(expected));
  });

  it.each([
    ['Pacific/Kiritimati', '2027-01-14T10:00Z'],
    ['Pacific/Pago_Pago', '2027-01-15T11:00Z'],
    ['GMT+05:45', '2027-01-14T18:15Z'],
    ['GMT-03:30', '2027-01-15T03:30Z'],
  ])('resolves midnight in %s', (timeZone, expected) => {
    expect(resolveWallTime(parseWallTime('2027-01-15 00:00'), timeZone)).toBe(Date.parse(expected));
  });
});

describe('getWallTime', () => {
  it.each([
    ['America/Santiago', '2027-04-04T02:59:59.999Z', '2027-04-03 23:59'],
    ['America/Santiago', '2027-04-04T03:00Z', '2027-04-03 23:00'],
    ['America/Nuuk', '2027-03-28T00:59:59.999Z', '2027-03-27 22:59'],
    ['America/Nuuk', '2027-03-28T01:00Z', '2027-03-28 00:00'],
    ['Asia/Kathmandu', '2027-12-31T18:15Z', '2028-01-01 00:00'],
    ['America/New_York', '1970-01-01T00:00Z', '1969-12-31 19:00'],
  ])('in %s at %s returns %s', (timeZone, utc, expected) => {
    expect(formatWallTime(getWallTime(Date.parse(utc), timeZone))).toBe(expected);
  });
});

describe('getIsoWeekday', () => {
  it.each([
    ['2027-01-11', 1],
    ['2027-01-17', 7],
    ['2028-02-29', 2],
    ['1969-12-21', 7],
  ])('of %s returns %i', (isoDate, expected) => {
    expect(getIsoWeekday(parseIsoDate(isoDate))).toBe(expected);
  });
});
