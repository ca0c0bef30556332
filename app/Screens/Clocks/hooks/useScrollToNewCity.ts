import { useTheme } from '@Contexts/ThemeContext';
import type { City } from '@Domain/city';
import { useLayoutEffect, useRef } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

/**
 * Returns an `onContentSizeChange` handler that scrolls to a city appended to `cities`. The
 * sortable list grows only after it has measured the new row, so the scroll waits for that.
 */
export function useScrollToNewCity(
  scrollViewRef: AnimatedRef<Animated.ScrollView>,
  cities: City[],
): (width: number, height: number) => void {
  const { isReduceMotionEnabled } = useTheme();
  const cityCount = cities.length;
  const lastCityId = cities.at(-1)?.id;
  const previousListRef = useRef({ cityCount, lastCityId });
  const contentHeightRef = useRef(0);
  const isScrollPendingRef = useRef(false);

  useLayoutEffect(() => {
    const previousList = previousListRef.current;
    previousListRef.current = { cityCount, lastCityId };
    isScrollPendingRef.current =
      cityCount === previousList.cityCount + 1 && lastCityId !== previousList.lastCityId;
  }, [cityCount, lastCityId]);

  return (_width, height) => {
    // A hidden screen reports a height of 0.
    if (height === 0) return;
    if (isScrollPendingRef.current && height > contentHeightRef.current) {
      isScrollPendingRef.current = false;
      scrollViewRef.current?.scrollToEnd({ animated: !isReduceMotionEnabled });
    }
    contentHeightRef.current = height;
  };
}
