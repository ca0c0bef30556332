import { computeStepScores, findBestStep, getDaytimeRanges } from '@Domain/bestTime';
import { getStepOffsetMinutes } from '@Domain/timeShift';

const NEW_YORK = 'America/New_York';
const LOS_ANGELES = 'America/Los_Angeles';
const LONDON = 'Europe/London';
const PARIS = 'Europe/Paris';
const KOLKATA = 'Asia/Kolkata';
const TOKYO = 'Asia/Tokyo';

describe('getDaytimeRanges', () => {
  it.each([
    ['one shared window', '2027-01-11T12:20Z', [NEW_YORK, PARIS], [[45, 270]]],
    ['08:00 included and 18:00 excluded', '2027-01-11T12:00Z', [LONDON], [[-240, 345]]],
    ['a half-hour zone', '2027-01-11T08:00Z', [LONDON, KOLKATA], [[0, 255]]],
    ['no shared daytime', '2027-01-11T12:00Z', [NEW_YORK, TOKYO], []],
    [
      'a clock change within the range',
      '2027-03-28T00:00Z',
      [LONDON],
      [
        [-720, -375],
        [420, 720],
      ],
    ],
  ])('handles %s', (_description, baseTime, timeZones, expectedOffsets) => {
    const ranges = getDaytimeRanges(computeStepScores(Date.parse(baseTime), timeZones));

    const offsets = ranges.map(({ startIndex, endIndex }) =>
      [startIndex, endIndex].map(getStepOffsetMinutes),
    );
    expect(offsets).toEqual(expectedOffsets);
  });
});

describe('findBestStep', () => {
  it.each([
    {
      rule: 'takes the earliest step inside 09:00 to 17:00 in every city',
      now: '2027-01-11T12:20Z',
      timeZones: [NEW_YORK, PARIS],
      expectedTime: '2027-01-11T14:05Z',
      daytimeCount: 2,
    },
    {
      rule: 'takes the current step when it is inside 09:00 to 17:00 in every city',
      now: '2027-01-11T15:00Z',
      timeZones: [NEW_YORK, PARIS],
      expectedTime: '2027-01-11T15:00Z',
      daytimeCount: 2,
    },
    {
      rule: 'takes a shared daytime outside 09:00 to 17:00 when there is no other',
      now: '2027-01-11T12:00Z',
      timeZones: [LOS_ANGELES, PARIS],
      expectedTime: '2027-01-11T16:00Z',
      daytimeCount: 2,
    },
    {
      rule: 'ignores a shared daytime in the past',
      now: '2027-01-11T19:00Z',
      timeZones: [NEW_YORK, LONDON],
      expectedTime: '2027-01-11T19:00Z',
      daytimeCount: 1,
    },
    {
      rule: 'prefers fewer cities at night to more cities in daytime',
      now: '2027-01-11T06:00Z',
      timeZones: [LONDON, LONDON, LONDON, NEW_YORK, TOKYO],
      expectedTime: '2027-01-11T10:00Z',
      daytimeCount: 3,
    },
    {
      rule: 'takes the step closest to daytime when no city is at night',
      now: '2027-01-11T09:00Z',
      timeZones: [NEW_YORK, NEW_YORK, LONDON, KOLKATA],
      expectedTime: '2027-01-11T13:00Z',
      daytimeCount: 3,
    },
  ])('$rule', ({ now, timeZones, expectedTime, daytimeCount }) => {
    const scores = computeStepScores(Date.parse(now), timeZones);

    const bestStep = findBestStep(scores, Date.parse(now));

    expect(bestStep).toMatchObject({ instant: Date.parse(expectedTime), daytimeCount });
  });

  it('moves backwards from a fixed instant in the future', () => {
    const scores = computeStepScores(Date.parse('2027-01-19T20:00Z'), [NEW_YORK, PARIS]);

    const bestStep = findBestStep(scores, Date.parse('2027-01-11T12:00Z'));

    expect(bestStep?.instant).toBe(Date.parse('2027-01-19T14:00Z'));
  });

  it('returns null when every step is in the past', () => {
    const scores = computeStepScores(Date.parse('2027-01-01T12:00Z'), [NEW_YORK, PARIS]);

    expect(findBestStep(scores, Date.parse('2027-01-11T12:00Z'))).toBeNull();
  });
});
