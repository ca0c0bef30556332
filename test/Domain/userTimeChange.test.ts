import { findUserTimeChange } from '@Domain/userTimeChange';

import { buildReminder } from '../support/builders';
import { formatWallTime } from '../support/wallTimeText';

const TUESDAYS_IN_NEW_YORK = {
  timeZone: 'America/New_York',
  time: '08:00',
  repeat: 'custom',
  customDays: [2],
};
const DAILY_IN_TOKYO = { timeZone: 'Asia/Tokyo', time: '09:00', repeat: 'daily' };
const DAILY_IN_GAP = { timeZone: 'America/New_York', time: '02:30', repeat: 'daily' };
const ONCE = { ...TUESDAYS_IN_NEW_YORK, repeat: 'once', onceDate: '2027-03-16' };

describe('findUserTimeChange', () => {
  it.each([
    [
      'the reminder’s zone changes first',
      TUESDAYS_IN_NEW_YORK,
      'Europe/London',
      '2027-03-08',
      '2027-03-16 12:00',
    ],
    [
      'the next occurrence is the first at the new time',
      TUESDAYS_IN_NEW_YORK,
      'Europe/London',
      '2027-03-15',
      '2027-03-16 12:00',
    ],
    [
      'the user’s zone follows',
      TUESDAYS_IN_NEW_YORK,
      'Europe/London',
      '2027-03-17',
      '2027-03-30 13:00',
    ],
    [
      'the change lasts for one occurrence',
      TUESDAYS_IN_NEW_YORK,
      'Europe/London',
      '2027-10-25',
      '2027-11-02 12:00',
    ],
    ['the change is in 15 days', TUESDAYS_IN_NEW_YORK, 'Europe/London', '2027-03-01', null],
    ['the change is past', TUESDAYS_IN_NEW_YORK, 'Europe/London', '2027-03-31', null],
    ['both zones change together', TUESDAYS_IN_NEW_YORK, 'America/Chicago', '2027-03-08', null],
    [
      'only the user’s zone changes',
      DAILY_IN_TOKYO,
      'America/New_York',
      '2027-03-08',
      '2027-03-14 20:00',
    ],
    [
      'the user’s zone changes by 30 minutes',
      DAILY_IN_TOKYO,
      'Australia/Lord_Howe',
      '2027-03-30',
      '2027-04-04 10:30',
    ],
    [
      'a gap displaces one occurrence in the user’s own zone',
      DAILY_IN_GAP,
      'America/New_York',
      '2027-03-08',
      null,
    ],
    [
      'a gap precedes the permanent change',
      DAILY_IN_GAP,
      'Europe/London',
      '2027-03-08',
      '2027-03-15 06:30',
    ],
    ['the reminder does not repeat', ONCE, 'Europe/London', '2027-03-08', null],
  ])('when %s', (_name, timing, userTimeZone, today, expected) => {
    const change = findUserTimeChange(
      buildReminder(timing),
      Date.parse(`${today}T10:00Z`),
      userTimeZone,
    );

    expect(change && formatWallTime(change)).toBe(expected);
  });
});
