import { generateSkyline } from '@Domain/sky/skyline';
import { flattenPath } from '@Domain/widget/flattenPath';

function formatFlattenedPath(path: string) {
  return flattenPath(path).map((polygon) => polygon.map(({ x, y }) => `${x},${y}`).join(' '));
}

it.each([
  ['straight segments', 'M1 10v-4h.5l1.5 4z', ['1,10 1,6 1.5,6 3,10']],
  ['two subpaths', 'M0 0h1zM-2 5v1z', ['0,0 1,0', '-2,5 -2,6']],
  ['a clockwise semicircle', 'M0 10a2 2 0 0 1 4 0z', ['0,10 2,8 4,10']],
  ['an arc whose radius is below half its chord', 'M0 10a1 1 0 0 1 4 0z', ['0,10 2,8 4,10']],
  ['a quadratic curve', 'M0 0q8 0 8 8z', ['0,0 6,2 8,8']],
  ['an empty path', '', []],
])('flattens %s', (_description, path, expected) => {
  expect(formatFlattenedPath(path)).toEqual(expected);
});

it('rejects an unsupported command', () => {
  expect(() => flattenPath('M0 0C1 1 2 2 3 3')).toThrow('received "C"');
});

it.each([10_000, 500_000, 20_000_000])(
  'supports every shape in the skylines of population %d',
  (population) => {
    const paths = Array.from({ length: 60 }, (_, seed) => generateSkyline(seed, population, 170))
      .map(({ farPath, nearPath, windowPaths }) => farPath + nearPath + windowPaths.evening)
      .join('');

    const points = flattenPath(paths).flat();

    expect(points.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
  },
);
