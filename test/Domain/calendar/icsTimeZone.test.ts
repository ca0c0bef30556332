import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@Domain/duration';
import { buildIcsFile } from '@Domain/ics';
import { getLeadMinutes, getNextOccurrences } from '@Domain/occurrences';
import { REPEAT_RULES, TIME_MODES } from '@Domain/reminder';
import { getOffsetTransitions } from '@Domain/timeZone';
import { formatIsoDate, formatIsoTime, getWallTime } from '@Domain/wallTime';
import fc from 'fast-check';
import ICAL from 'ical.js';
import moment from 'moment-timezone';

import { buildReminder } from '../../support/builders';
import { expandIcsFile, formatInstant, parseIcsFile } from '../../support/icsParser';

const NOW = Date.parse('2027-01-11T12:00Z');

const SAMPLE_ZONES = [
  'Europe/Berlin',
  'Europe/Dublin',
  'America/New_York',
  'America/Vancouver',
  'America/Santiago',
  'America/Nuuk',
  'America/Havana',
  'America/Sao_Paulo',
  'Australia/Sydney',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Africa/Casablanca',
  'Africa/Cairo',
  'Asia/Jerusalem',
  'Asia/Gaza',
  'Asia/Kathmandu',
  'Asia/Calcutta',
  'Antarctica/Troll',
  'GMT+03:00',
  'GMT-0930',
  'UTC',
];

function parseZone(timeZone: string, now = NOW) {
  return parseIcsFile(buildIcsFile(buildReminder({ timeZone }), now)).zone;
}

function describeObservances(timeZone: string, now = NOW) {
  return parseZone(timeZone, now)
    .getAllSubcomponents()
    .map((observance) =>
      [
        observance.name,
        observance.getFirstPropertyValue('tzoffsetto'),
        observance.getFirstPropertyValue('rrule'),
      ]
        .join(' ')
        .trim(),
    );
}

/** ical.js resolves a time in a gap or an overlap by a rule of its own. */
function isNearTransition(timeZone: string, instant: number) {
  const margin = 2 * MS_PER_HOUR;
  return getOffsetTransitions(timeZone, instant - margin - 1, instant + margin).length > 0;
}

describe('observances', () => {
  it.each([
    [
      'Europe/Berlin',
      'standard +01:00 FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU',
      'daylight +02:00 FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU',
    ],
    [
      'America/New_York',
      'standard -05:00 FREQ=YEARLY;BYMONTH=11;BYDAY=1SU',
      'daylight -04:00 FREQ=YEARLY;BYMONTH=3;BYDAY=2SU',
    ],
    [
      'Australia/Lord_Howe',
      'standard +10:30 FREQ=YEARLY;BYMONTH=4;BYDAY=1SU',
      'daylight +11:00 FREQ=YEARLY;BYMONTH=10;BYDAY=1SU',
    ],
    [
      'Asia/Jerusalem',
      'standard +02:00 FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU',
      'daylight +03:00 FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=23,24,25,26,27,28,29;BYDAY=FR',
    ],
  ])('describes %s by two yearly rules', (timeZone, standard, daylight) => {
    expect(describeObservances(timeZone)).toEqual([standard, daylight]);
  });

  it.each([
    ['America/Sao_Paulo', '-03:00'],
    ['America/Vancouver', '-07:00'],
    ['Asia/Kathmandu', '+05:45'],
    ['GMT+03:00', '+03:00'],
    ['UTC', '+00:00'],
  ])('describes %s by one STANDARD block', (timeZone, offset) => {
    expect(describeObservances(timeZone)).toEqual([`standard ${offset}`]);
  });

  it('describes the last clock change of a zone as standard time', () => {
    expect(describeObservances('America/Vancouver', Date.parse('2026-01-15T00:00Z'))).toEqual([
      'standard -08:00',
      'standard -07:00',
    ]);
  });

  it.each(['Asia/Gaza', 'Africa/Cairo'])('lists ten years of transitions for %s', (timeZone) => {
    const tenYears = Array(10).fill(['daylight +03:00', 'standard +02:00']).flat();

    expect(describeObservances(timeZone)).toEqual(['standard +02:00', ...tenYears]);
  });
});

describe('expansion by ical.js', () => {
  it('follows the Ramadan clock changes of Casablanca', () => {
    const reminder = buildReminder({
      timeZone: 'Africa/Casablanca',
      repeat: 'custom',
      customDays: [1],
    });

    const instants = expandIcsFile(buildIcsFile(reminder, Date.parse('2026-02-08T00:00Z')), 7);

    expect([instants[0], instants[1], instants[6]]).toEqual([
      '2026-02-09T08:00Z',
      '2026-02-16T09:00Z',
      '2026-03-23T08:00Z',
    ]);
  });

  it('yields the offset on both sides of each transition of every zone for ten years', () => {
    const mismatches = moment.tz.names().flatMap((timeZone) => {
      const zone = new ICAL.Timezone(parseZone(timeZone));
      const transitions = getOffsetTransitions(timeZone, NOW + MS_PER_DAY, NOW + 3650 * MS_PER_DAY);
      return [
        NOW + MS_PER_DAY,
        ...transitions.flatMap(({ instant }) => [
          instant - 3 * MS_PER_HOUR,
          instant + 3 * MS_PER_HOUR,
        ]),
      ]
        .reverse() // ical.js expands the rules again whenever a later year is requested.
        .map((instant) => moment.tz(instant, timeZone))
        .filter(
          (time) =>
            zone.utcOffset(ICAL.Time.fromDateTimeString(time.format('YYYY-MM-DDTHH:mm:ss'))) !==
            time.utcOffset() * 60,
        )
        .map((time) => `${timeZone} ${time.format()}`);
    });

    expect(mismatches).toEqual([]);
  });

  it.each(SAMPLE_ZONES)('yields the occurrences of random reminders in %s', (timeZone) => {
    const timeArbitrary = fc.integer({ min: 0, max: 1439 }).map(formatIsoTime);
    const timingArbitrary = fc.record({
      mode: fc.constantFrom(...TIME_MODES),
      repeat: fc.constantFrom(...REPEAT_RULES),
      time: timeArbitrary,
      eventTime: timeArbitrary,
      minutesBefore: fc.integer({ min: 1, max: 1440 }),
      customDays: fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    });
    const nowArbitrary = fc.integer({
      min: Date.parse('2025-06-01T00:00Z'),
      max: Date.parse('2040-01-01T00:00Z'),
    });

    fc.assert(
      fc.property(
        timingArbitrary,
        nowArbitrary,
        fc.integer({ min: 3, max: 7000 }),
        (timing, now, dayCount) => {
          const onceDate = formatIsoDate(getWallTime(now, timeZone).epochDay + dayCount);
          const reminder = buildReminder({ ...timing, timeZone, onceDate });
          const expected = getNextOccurrences(reminder, now, 200).map(
            (instant) => instant + getLeadMinutes(reminder) * MS_PER_MINUTE,
          );
          const isComparable = (_value: unknown, index: number) =>
            !isNearTransition(timeZone, expected[index]);

          const instants = expandIcsFile(buildIcsFile(reminder, now), 200);

          expect(instants.filter(isComparable)).toEqual(
            expected.filter(isComparable).map(formatInstant),
          );
        },
      ),
      { seed: SAMPLE_ZONES.indexOf(timeZone), numRuns: 20 },
    );
  });
});
