import { TEXT_VARIANTS } from '@Constants/typography';
import { estimateTextWidthEm } from '@Utils/textWidth';

import { clampNumber } from './geometry';

interface RowFitInput {
  name: string;
  /** The width inside the padding of the row, divided by the font scale. */
  contentWidth: number;
  uses24HourClock: boolean;
}

/** The flag and the gaps on both sides of the name. */
const NAME_MARGIN_WIDTH = 42;
/** Fits a long country name beside a day marker and a phase name. */
const MIN_CONTENT_WIDTH = 245;
const MIN_NAME_SCALE = 0.8;

/** Returns the width of the widest time at font scale 1. */
export function getTimeWidth(uses24HourClock: boolean): number {
  return uses24HourClock ? 104 : 124;
}

/**
 * Returns the factor, 0.8 to 1, by which `name` shrinks to fit beside the time; a name that is
 * still too long wraps. Returns null if one word does not fit, so that the row must stack.
 */
export function getNameScale({ name, contentWidth, uses24HourClock }: RowFitInput): number | null {
  if (contentWidth < MIN_CONTENT_WIDTH) return null;
  const nameWidth = contentWidth - getTimeWidth(uses24HourClock) - NAME_MARGIN_WIDTH;
  const availableWidthEm = nameWidth / TEXT_VARIANTS.city.fontSize;
  const longestWordWidthEm = Math.max(...name.split(/[ -]/).map(estimateTextWidthEm));
  if (longestWordWidthEm * MIN_NAME_SCALE > availableWidthEm) return null;
  return clampNumber(availableWidthEm / estimateTextWidthEm(name), MIN_NAME_SCALE, 1);
}
