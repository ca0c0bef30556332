import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_BAR_SCALE = 0.25;

/** Unequal durations keep the bars out of phase. */
const BARS = [
  { height: 12, durationMs: 310 },
  { height: 20, durationMs: 230 },
  { height: 15, durationMs: 370 },
  { height: 18, durationMs: 270 },
];

/** A decorative playback indicator. It is static with Reduce Motion. */
export function SoundBars(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {BARS.map((bar) => (
        <SoundBar key={bar.durationMs} {...bar} />
      ))}
    </View>
  );
}

function SoundBar({ height, durationMs }: (typeof BARS)[number]): ReactElement {
  const styles = useStyles();
  const { isReduceMotionEnabled } = useTheme();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    if (isReduceMotionEnabled) return;
    scale.set(withRepeat(withTiming(MIN_BAR_SCALE, { duration: durationMs }), -1, true));
    return () => cancelAnimation(scale);
  }, [durationMs, isReduceMotionEnabled, scale]);

  return <Animated.View style={[styles.bar, { height }, animatedStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { width: 3, borderRadius: RADIUS.pill, backgroundColor: colors.accentText },
}));
