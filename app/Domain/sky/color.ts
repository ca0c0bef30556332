import { interpolateNumber } from './geometry';

/** Returns the red, green and blue channels, 0 to 255, of a "#RRGGBB" colour. */
export function parseHexColor(color: string): [number, number, number] {
  const value = Number.parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** Interpolates in sRGB from `startColor` at `ratio` 0 to `endColor` at `ratio` 1. */
export function mixColors(startColor: string, endColor: string, ratio: number): string {
  const endChannels = parseHexColor(endColor);
  const hexChannels = parseHexColor(startColor).map((channel, index) =>
    Math.round(interpolateNumber(channel, endChannels[index]!, ratio))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('').toUpperCase()}`;
}
