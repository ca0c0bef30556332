const LARGE_TEXT_SCALE = 1.3;
/** The narrowest screen, in points divided by the font scale, that fits side-by-side layouts. */
const MIN_INLINE_WIDTH = 290;

/** True if rows, cards, segmented controls and button pairs must stack vertically. */
export function isLargeTextLayout(fontScale: number, screenWidth: number): boolean {
  return fontScale > LARGE_TEXT_SCALE || screenWidth / fontScale < MIN_INLINE_WIDTH;
}
