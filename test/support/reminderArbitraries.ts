import { MOMENTS, type Reminder, REPEAT_RULES, TIME_MODES } from '@Domain/reminder';
import { formatIsoDate, formatIsoTime, getUtcWallTime } from '@Domain/wallTime';
import fc from 'fast-check';
import moment from 'moment-timezone';

import { buildReminder } from './builders';

export const PROPERTY_SEED = 20270115;

/** Half of the values are zones with midnight, 30-minute or 2-hour transitions. */
export const timeZoneArbitrary = fc.oneof(
  fc.constantFrom(...moment.tz.names()),
  fc.constantFrom(
    'Africa/Cairo',
    'America/Havana',
    'America/Nuuk',
    'America/Santiago',
    'Antarctica/Troll',
    'Asia/Beirut',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
  ),
);

/** Half of the values are between 23:00 and 03:00, when zones change their offset. */
const timeArbitrary = fc
  .oneof(fc.nat(1439), fc.integer({ min: 1380, max: 1620 }))
  .map((minuteCount) => formatIsoTime(minuteCount % 1440));

/** Generates active reminders; a one-time reminder is dated from 2 days before `now` to 5 after. */
export function buildReminderArbitrary(now: number, timeZone = timeZoneArbitrary) {
  return fc
    .record({
      id: fc.noBias(fc.uuid()),
      timeZone,
      mode: fc.constantFrom(...TIME_MODES),
      time: timeArbitrary,
      moment: fc.constantFrom(...MOMENTS),
      eventTime: timeArbitrary,
      minutesBefore: fc.integer({ min: 1, max: 1440 }),
      repeat: fc.constantFrom(...REPEAT_RULES),
      customDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      onceDate: fc
        .integer({ min: -2, max: 5 })
        .map((dayCount) => formatIsoDate(getUtcWallTime(now).epochDay + dayCount)),
    })
    .map((fields): Reminder => buildReminder(fields));
}
