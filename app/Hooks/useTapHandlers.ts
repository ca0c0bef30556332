import { useMemo, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

type TapHandlers = Pick<PressableProps, 'onPressIn' | 'onPressMove' | 'onPress'>;

const MAX_TAP_DISTANCE = 10;

/** Calls `onTap` for a press, unless the pointer has moved sideways as in an abandoned swipe. */
export function useTapHandlers(onTap: () => void): TapHandlers {
  const pressRef = useRef<{ startX: number; hasMoved: boolean } | null>(null);

  return useMemo(() => {
    function trackPointer({ nativeEvent }: GestureResponderEvent): void {
      const press = pressRef.current;
      // A press from a screen reader or a keyboard has no position, so it never counts as moved.
      if (press) press.hasMoved ||= Math.abs(nativeEvent.pageX - press.startX) > MAX_TAP_DISTANCE;
    }

    return {
      onPressIn({ nativeEvent }) {
        pressRef.current = { startX: nativeEvent.pageX, hasMoved: false };
      },
      onPressMove: trackPointer,
      onPress(event) {
        trackPointer(event);
        if (!pressRef.current?.hasMoved) onTap();
        pressRef.current = null;
      },
    };
  }, [onTap]);
}
