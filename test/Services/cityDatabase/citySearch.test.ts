import { UTC_CITY } from '@Domain/city';

import { createTestCityRepository } from '../../support/cityDatabase';

const repository = createTestCityRepository();

async function searchCities(query: string) {
  return (await repository.searchCities(query)).map(({ city }) => city);
}

describe('first result', () => {
  it.each([
    ['tok', 'Tokyo'],
    ['sao paulo', 'São Paulo'],
    ['SÃO P', 'São Paulo'],
    ['sa\u0303o paulo', 'São Paulo'],
    ['моск', 'Moscow'],
    ['bombay', 'Mumbai'],
    ['kiev', 'Kyiv'],
    ['nueva york', 'New York'],
    ['  new   york ', 'New York'],
    ['newyork', 'New York'],
    ['york', 'New York'],
    ['нью йорк', 'New York'],
    ['lodz', 'Łódź'],
    ['st petersburg', 'Saint Petersburg'],
    ['saint-pétersbourg', 'Saint Petersburg'],
    ['saint louis', 'St. Louis'],
    ['st gallen', 'Sankt Gallen'],
    ['ft lauderdale', 'Fort Lauderdale'],
    ['st johns', "St. John's"],
    ["xi'an", 'Xi’an'],
    ['xi an', 'Xi’an'],
    ['aquila', "L'Aquila"],
    ['muenchen', 'Munich'],
    ['орёл', 'Oryol'],
    ['орел', 'Oryol'],
    ['İSTANBUL', 'Istanbul'],
    ['washington, d.c.', 'Washington'],
    ['東京', 'Tokyo'],
    ['서울', 'Seoul'],
    ['hawaii', 'Honolulu'],
  ])('for "%s" is %s', async (query, expectedName) => {
    const [city] = await searchCities(query);

    expect(city?.names.en).toBe(expectedName);
  });

  it.each([
    ['portland', 'Oregon'],
    ['portland maine', 'Maine'],
    ['portland, me', 'Maine'],
    ['paris, france', 'Île-de-France'],
    ['france paris', 'Île-de-France'],
    ['paris tx', 'Texas'],
    ['cambridge uk', 'England'],
    ['лондон канада', 'Ontario'],
  ])('for "%s" is in %s', async (query, expectedRegion) => {
    const [city] = await searchCities(query);

    expect(city?.regionName).toBe(expectedRegion);
  });

  it.each([
    ['oman', 'OM'],
    ['georgia', 'GE'],
    ['niger', 'NE'],
    ['usa', 'US'],
    ['turkey', 'TR'],
    ['Япония', 'JP'],
    ['alemania', 'DE'],
    ["cote d'ivoire", 'CI'],
    ['south afr', 'ZA'],
  ])('for the country "%s" is in %s', async (query, expectedCountryCode) => {
    const [city] = await searchCities(query);

    expect(city?.countryCode).toBe(expectedCountryCode);
  });
});

describe('ranking', () => {
  it('returns the 50 largest matches in descending order of population', async () => {
    const populations = (await searchCities('s')).map((city) => city.population);

    expect(populations).toHaveLength(50);
    expect(populations).toEqual([...populations].sort((first, second) => second - first));
  });

  it('lists matches by name before larger cities that match only by country', async () => {
    const names = (await searchCities('ind')).map((city) => city.names.en);

    expect(names[0]).toBe('Indore');
    expect(names).toContain('Mumbai');
  });

  it('lists a city once when it matches by name and by country', async () => {
    const names = (await searchCities('mexico')).map((city) => city.names.en);

    expect(names.filter((name) => name === 'Mexico City')).toHaveLength(1);
  });

  it('suggests large cities in different zones for an empty query', async () => {
    const cities = await searchCities(' ');

    expect(new Set(cities.map((city) => city.timeZone)).size).toBe(12);
    expect(cities.filter((city) => city.population < 1_000_000)).toEqual([]);
  });
});

describe('queries without a match', () => {
  it.each(['%', '_', 'tok%', 't_kyo', "'", '"', "'; DROP TABLE cities; --", 'okyo', '🌍'])(
    'returns nothing for %s',
    async (query) => expect(await searchCities(query)).toEqual([]),
  );

  it('returns nothing for a pasted text of 5,000 words', async () => {
    expect(await searchCities('lorem ipsum '.repeat(2500))).toEqual([]);
  });
});

describe('UTC and abbreviations', () => {
  it.each(['utc', 'GMT'])('offers UTC first for "%s"', async (query) => {
    expect((await searchCities(query))[0]).toEqual(UTC_CITY);
  });

  it.each([
    ['PT', 'Los Angeles'],
    ['PST', 'Los Angeles'],
    ['PDT', 'Los Angeles'],
    ['ET', 'New York'],
    ['EST', 'New York'],
    ['CET', 'Berlin'],
    ['IST', 'Mumbai'],
    ['JST', 'Tokyo'],
    ['AEST', 'Sydney'],
  ])('labels %s on %s', async (abbreviation, expectedName) => {
    const [result] = await repository.searchCities(abbreviation.toLowerCase());

    expect(result).toMatchObject({ abbreviation, city: { names: { en: expectedName } } });
  });

  it('lists Istanbul as the first unlabelled result for "ist"', async () => {
    const results = await repository.searchCities('ist');

    expect(results.find((result) => result.abbreviation === null)?.city.names.en).toBe('Istanbul');
  });
});
