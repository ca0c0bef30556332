import { SKY_CROSSFADE_DURATION_MS, SKY_STOP_OFFSETS } from '@Constants/skyPalette';
import { useTheme } from '@Contexts/ThemeContext';
import { getDayPhase } from '@Domain/dayPhase';
import type { SkyLayout } from '@Domain/sky/geometry';
import { getGradientOffsets, getGradientStops } from '@Domain/sky/skyColors';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, memo, type ReactElement, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

interface SkyGradientProps {
  minuteOfDay: number;
  layout: SkyLayout | null;
}

interface LayerProps {
  layout: SkyLayout | null;
  /** An inactive layer keeps the colours that it last displayed. */
  isActive: boolean;
}

/** Carries the minute past Reanimated's wrapper, which is too slow to render on every step. */
const MinuteContext = createContext(0);

/**
 * Fills its parent with the gradient of `minuteOfDay`. Two layers alternate at each phase change,
 * and the upper one fades in or out, so that a crossfade mounts nothing.
 */
export function SkyGradient({ minuteOfDay, layout }: SkyGradientProps): ReactElement {
  const phase = getDayPhase(minuteOfDay);
  const [layerState, setLayerState] = useState({ phase, isUpperActive: false });
  if (phase !== layerState.phase) {
    setLayerState({ phase, isUpperActive: !layerState.isUpperActive });
  }
  const isUpperActive = layout !== null && layerState.isUpperActive;

  return (
    <>
      <GradientLayer minuteOfDay={minuteOfDay} layout={layout} isActive={!isUpperActive} />
      {layout && (
        // A constant value spares the inactive layer the context updates.
        <MinuteContext value={isUpperActive ? minuteOfDay : 0}>
          <UpperLayer layout={layout} isActive={isUpperActive} />
        </MinuteContext>
      )}
    </>
  );
}

const UpperLayer = memo(function UpperLayer(props: LayerProps): ReactElement {
  const { isReduceMotionEnabled } = useTheme();
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          opacity: props.isActive ? 1 : 0,
          transitionProperty: isReduceMotionEnabled ? 'none' : 'opacity',
          transitionDuration: SKY_CROSSFADE_DURATION_MS,
        },
      ]}
    >
      <ContextGradientLayer {...props} />
    </Animated.View>
  );
});

function ContextGradientLayer(props: LayerProps): ReactElement {
  return <GradientLayer {...props} minuteOfDay={useContext(MinuteContext)} />;
}

const GradientLayer = memo(
  function GradientLayer({ minuteOfDay, layout }: SkyGradientProps & LayerProps): ReactElement {
    return (
      <LinearGradient
        colors={getGradientStops(minuteOfDay)}
        locations={layout ? getGradientOffsets(layout) : SKY_STOP_OFFSETS}
        style={StyleSheet.absoluteFill}
      />
    );
  },
  // Skips the render of an inactive layer.
  (_previousProps, nextProps) => !nextProps.isActive,
);
