import { getCityClock } from '@Domain/clock';

import clockCases from '../fixtures/clockCases.json';

describe('getCityClock', () => {
  it.each(clockCases)('$name', ({ instant, timeZone, userTimeZone, expected }) => {
    const clock = getCityClock({ instant: Date.parse(instant), timeZone, userTimeZone });

    expect(clock).toMatchObject(expected);
  });

  it('treats a fixed-offset user zone as a fixed offset', () => {
    const instant = Date.parse('2027-07-01T12:00Z');

    const clock = getCityClock({ instant, timeZone: 'Asia/Tokyo', userTimeZone: 'GMT+03:00' });

    expect(clock.offsetDifferenceMinutes).toBe(360);
  });

  it('throws for an unknown zone instead of using UTC', () => {
    const input = { instant: 0, timeZone: 'Mars/Olympus', userTimeZone: 'UTC' };

    expect(() => getCityClock(input)).toThrow('received "Mars/Olympus"');
  });
});
