import { getFirePreview } from '@Domain/firePreview';
import { parseIsoTime } from '@Domain/wallTime';

import { buildReminder } from '../support/builders';
import { parseWallTime } from '../support/wallTimeText';

describe('getFirePreview', () => {
  const beforeGap = Date.parse('2027-03-13T12:00Z');

  it('gives the next occurrence in both zones', () => {
    const now = Date.parse('2027-01-11T19:20Z');

    expect(getFirePreview(buildReminder(), now, 'America/New_York')).toEqual({
      zoneTime: parseWallTime('2027-01-12 09:00'),
      userTime: parseWallTime('2027-01-11 19:00'),
      remainingMinutes: 280,
      skippedMinuteOfDay: null,
    });
  });

  it.each([
    [{ time: '02:30' }, '03:00', parseIsoTime('02:30')],
    [{ time: '03:00' }, '03:00', null],
    [{ mode: 'beforeEvent', eventTime: '02:30' } as const, '01:45', parseIsoTime('02:30')],
    [{ mode: 'beforeEvent', eventTime: '03:05' } as const, '01:50', null],
  ])('shows %j as %s on the day of a gap', (overrides, expectedTime, skippedMinuteOfDay) => {
    const reminder = buildReminder({ timeZone: 'America/New_York', ...overrides });

    expect(getFirePreview(reminder, beforeGap, 'UTC')).toMatchObject({
      zoneTime: parseWallTime(`2027-03-14 ${expectedTime}`),
      skippedMinuteOfDay,
    });
  });

  it('returns null for a past one-time reminder', () => {
    const reminder = buildReminder({ repeat: 'once', onceDate: '2027-01-01' });

    expect(getFirePreview(reminder, beforeGap, 'UTC')).toBeNull();
  });
});
