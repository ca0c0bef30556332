import { selectNearestCityId } from '@Domain/nearestCity';

const TOWN = { id: 1, population: 10_000, distanceKm: 5, isInUserZone: true };

it.each([
  ['a closer town', { distanceKm: 4 }, 2],
  ['a farther town', { distanceKm: 6 }, 1],
  ['a metropolis whose radius covers the position', { population: 9e6, distanceKm: 12 }, 2],
  ['a distant metropolis', { population: 9e6, distanceKm: 25 }, 1],
  ['a closer town in another zone', { distanceKm: 1, isInUserZone: false }, 1],
])('compares a town at 5 km with %s', (_description, overrides, expectedId) => {
  expect(selectNearestCityId([TOWN, { ...TOWN, id: 2, ...overrides }])).toBe(expectedId);
});

it("selects a city of another zone when the user's zone has none within 150 km", () => {
  const candidates = [
    { ...TOWN, distanceKm: 151 },
    { ...TOWN, id: 2, isInUserZone: false },
  ];

  expect(selectNearestCityId(candidates)).toBe(2);
});

it('returns null without candidates', () => {
  expect(selectNearestCityId([])).toBeNull();
});
