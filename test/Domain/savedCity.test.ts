import { compareSavedCities, getAppendOrder, moveSavedCity } from '@Domain/savedCity';

import { buildSavedCity } from '../support/builders';

/** Returns the cities 1, 2, 3 and so on with the given `orders`. */
function buildCities(...orders) {
  return orders.map((order, index) => buildSavedCity({ cityId: index + 1, order }));
}

function applyMove(cities, cityId, precedingCityId) {
  const movedCities = moveSavedCity(cities, cityId, precedingCityId);
  return cities
    .map((city) => movedCities.find((movedCity) => movedCity.cityId === city.cityId) ?? city)
    .sort(compareSavedCities);
}

const getCityIds = (cities) => cities.map(({ cityId }) => cityId);

it('breaks a tie in order by id', () => {
  const cities = buildCities(1, 1, 1).reverse();

  expect(getCityIds(cities.sort(compareSavedCities))).toEqual([1, 2, 3]);
});

it('appends after the last city', () => {
  expect(getAppendOrder(buildCities(-3, 7.5))).toBeGreaterThan(7.5);
});

describe('moveSavedCity', () => {
  it.each([
    ['top', 3, null, [3, 1, 2]],
    ['middle', 1, 2, [2, 1, 3]],
    ['bottom', 1, 3, [2, 3, 1]],
  ])('moves a city to the %s with one write', (_position, cityId, precedingCityId, expectedIds) => {
    const cities = buildCities(1, 2, 3);

    expect(getCityIds(applyMove(cities, cityId, precedingCityId))).toEqual(expectedIds);
    expect(moveSavedCity(cities, cityId, precedingCityId)).toHaveLength(1);
  });

  it('moves a city between two cities of equal order', () => {
    expect(getCityIds(applyMove(buildCities(1, 1, 2), 3, 1))).toEqual([1, 3, 2]);
  });

  it('keeps the requested order after floating-point precision is exhausted', () => {
    let cities = buildCities(1, 2, 3);

    for (let moveCount = 0; moveCount < 100; moveCount++) {
      const [firstId, secondId, thirdId] = getCityIds(cities);
      cities = applyMove(cities, thirdId, firstId);
      expect(getCityIds(cities)).toEqual([firstId, thirdId, secondId]);
    }
  });

  it.each([
    ['the moved city', 9, 1],
    ['the preceding city', 3, 9],
  ])('changes nothing if a sync has removed %s', (_description, cityId, precedingCityId) => {
    expect(moveSavedCity(buildCities(1, 2, 3), cityId, precedingCityId)).toEqual([]);
  });
});
