/** All sky geometry is in points, with the origin at the top left corner of the sky. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** The size of a sky and the areas of it that text covers. */
export interface SkyLayout extends Size {
  textRects: readonly Rect[];
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function interpolateNumber(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

/** Returns the distance from `point` to the nearest of `rects`: 0 inside one, Infinity for none. */
export function getDistanceToRects(point: Point, rects: readonly Rect[]): number {
  return rects.reduce((minDistance, { x, y, width, height }) => {
    const deltaX = Math.max(x - point.x, 0, point.x - x - width);
    const deltaY = Math.max(y - point.y, 0, point.y - y - height);
    return Math.min(minDistance, Math.hypot(deltaX, deltaY));
  }, Infinity);
}

export function getTextBottom({ textRects }: SkyLayout): number {
  return Math.max(0, ...textRects.map(({ y, height }) => y + height));
}

/** Returns the SVG path of a clockwise circle. */
export function buildCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}
