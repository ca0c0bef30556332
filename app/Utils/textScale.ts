import { estimateTextWidthEm } from './textWidth';

/** Body text reaches about 50 pt at the largest system size; display text stops a little above. */
const MAX_FONT_SIZE = 52;
const DISPLAY_TEXT_MAX_SCALE = 1.8;
/** Fitting never reduces the scale below this value; a longer word wraps instead. */
const MIN_FITTED_SCALE = 1.3;
/** A longer run of characters, such as a URL, wraps and does not reduce the scale. */
const MAX_WORD_LENGTH = 20;

interface TextScaleInput {
  fontSize: number;
  fontScale: number;
  text: string;
  availableWidth: number;
}

/**
 * Returns the scale at which to display `text`: `fontScale`, reduced for large fonts as Dynamic
 * Type does, and reduced where the longest word would be wider than `availableWidth`.
 */
export function getTextScale({
  fontSize,
  fontScale,
  text,
  availableWidth,
}: TextScaleInput): number {
  const sizeLimit = Math.max(MAX_FONT_SIZE / fontSize, DISPLAY_TEXT_MAX_SCALE);
  const words = text.split(/[ \n]/).filter((word) => word.length <= MAX_WORD_LENGTH);
  const widthLimit = availableWidth / (Math.max(0, ...words.map(estimateTextWidthEm)) * fontSize);
  return Math.min(fontScale, sizeLimit, Math.max(widthLimit, MIN_FITTED_SCALE));
}
