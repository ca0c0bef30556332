import { MS_PER_DAY, MS_PER_MINUTE } from '@Domain/duration';
import { getNextOccurrences } from '@Domain/occurrences';
import type { Reminder } from '@Domain/reminder';
import fc from 'fast-check';
import moment from 'moment-timezone';

import {
  buildReminderArbitrary,
  PROPERTY_SEED,
  timeZoneArbitrary,
} from '../support/reminderArbitraries';

const RANGE_START = Date.parse('2026-01-01T00:00Z');
const RANGE_END = Date.parse('2045-01-01T00:00Z');
const SEARCH_DAY_COUNT = 7;

function isEventDay({ repeat, onceDate, customDays }: Reminder, date: moment.Moment) {
  return {
    once: date.format('YYYY-MM-DD') === onceDate,
    daily: true,
    weekdays: date.isoWeekday() <= 5,
    weekends: date.isoWeekday() >= 6,
    custom: customDays.includes(date.isoWeekday()),
  }[repeat];
}

function getEventTime({ mode, time, eventTime, moment: momentName }: Reminder) {
  const momentTimes = {
    morning: '08:00',
    workStart: '09:00',
    noon: '12:00',
    workEnd: '17:00',
    evening: '19:00',
  };
  return { exact: time, moment: momentTimes[momentName], beforeEvent: eventTime }[mode];
}

/**
 * The reference, which shares no code with the app: it reads the zone's clock at every minute, and
 * an event happens when that clock first reaches or passes the event time.
 */
function searchOccurrences(reminder: Reminder, start: number, end: number) {
  const { untils, offsets } = moment.tz.zone(reminder.timeZone)!;
  const leadMs = reminder.mode === 'beforeEvent' ? reminder.minutesBefore * MS_PER_MINUTE : 0;
  const firstDate = moment.utc(start).subtract(2, 'days').startOf('day');
  let eventClockTime =
    firstDate.valueOf() + moment.duration(getEventTime(reminder)).asMilliseconds();
  let periodIndex = 0;
  const occurrences: number[] = [];
  for (let instant = firstDate.valueOf(); instant <= end + leadMs; instant += MS_PER_MINUTE) {
    while (untils[periodIndex]! <= instant) periodIndex += 1;
    if (instant - offsets[periodIndex]! * MS_PER_MINUTE < eventClockTime) continue;
    if (isEventDay(reminder, moment.utc(eventClockTime))) occurrences.push(instant - leadMs);
    eventClockTime += MS_PER_DAY;
  }
  return occurrences.filter((instant) => instant > start);
}

function buildCaseArbitrary(timeZone: string, now: number, overrides: Partial<Reminder> = {}) {
  return buildReminderArbitrary(now, fc.constant(timeZone)).map((reminder) => ({
    reminder: { ...reminder, ...overrides },
    now,
  }));
}

function listTransitions(timeZone: string) {
  const { untils } = moment.tz.zone(timeZone)!;
  return untils.filter((instant) => instant > RANGE_START && instant < RANGE_END);
}

const anyCaseArbitrary = fc
  .tuple(timeZoneArbitrary, fc.integer({ min: RANGE_START, max: RANGE_END }))
  .chain(([timeZone, now]) => buildCaseArbitrary(timeZone, now));

/** Generates an event time in or beside a gap or an overlap, and `now` close to that transition. */
const transitionCaseArbitrary = timeZoneArbitrary
  .filter((timeZone) => listTransitions(timeZone).length > 0)
  .chain((timeZone) =>
    fc.record({
      timeZone: fc.constant(timeZone),
      transition: fc.constantFrom(...listTransitions(timeZone)),
      eventOffsetMinutes: fc.integer({ min: -70, max: 70 }),
      nowOffsetMinutes: fc.integer({ min: -2880, max: 180 }),
    }),
  )
  .chain(({ timeZone, transition, eventOffsetMinutes, nowOffsetMinutes }) => {
    const time = moment
      .utc(transition)
      .add(moment.tz(transition - 1, timeZone).utcOffset() + eventOffsetMinutes, 'minutes')
      .format('HH:mm');
    const now = transition + nowOffsetMinutes * MS_PER_MINUTE;
    return buildCaseArbitrary(timeZone, now, { time, eventTime: time });
  });

const caseArbitrary = fc.noBias(
  fc.oneof(anyCaseArbitrary, { arbitrary: transitionCaseArbitrary, weight: 2 }),
);

describe('getNextOccurrences for random zones, rules and instants', () => {
  it('agrees with a minute-by-minute search', () => {
    const property = fc.property(caseArbitrary, ({ reminder, now }) => {
      const end = now + SEARCH_DAY_COUNT * MS_PER_DAY;

      const occurrences = getNextOccurrences(reminder, now, SEARCH_DAY_COUNT + 2);

      expect(occurrences.filter((instant) => instant <= end)).toEqual(
        searchOccurrences(reminder, now, end),
      );
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
  });

  it('continues the same sequence from each of its occurrences', () => {
    const property = fc.property(caseArbitrary, ({ reminder, now }) => {
      const occurrences = getNextOccurrences(reminder, now, 8);

      const successors = occurrences.flatMap((instant) => getNextOccurrences(reminder, instant, 1));

      expect(successors.slice(0, 7)).toEqual(occurrences.slice(1));
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
  });
});
