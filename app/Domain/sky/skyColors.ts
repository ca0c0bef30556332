import { type GradientStops, SKY_PALETTE, SKY_STOP_OFFSETS } from '@Constants/skyPalette';
import { memoize } from '@Utils/memoize';

import { type DayPhase, getDayPhase, PHASE_START_MINUTES } from '../dayPhase';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../duration';
import { mixColors } from './color';
import { getTextBottom, type SkyLayout } from './geometry';

interface SkylineColors {
  farColor: string;
  nearColor: string;
}

const FAR_SKYLINE_RATIO = 0.26;
const NEAR_SKYLINE_RATIOS: Record<DayPhase, number> = {
  dawn: 0.6,
  day: 0.6,
  dusk: 0.92,
  night: 0.92,
};

/** Text keeps its contrast down to this fraction of the way from the middle to the horizon stop. */
const MAX_HORIZON_RATIO_BEHIND_TEXT = 0.16;

export function getSkyTextColor(phase: DayPhase): string {
  return SKY_PALETTE[phase].textColor;
}

/** Returns the hour on a scale from 5 to 29, on which the night is one continuous interval. */
export function getSkyHour(minuteOfDay: number): number {
  const isBeforeDawn = minuteOfDay < PHASE_START_MINUTES.dawn;
  return (minuteOfDay + (isBeforeDawn ? MINUTES_PER_DAY : 0)) / MINUTES_PER_HOUR;
}

/** Interpolates between the keyframes of the phase that contains `minuteOfDay`. */
export const getGradientStops = memoize((minuteOfDay: number): GradientStops => {
  const { keyframes } = SKY_PALETTE[getDayPhase(minuteOfDay)];
  const hour = getSkyHour(minuteOfDay);
  const endIndex = keyframes.findIndex((keyframe) => keyframe.hour > hour);
  const start = keyframes[endIndex - 1]!;
  const end = keyframes[endIndex]!;
  const ratio = (hour - start.hour) / (end.hour - start.hour);
  return [
    mixColors(start.stops[0], end.stops[0], ratio),
    mixColors(start.stops[1], end.stops[1], ratio),
    mixColors(start.stops[2], end.stops[2], ratio),
  ];
});

/** Moves the middle stop down where text would otherwise reach the bright horizon. */
export function getGradientOffsets(layout: SkyLayout): readonly [number, number, number] {
  const textBottomOffset = Math.min(getTextBottom(layout) / layout.height, 1);
  const middleOffset =
    (textBottomOffset - MAX_HORIZON_RATIO_BEHIND_TEXT) / (1 - MAX_HORIZON_RATIO_BEHIND_TEXT);
  return middleOffset > SKY_STOP_OFFSETS[1] ? [0, middleOffset, 1] : SKY_STOP_OFFSETS;
}

/**
 * Returns the nearest full hour that is in the phase of `minuteOfDay`, because every colour change
 * rasterizes a skyline again. The change falls on the half hour, away from the phase changes.
 */
export function getSkylineColorMinute(minuteOfDay: number): number {
  const hourMinute =
    (Math.round(minuteOfDay / MINUTES_PER_HOUR) * MINUTES_PER_HOUR) % MINUTES_PER_DAY;
  return getDayPhase(hourMinute) === getDayPhase(minuteOfDay) ? hourMinute : hourMinute - 1;
}

export function getSkylineColors(minuteOfDay: number): SkylineColors {
  const phase = getDayPhase(minuteOfDay);
  const horizonColor = getGradientStops(minuteOfDay)[2];
  const { skylineColor } = SKY_PALETTE[phase];
  return {
    farColor: mixColors(horizonColor, skylineColor, FAR_SKYLINE_RATIO),
    nearColor: mixColors(horizonColor, skylineColor, NEAR_SKYLINE_RATIOS[phase]),
  };
}
