import { SKY_PALETTE } from '@Constants/skyPalette';

/** Every function returns SVG elements for a square canvas of this size. */
export const CANVAS_SIZE = 1024;

const CENTER = CANVAS_SIZE / 2;
const SUN_CENTER_Y = 566;
const SUN_RADIUS = 232;
const UPPER_HOURS = [9, 10, 11, 0, 1, 2, 3];
const ALL_HOURS = [...UPPER_HOURS, 4, 5, 6, 7, 8];

export interface IconColors {
  skyStops: readonly string[];
  sunStops: [top: string, bottom: string];
  glow: string;
  hands: string;
  farSkyline: string;
  nearSkyline: string;
}

export const LIGHT_ICON_COLORS: IconColors = {
  skyStops: SKY_PALETTE.dusk.keyframes[1]!.stops,
  sunStops: ['#FFF8E1', '#FFB95A'],
  glow: '#FF8A5C',
  hands: '#33206B',
  farSkyline: '#8A3A6E',
  nearSkyline: SKY_PALETTE.dusk.skylineColor,
};

export const DARK_ICON_COLORS: IconColors = {
  skyStops: SKY_PALETTE.night.keyframes[0]!.stops,
  sunStops: ['#FFF8E1', '#FFB95A'],
  glow: '#7F78E0',
  hands: '#131844',
  farSkyline: '#1C1E52',
  nearSkyline: SKY_PALETTE.night.skylineColor,
};

/** iOS maps the luminance of the tinted icon to the user's tint colour. */
export const TINTED_ICON_COLORS: IconColors = {
  skyStops: ['#000000', '#141414', '#4D4D4D'],
  sunStops: ['#FFFFFF', '#D0D0D0'],
  glow: '#666666',
  hands: '#000000',
  farSkyline: '#242424',
  nearSkyline: '#000000',
};

const STARS = [
  [132, 168, 7],
  [236, 92, 4.5],
  [84, 330, 4.5],
  [812, 104, 7],
  [916, 226, 5],
  [944, 372, 3.5],
] as const;

/** Each entry is the left edge of a building and the y coordinate of its roof. */
const FAR_SKYLINE =
  '0,770 62,668 140,752 196,716 262,806 404,770 480,822 570,786 660,812 770,730 838,690 872,628 884,690 918,762 972,716';
const NEAR_SKYLINE =
  '0,850 108,772 218,868 300,822 382,890 462,852 552,898 628,840 716,872 752,758 856,856 940,806';
const WINDOWS = '132,804 174,804 174,852 331,856 497,886 662,874 774,790 814,838 774,886';

/** The sky extends beyond the canvas, so that a scaled-down copy still fills its viewport. */
export function drawSky({ skyStops, glow }: IconColors): string {
  const stars = STARS.map(([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`);
  return `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="0" y2="860">
      <stop stop-color="${skyStops[0]}"/>
      <stop offset="0.55" stop-color="${skyStops[1]}"/>
      <stop offset="1" stop-color="${skyStops[2]}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop offset="0.4" stop-color="${glow}" stop-opacity="0.5"/>
      <stop offset="0.7" stop-color="${glow}" stop-opacity="0.13"/>
      <stop offset="1" stop-color="${glow}" stop-opacity="0"/>
    </radialGradient>
    <rect x="-512" y="-512" width="2048" height="2048" fill="url(#sky)"/>
    <circle cx="${CENTER}" cy="${SUN_CENTER_Y}" r="560" fill="url(#glow)"/>
    <g fill="#FFFFFF" opacity="0.8">${stars.join('')}</g>`;
}

export function drawSkyline({ farSkyline, nearSkyline, sunStops }: IconColors): string {
  const windows = parsePoints(WINDOWS).map(
    ([x, y]) => `<rect x="${x}" y="${y}" width="20" height="26" rx="4"/>`,
  );
  return `
    <path d="${buildSkylinePath(FAR_SKYLINE)}" fill="${farSkyline}"/>
    <path d="${buildSkylinePath(NEAR_SKYLINE)}" fill="${nearSkyline}"/>
    <g fill="${sunStops[1]}">${windows.join('')}</g>`;
}

/** The sun as a clock at ten in the morning: its rays are the hour marks. */
export function drawSunClock({ sunStops, hands }: IconColors): string {
  return `
    <linearGradient id="sun" gradientUnits="userSpaceOnUse" x2="0" y1="-240" y2="240">
      <stop stop-color="${sunStops[0]}"/>
      <stop offset="1" stop-color="${sunStops[1]}"/>
    </linearGradient>
    <g transform="translate(${CENTER} ${SUN_CENTER_Y}) scale(1.2)">
      ${drawSun('url(#sun)', 26, UPPER_HOURS)}${drawHands(hands)}
    </g>`;
}

/** A white, centred sun with transparent hands, for icons that the system tints. */
export function drawSunClockGlyph(): string {
  return `
    <mask id="glyph">
      <g transform="translate(${CENTER} ${CENTER})">${drawSun('#FFFFFF', 50, ALL_HOURS)}${drawHands('#000000')}</g>
    </mask>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="#FFFFFF" mask="url(#glyph)"/>`;
}

export function scaleElementsAroundCenter(elements: string, scale: number): string {
  const offset = CENTER * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${elements}</g>`;
}

function drawSun(paint: string, rayWidth: number, rayHours: number[]): string {
  const rays = rayHours.map((hour) => {
    const outerRadius = hour === 0 ? 366 : 326;
    return `M${getDialPoint(hour, 286)}L${getDialPoint(hour, outerRadius)}`;
  });
  return `
    <circle r="${SUN_RADIUS}" fill="${paint}"/>
    <path d="${rays.join('')}" stroke="${paint}" stroke-width="${rayWidth}" stroke-linecap="round"/>`;
}

function drawHands(color: string): string {
  return `
    <path d="M${getDialPoint(10, 116)}L0,0L${getDialPoint(0, 164)}" fill="none" stroke="${color}"
      stroke-width="40" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function getDialPoint(hour: number, radius: number): string {
  const angle = (hour / 12) * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(2)},${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function buildSkylinePath(buildings: string): string {
  const steps = parsePoints(buildings).map(([x, y]) => `H${x}V${y}`);
  return `M-512,1536V880${steps.join('')}H1536V1536Z`;
}

function parsePoints(points: string): number[][] {
  return points.split(' ').map((point) => point.split(',').map(Number));
}
