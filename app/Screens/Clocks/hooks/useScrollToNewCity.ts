import { useTheme } from '@Contexts/ThemeContext';
import type { City } from '@Domain/city';
import { useEffect, useRef } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

/** Lets City search close and the sortable list measure the new row first. */
const SCROLL_DELAY_MS = 400;

/** Scrolls to the end of the list when one city has been appended to `cities`. */
export function useScrollToNewCity(
  scrollViewRef: AnimatedRef<Animated.ScrollView>,
  cities: City[],
): void {
  const { isReduceMotionEnabled } = useTheme();
  const cityCount = cities.length;
  const lastCityId = cities.at(-1)?.id;
  const previousListRef = useRef({ cityCount, lastCityId });

  useEffect(() => {
    const previousList = previousListRef.current;
    previousListRef.current = { cityCount, lastCityId };
    if (cityCount !== previousList.cityCount + 1 || lastCityId === previousList.lastCityId) return;

    const timer = setTimeout(
      () => scrollViewRef.current?.scrollToEnd({ animated: !isReduceMotionEnabled }),
      SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [cityCount, lastCityId, scrollViewRef, isReduceMotionEnabled]);
}
