import { UTC_CITY } from '@Domain/city';
import { createCityRepository } from '@Services/cityDatabase/createCityRepository';
import { SERVICE_TIMEOUT_MS } from '@Utils/withTimeout';

import { TOKYO } from '../../support/builders';
import { createTestCityRepository, openTestCityDatabase } from '../../support/cityDatabase';
import { openTestDatabase } from '../../support/createTestDevice';

const repository = createTestCityRepository();

describe('getCitiesByIds', () => {
  it('returns a city with its names in four languages', async () => {
    expect(await repository.getCitiesByIds([TOKYO.id])).toEqual([TOKYO]);
  });

  it('returns UTC like a city', async () => {
    expect(await repository.getCitiesByIds([UTC_CITY.id])).toEqual([UTC_CITY]);
  });

  it('omits an id that the database lacks', async () => {
    expect(await repository.getCitiesByIds([2, TOKYO.id])).toEqual([TOKYO]);
  });
});

describe('findZoneCity', () => {
  it.each([
    ['Asia/Kolkata', 'Kolkata'],
    ['Asia/Calcutta', 'Kolkata'],
    ['Europe/Kiev', 'Kyiv'],
    ['Asia/Saigon', 'Ho Chi Minh City'],
    ['Asia/Bangkok', 'Bangkok'],
    ['Asia/Katmandu', 'Kathmandu'],
    ['Europe/Oslo', 'Oslo'],
    ['Africa/Asmera', 'Asmara'],
    ['America/Buenos_Aires', 'Buenos Aires'],
    ['America/Costa_Rica', 'San José'],
    ['Asia/Kuwait', 'Kuwait City'],
    ['US/Eastern', 'New York'],
    ['Etc/UTC', 'UTC'],
    ['GMT', 'UTC'],
  ])('represents %s by %s', async (timeZone, expectedName) => {
    expect((await repository.findZoneCity(timeZone))?.names.en).toBe(expectedName);
  });

  it.each(['GMT+03:00', 'Etc/GMT-3', 'Mars/Olympus'])('returns null for %s', async (timeZone) => {
    expect(await repository.findZoneCity(timeZone)).toBeNull();
  });
});

describe('findNearestCity', () => {
  it.each([
    ['Times Square', 40.758, -73.9855, 'America/New_York', 'New York'],
    ['Newark', 40.7357, -74.1724, 'America/New_York', 'Newark'],
    [
      'the south bank of the Rio Grande',
      31.745,
      -106.485,
      'America/Ciudad_Juarez',
      'Ciudad Juárez',
    ],
    ['the north bank of the Rio Grande', 31.752, -106.487, 'US/Mountain', 'El Paso'],
    ['Shibuya', 35.6595, 139.7005, 'Asia/Tokyo', 'Tokyo'],
    ['the Eiffel Tower', 48.8584, 2.2945, 'Europe/Paris', 'Paris'],
    ['Bengaluru', 12.9352, 77.6245, 'Asia/Calcutta', 'Bengaluru'],
    ['Taveuni, across the antimeridian', -16.8, -179.9, 'Pacific/Fiji', 'Labasa'],
    ['Madrid, on a device set to another zone', 40.4168, -3.7038, 'Asia/Tokyo', 'Madrid'],
    ['Moscow, on a device with a fixed offset', 55.75, 37.62, 'GMT+03:00', 'Moscow'],
  ])('names %s', async (_description, latitude, longitude, timeZone, expectedName) => {
    const city = await repository.findNearestCity({ latitude, longitude }, timeZone);

    expect(city?.names.en).toBe(expectedName);
  });
});

describe('connection', () => {
  afterEach(() => jest.useRealTimers());

  it('does not open the database before the first query', () => {
    const openDatabase = jest.fn(openTestCityDatabase);

    createCityRepository(openDatabase);

    expect(openDatabase).not.toHaveBeenCalled();
  });

  it('opens the database once for concurrent queries', async () => {
    const openDatabase = jest.fn(openTestCityDatabase);
    const lazyRepository = createCityRepository(openDatabase);

    await Promise.all([lazyRepository.searchCities('a'), lazyRepository.searchCities('b')]);

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['fails to open', () => Promise.reject(new Error('missing asset'))],
    ['has no tables', () => openTestDatabase()],
  ])('reopens a database that %s', async (_description, openFaultyDatabase) => {
    const faultyRepository = createCityRepository(
      jest.fn(openTestCityDatabase).mockImplementationOnce(openFaultyDatabase),
    );

    await expect(faultyRepository.getCitiesByIds([TOKYO.id])).rejects.toThrow();
    expect(await faultyRepository.getCitiesByIds([TOKYO.id])).toEqual([TOKYO]);
  });

  it('rejects when opening the database hangs', async () => {
    jest.useFakeTimers();
    const search = createCityRepository(() => new Promise(() => {})).searchCities('tok');

    jest.advanceTimersByTime(SERVICE_TIMEOUT_MS);

    await expect(search).rejects.toThrow('searchCities timed out');
  });
});
