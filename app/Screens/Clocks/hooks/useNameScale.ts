import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { getNameScale } from '@Domain/sky/rowFit';
import { ROW_PADDING } from '@Domain/sky/rowLayout';
import { useFormatter } from '@Hooks/useStores';
import { useMemo } from 'react';

/** Returns the scale of `name` beside the time, or null if its row uses the stacked layout. */
export function useNameScale(name: string): number | null {
  const { isLargeText, fontScale, screenWidth } = useTheme();
  const { uses24HourClock } = useFormatter();
  const contentWidth = (screenWidth - 2 * (SPACING.gutter + ROW_PADDING.horizontal)) / fontScale;
  return useMemo(
    () => (isLargeText ? null : getNameScale({ name, contentWidth, uses24HourClock })),
    [isLargeText, name, contentWidth, uses24HourClock],
  );
}
