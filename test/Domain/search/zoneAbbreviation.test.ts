import {
  ABBREVIATION_GROUPS,
  isUtcQuery,
  matchAbbreviation,
  selectAbbreviationCities,
} from '@Domain/search/zoneAbbreviation';
import { getOffsetPeriod } from '@Domain/timeZone';

/** In common use, but the zone data has a seasonal or a numeric designation instead. */
const INFORMAL_ABBREVIATIONS = 'PT MT CT ET AET NZT BRT GST ICT SGT PHT МСК'.split(' ');

describe('isUtcQuery', () => {
  it.each(['utc', ' GMT ', 'U.T.C.', 'utc+0', 'Zulu', 'всемирное время', 'temps universel'])(
    'accepts "%s"',
    (query) => expect(isUtcQuery(query)).toBe(true),
  );

  it.each(['', 'ut', 'utrecht', 'utc+3'])('rejects "%s"', (query) =>
    expect(isUtcQuery(query)).toBe(false),
  );
});

describe('matchAbbreviation', () => {
  it.each([
    ['pt', 'PT', ['America/Los_Angeles']],
    [' Edt ', 'EDT', ['America/New_York', 'America/Toronto']],
    ['j.s.t.', 'JST', ['Asia/Tokyo']],
    ['ist', 'IST', ['Asia/Kolkata', 'Asia/Jerusalem', 'Europe/Dublin']],
    ['cst', 'CST', ['America/Chicago', 'America/Mexico_City', 'Asia/Shanghai']],
    ['aedt', 'AEDT', ['Australia/Sydney', 'Australia/Melbourne']],
    ['мск', 'МСК', ['Europe/Moscow']],
  ])('resolves "%s" to the zones of %s', (query, abbreviation, timeZones) => {
    expect(matchAbbreviation(query)).toEqual({ abbreviation, timeZones });
  });

  it.each(['', 'ps', 'ista', 'pst time'])('returns null for "%s"', (query) => {
    expect(matchAbbreviation(query)).toBeNull();
  });

  it.each(ABBREVIATION_GROUPS)('lists for %j only zones that use them', (abbreviations, zones) => {
    const formalAbbreviations = abbreviations.filter(
      (abbreviation) => !INFORMAL_ABBREVIATIONS.includes(abbreviation),
    );

    for (const timeZone of zones) {
      const usedAbbreviations = ['2027-01-15', '2027-07-15'].map(
        (date) => getOffsetPeriod(timeZone, Date.parse(date)).abbreviation,
      );
      expect(usedAbbreviations).toEqual(expect.arrayContaining(formalAbbreviations));
    }
  });
});

describe('selectAbbreviationCities', () => {
  it('represents every zone before it takes a second city of one', () => {
    const citiesByZone = [['Mumbai', 'Delhi', 'Bengaluru'], ['Jerusalem'], ['Dublin', 'Cork']];

    expect(selectAbbreviationCities(citiesByZone)).toEqual([
      'Mumbai',
      'Jerusalem',
      'Dublin',
      'Delhi',
    ]);
  });
});
