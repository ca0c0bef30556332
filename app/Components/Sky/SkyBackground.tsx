import { useTheme } from '@Contexts/ThemeContext';
import type { ClockLocation } from '@Domain/city';
import { getDayPhase } from '@Domain/dayPhase';
import type { SkyLayout } from '@Domain/sky/geometry';
import { generateSkyline } from '@Domain/sky/skyline';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyScene } from './SkyScene';
import { useOutgoingMinute } from './useOutgoingMinute';

interface SkyBackgroundProps {
  minuteOfDay: number;
  location: ClockLocation;
  /** Null draws only the gradient. */
  layout: SkyLayout | null;
}

/** Fills its parent with the sky of `location`, and crossfades when the phase changes. */
export function SkyBackground({ minuteOfDay, location, layout }: SkyBackgroundProps): ReactElement {
  const { isReduceMotionEnabled } = useTheme();
  const outgoingMinute = useOutgoingMinute(minuteOfDay, layout !== null && !isReduceMotionEnabled);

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

  // The phase is the key, so the outgoing scene stays mounted while it fades above the new one.
  const sceneMinutes = outgoingMinute === null ? [minuteOfDay] : [minuteOfDay, outgoingMinute];
  return (
    <View aria-hidden style={styles.background}>
      {sceneMinutes.map((sceneMinute) => (
        <SkyScene
          key={getDayPhase(sceneMinute)}
          minuteOfDay={sceneMinute}
          scenery={scenery}
          isFadingOut={sceneMinute === outgoingMinute}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
