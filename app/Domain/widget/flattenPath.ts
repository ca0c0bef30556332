import type { Point } from '../sky/geometry';

/**
 * Converts an SVG path of @Domain/sky to one polygon per subpath. It supports the absolute `M` and
 * the relative `h`, `v`, `l`, `q` and `a`, and approximates each curve with two line segments.
 */
export function flattenPath(path: string): Point[][] {
  const polygons: Point[][] = [];
  for (const segment of path.match(/[a-z][^a-z]*/gi) ?? []) {
    const command = segment.charAt(0);
    const values = (segment.match(/-?\d*\.?\d+/g) ?? []).map(Number);
    if (command === 'M') {
      polygons.push([{ x: values[0]!, y: values[1]! }]);
    } else {
      const polygon = polygons.at(-1)!;
      const start = polygon.at(-1)!;
      for (const { x, y } of getRelativePoints(command, values)) {
        polygon.push({ x: start.x + x, y: start.y + y });
      }
    }
  }
  return polygons;
}

function getRelativePoints(command: string, values: number[]): Point[] {
  const [first = 0, second = 0] = values;
  const end = { x: values.at(-2) ?? 0, y: values.at(-1) ?? 0 };
  switch (command) {
    case 'z':
      return [];
    case 'h':
      return [{ x: first, y: 0 }];
    case 'v':
      return [{ x: 0, y: first }];
    case 'l':
      return [end];
    case 'q':
      return [{ x: first / 2 + end.x / 4, y: second / 2 + end.y / 4 }, end];
    case 'a':
      return [getArcMidpoint(first, end), end];
    default:
      throw new RangeError(`command must be one of "Mhvlqaz", received "${command}"`);
  }
}

/** Returns the midpoint of the short clockwise arc from the origin to `end`. */
function getArcMidpoint(radius: number, end: Point): Point {
  const chordLength = Math.hypot(end.x, end.y);
  const halfChord = chordLength / 2;
  const arcRadius = Math.max(radius, halfChord);
  const arcHeight = arcRadius - Math.sqrt(arcRadius ** 2 - halfChord ** 2);
  const normalScale = arcHeight / chordLength;
  return { x: end.x / 2 + end.y * normalScale, y: end.y / 2 - end.x * normalScale };
}
