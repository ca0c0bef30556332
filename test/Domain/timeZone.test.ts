import {
  buildFixedOffsetZone,
  getOffsetPeriod,
  getOffsetTransitions,
  getUtcOffsetMinutes,
  isKnownTimeZone,
} from '@Domain/timeZone';

const JANUARY = Date.parse('2027-01-15T12:00Z');

describe('getUtcOffsetMinutes', () => {
  it.each([
    ['Europe/London', '2027-03-28T01:00Z', 0, 60],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z', 660, 630],
    ['Australia/Lord_Howe', '2027-10-02T15:30Z', 630, 660],
    ['America/Santiago', '2027-09-05T04:00Z', -240, -180],
    ['America/Havana', '2027-11-07T05:00Z', -240, -300],
    ['Asia/Beirut', '2027-03-27T22:00Z', 120, 180],
    ['America/Nuuk', '2027-10-31T01:00Z', -60, -120],
    ['Africa/Casablanca', '2026-02-15T02:00Z', 60, 0],
    ['America/New_York', '2040-03-11T07:00Z', -300, -240],
    ['Europe/Berlin', '2099-10-25T01:00Z', 120, 60],
  ])('in %s changes exactly at %s', (timeZone, utc, offsetBefore, offsetAfter) => {
    const transition = Date.parse(utc);

    const offsets = [transition - 1, transition, transition - 1].map((instant) =>
      getUtcOffsetMinutes(timeZone, instant),
    );

    expect(offsets).toEqual([offsetBefore, offsetAfter, offsetBefore]);
  });

  it.each([
    ['GMT+03:00', 180],
    ['GMT-03:30', -210],
    ['GMT-00:00', 0],
    ['UTC+5', 300],
    ['GMT+0545', 345],
    ['+14:00', 840],
    // IANA inverts the sign in the Etc area.
    ['Etc/GMT+3', -180],
  ])('reads %s as a fixed offset of %i minutes', (timeZone, expected) => {
    expect(getUtcOffsetMinutes(timeZone, JANUARY)).toBe(expected);
  });

  it('resolves an alias to its canonical zone', () => {
    expect(getUtcOffsetMinutes('Asia/Calcutta', JANUARY)).toBe(330);
  });

  it('throws a RangeError that names an unknown zone', () => {
    expect(() => getUtcOffsetMinutes('Mars/Olympus', JANUARY)).toThrow(
      new RangeError('timeZone must be an IANA id or a fixed offset, received "Mars/Olympus"'),
    );
  });
});

describe('isKnownTimeZone', () => {
  it.each(['', 'Mars/Olympus', 'GMT+19:00', 'GMT+03:60', 'constructor', '__proto__'])(
    'rejects "%s"',
    (timeZone) => {
      expect(isKnownTimeZone(timeZone)).toBe(false);
    },
  );
});

describe('getOffsetPeriod', () => {
  it.each([
    ['America/New_York', 'EST'],
    ['America/Sao_Paulo', null],
    ['GMT+03:00', null],
  ])('in %s has the abbreviation %s', (timeZone, expected) => {
    expect(getOffsetPeriod(timeZone, JANUARY).abbreviation).toBe(expected);
  });
});

describe('getOffsetTransitions', () => {
  it('excludes a transition at start and includes one at end', () => {
    const start = Date.parse('2027-03-28T01:00Z');
    const end = Date.parse('2027-10-31T01:00Z');

    expect(getOffsetTransitions('Europe/Berlin', start, end)).toEqual([
      { instant: end, previousOffsetMinutes: 120, offsetMinutes: 60 },
    ]);
  });

  it.each(['Asia/Tokyo', 'GMT+03:00'])('returns none for %s', (timeZone) => {
    expect(getOffsetTransitions(timeZone, JANUARY, Infinity)).toEqual([]);
  });
});

describe('buildFixedOffsetZone', () => {
  it.each([
    [330, 'GMT+05:30'],
    [0, 'GMT+00:00'],
    [-570, 'GMT-09:30'],
  ])('for %i minutes returns %s', (offsetMinutes, expected) => {
    expect(buildFixedOffsetZone(offsetMinutes)).toBe(expected);
  });
});
