import { SKY_CROSSFADE_DURATION_MS, SKY_STOP_OFFSETS } from '@Constants/skyPalette';
import { useTheme } from '@Contexts/ThemeContext';
import type { SkyLayout } from '@Domain/sky/geometry';
import { getGradientOffsets, getGradientStops } from '@Domain/sky/skyColors';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { useOutgoingMinute } from './useOutgoingMinute';

interface SkyGradientProps {
  minuteOfDay: number;
  layout: SkyLayout | null;
}

const FADE_OUT_STYLE = {
  ...StyleSheet.absoluteFill,
  animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0 } }),
  animationDuration: SKY_CROSSFADE_DURATION_MS,
  animationFillMode: 'forwards',
} as const;

/** Fills its parent with the gradient of `minuteOfDay`, and crossfades when the phase changes. */
export function SkyGradient({ minuteOfDay, layout }: SkyGradientProps): ReactElement {
  const { isReduceMotionEnabled } = useTheme();
  const outgoingMinute = useOutgoingMinute(minuteOfDay, layout !== null && !isReduceMotionEnabled);
  return (
    <>
      <Gradient minuteOfDay={minuteOfDay} layout={layout} />
      {outgoingMinute !== null && (
        <OutgoingGradient key={outgoingMinute} minuteOfDay={outgoingMinute} layout={layout} />
      )}
    </>
  );
}

const Gradient = memo(function Gradient({ minuteOfDay, layout }: SkyGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={getGradientStops(minuteOfDay)}
      locations={layout ? getGradientOffsets(layout) : SKY_STOP_OFFSETS}
      style={StyleSheet.absoluteFill}
    />
  );
});

const OutgoingGradient = memo(function OutgoingGradient(props: SkyGradientProps): ReactElement {
  return (
    <Animated.View style={FADE_OUT_STYLE}>
      <Gradient {...props} />
    </Animated.View>
  );
});
