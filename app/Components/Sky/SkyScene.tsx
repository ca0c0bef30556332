import { SKY_CROSSFADE_DURATION_MS, SKY_STOP_OFFSETS } from '@Constants/skyPalette';
import { getDayPhase } from '@Domain/dayPhase';
import { MINUTES_PER_HOUR } from '@Domain/duration';
import { getCelestialPosition, GLOW_RADIUS } from '@Domain/sky/celestialBody';
import type { SkyLayout } from '@Domain/sky/geometry';
import { getGradientOffsets, getGradientStops } from '@Domain/sky/skyColors';
import type { Skyline } from '@Domain/sky/skyline';
import { getStarOpacity } from '@Domain/sky/stars';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { CelestialBody } from './CelestialBody';
import { CloudLayer } from './CloudLayer';
import { SkylineLayer } from './SkylineLayer';
import { StarLayer } from './StarLayer';

/** The inputs of a sky that do not depend on the time. */
export interface Scenery {
  seed: number;
  layout: SkyLayout;
  skyline: Skyline;
}

interface SkySceneProps {
  minuteOfDay: number;
  /** Null draws only the gradient. */
  scenery: Scenery | null;
  isFadingOut: boolean;
}

const FADE_OUT_STYLE = {
  ...StyleSheet.absoluteFill,
  animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0 } }),
  animationDuration: SKY_CROSSFADE_DURATION_MS,
  animationFillMode: 'forwards',
} as const;

/** Fills its parent with the sky of `minuteOfDay`. */
export const SkyScene = memo(function SkyScene({
  minuteOfDay,
  scenery,
  isFadingOut,
}: SkySceneProps): ReactElement {
  return (
    <Animated.View
      needsOffscreenAlphaCompositing={isFadingOut}
      style={isFadingOut ? FADE_OUT_STYLE : StyleSheet.absoluteFill}
    >
      <LinearGradient
        colors={getGradientStops(minuteOfDay)}
        locations={scenery ? getGradientOffsets(scenery.layout) : SKY_STOP_OFFSETS}
        style={StyleSheet.absoluteFill}
      />
      {scenery && <SceneryLayers minuteOfDay={minuteOfDay} {...scenery} />}
    </Animated.View>
  );
});

/** Moves and fades the wrapping views, so that the memoized Svg layers are not rasterized again. */
function SceneryLayers({
  minuteOfDay,
  seed,
  layout,
  skyline,
}: Scenery & { minuteOfDay: number }): ReactElement {
  const phase = getDayPhase(minuteOfDay);
  const starOpacity = getStarOpacity(minuteOfDay);
  const { x, y, isDiscVisible } = getCelestialPosition(minuteOfDay, layout);
  return (
    <>
      {starOpacity > 0 && (
        <View style={[styles.layer, { opacity: starOpacity }]}>
          <StarLayer seed={seed} layout={layout} />
        </View>
      )}
      <View style={[styles.celestialBody, { transform: [{ translateX: x }, { translateY: y }] }]}>
        <CelestialBody phase={phase} isDiscVisible={isDiscVisible} />
      </View>
      {(phase === 'dawn' || phase === 'day') && (
        <View style={styles.layer}>
          <CloudLayer seed={seed} layout={layout} />
        </View>
      )}
      <SkylineLayer
        skyline={skyline}
        width={layout.width}
        hour={Math.floor(minuteOfDay / MINUTES_PER_HOUR)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0 },
  celestialBody: { position: 'absolute', left: -GLOW_RADIUS, top: -GLOW_RADIUS },
});
