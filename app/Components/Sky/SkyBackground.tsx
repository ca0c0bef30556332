import type { ClockLocation } from '@Domain/city';
import { getDayPhase } from '@Domain/dayPhase';
import { getCelestialPosition, GLOW_RADIUS } from '@Domain/sky/celestialBody';
import type { SkyLayout } from '@Domain/sky/geometry';
import { generateSkyline } from '@Domain/sky/skyline';
import { getStarOpacity } from '@Domain/sky/stars';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CelestialBody } from './CelestialBody';
import { CloudLayer } from './CloudLayer';
import { SkyGradient } from './SkyGradient';
import { SkylineLayer } from './SkylineLayer';
import { StarLayer } from './StarLayer';

interface SkyBackgroundProps {
  minuteOfDay: number;
  location: ClockLocation;
  /** Null draws only the gradient. */
  layout: SkyLayout | null;
}

/** Fills its parent, which must clip its children, with the sky of `location`. */
export function SkyBackground({ minuteOfDay, location, layout }: SkyBackgroundProps): ReactElement {
  return (
    <>
      <SkyGradient minuteOfDay={minuteOfDay} layout={layout} />
      {layout && <Scenery minuteOfDay={minuteOfDay} location={location} layout={layout} />}
    </>
  );
}

/** Views move and fade the memoized Svg layers, because any prop change rasterizes a whole Svg. */
function Scenery({
  minuteOfDay,
  location,
  layout,
}: SkyBackgroundProps & { layout: SkyLayout }): ReactElement {
  const seed = location.id ?? 0;
  const skyline = useMemo(
    () => generateSkyline(seed, location.population, layout.width),
    [seed, location.population, layout.width],
  );
  const phase = getDayPhase(minuteOfDay);
  const starOpacity = getStarOpacity(minuteOfDay);
  const { x, y, isDiscVisible } = getCelestialPosition(minuteOfDay, layout);
  return (
    <>
      {starOpacity > 0 && (
        <View style={[styles.stars, { opacity: starOpacity }]}>
          <StarLayer seed={seed} layout={layout} />
        </View>
      )}
      <View style={[styles.celestialBody, { transform: [{ translateX: x }, { translateY: y }] }]}>
        <CelestialBody phase={phase} isDiscVisible={isDiscVisible} />
      </View>
      {(phase === 'dawn' || phase === 'day') && <CloudLayer seed={seed} layout={layout} />}
      <SkylineLayer skyline={skyline} width={layout.width} minuteOfDay={minuteOfDay} />
    </>
  );
}

const styles = StyleSheet.create({
  stars: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  celestialBody: {
    position: 'absolute',
    left: -GLOW_RADIUS,
    top: -GLOW_RADIUS,
    pointerEvents: 'none',
  },
});
