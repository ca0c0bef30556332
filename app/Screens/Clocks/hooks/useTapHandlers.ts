import { useMemo, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

const MAX_TAP_DISTANCE = 10;

/** Calls `onTap` for a press, unless the pointer has moved sideways as in a short swipe. */
export function useTapHandlers(onTap: () => void): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  const startXRef = useRef<number | null>(null);

  return useMemo(
    () => ({
      onPressIn({ nativeEvent }: GestureResponderEvent) {
        startXRef.current = nativeEvent.pageX;
      },
      onPress({ nativeEvent }: GestureResponderEvent) {
        const startX = startXRef.current;
        startXRef.current = null;
        // A press from a screen reader or a keyboard has no position.
        const hasMoved = startX !== null && Math.abs(nativeEvent.pageX - startX) > MAX_TAP_DISTANCE;
        if (!hasMoved) onTap();
      },
    }),
    [onTap],
  );
}
