import { memoize } from './memoize';

/** Upper estimates of the glyph widths of Onest SemiBold, in em. The first matching class applies. */
const GLYPH_CLASSES = [
  { pattern: /[ijlI .,:'’]/, widthEm: 0.3 },
  { pattern: /[mwMWжмфшщыюЖМФШЩЫЮ]/, widthEm: 0.88 },
  { pattern: /[A-ZА-Я]/, widthEm: 0.74 },
];
const DEFAULT_GLYPH_WIDTH_EM = 0.61;

const getGlyphWidthEm = memoize(
  (glyph: string) =>
    GLYPH_CLASSES.find(({ pattern }) => pattern.test(glyph))?.widthEm ?? DEFAULT_GLYPH_WIDTH_EM,
);

/** Estimates the width of `text` in em, for layout decisions that cannot wait for a measurement. */
export function estimateTextWidthEm(text: string): number {
  return [...text].reduce((widthEm, glyph) => widthEm + getGlyphWidthEm(glyph), 0);
}
