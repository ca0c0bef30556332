import type { Rect, Size, SkyLayout } from './geometry';
import { SKYLINE_HEIGHT } from './skyline';

/** The measured sizes of a clock row and of its four text blocks. */
export type RowSizes = Record<'row' | 'name' | 'details' | 'time' | 'phase', Size>;

export const ROW_MIN_HEIGHT = 104;
export const ROW_PADDING = { top: 10, horizontal: 16, bottom: SKYLINE_HEIGHT + 2 } as const;
export const STACKED_BLOCK_GAP = 4;

/** Two lines: name and time, then details and phase, each centred vertically in its line. */
export function buildRowLayout({ row, name, details, time, phase }: RowSizes): SkyLayout {
  const secondLineY = ROW_PADDING.top + Math.max(name.height, time.height);
  const textRects = [
    ...buildLineRects(name, time, ROW_PADDING.top, row.width),
    ...buildLineRects(details, phase, secondLineY, row.width),
  ];
  return { ...row, textRects };
}

/** The large-text layout: one left-aligned block a line. */
export function buildStackedRowLayout({ row, name, details, time, phase }: RowSizes): SkyLayout {
  const textRects: Rect[] = [];
  let y = ROW_PADDING.top;
  for (const size of [name, details, time, phase]) {
    textRects.push({ x: ROW_PADDING.horizontal, y, ...size });
    y += size.height + STACKED_BLOCK_GAP;
  }
  return { ...row, textRects };
}

function buildLineRects(leftSize: Size, rightSize: Size, y: number, rowWidth: number): Rect[] {
  const centerY = y + Math.max(leftSize.height, rightSize.height) / 2;
  const rightX = rowWidth - ROW_PADDING.horizontal - rightSize.width;
  return [
    { x: ROW_PADDING.horizontal, y: centerY - leftSize.height / 2, ...leftSize },
    { x: rightX, y: centerY - rightSize.height / 2, ...rightSize },
  ];
}
