import type { ClockLocation } from '@Domain/city';
import type { SkyLayout } from '@Domain/sky/geometry';
import { generateSkyline } from '@Domain/sky/skyline';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyScene } from './SkyScene';

interface SkyBackgroundProps {
  minuteOfDay: number;
  location: ClockLocation;
  /** Null draws only the gradient. */
  layout: SkyLayout | null;
}

/** Fills its parent with the sky of `location`. */
export function SkyBackground({ minuteOfDay, location, layout }: SkyBackgroundProps): ReactElement {
  const seed = location.id ?? 0;
  const width = layout?.width;
  const skyline = useMemo(
    () => (width === undefined ? null : generateSkyline(seed, location.population, width)),
    [seed, location.population, width],
  );
  const scenery = useMemo(
    () => layout && skyline && { seed, layout, skyline },
    [seed, layout, skyline],
  );
  return (
    <View aria-hidden style={styles.background}>
      <SkyScene minuteOfDay={minuteOfDay} scenery={scenery} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
