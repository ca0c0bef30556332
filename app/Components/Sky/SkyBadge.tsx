import { SKY_STOP_OFFSETS } from '@Constants/skyPalette';
import { getDayPhase } from '@Domain/dayPhase';
import { getGradientStops, getSkyTextColor } from '@Domain/sky/skyColors';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhaseIcon } from './PhaseIcon';

interface SkyBadgeProps {
  minuteOfDay: number;
  size: number;
}

const RADIUS_RATIO = 0.3;
const ICON_RATIO = 0.56;

/** A decorative tile with the sky and the phase icon of `minuteOfDay`. */
export const SkyBadge = memo(function SkyBadge({ minuteOfDay, size }: SkyBadgeProps): ReactElement {
  const phase = getDayPhase(minuteOfDay);
  return (
    <LinearGradient
      aria-hidden
      colors={getGradientStops(minuteOfDay)}
      locations={SKY_STOP_OFFSETS}
      style={[styles.tile, { width: size, height: size, borderRadius: size * RADIUS_RATIO }]}
    >
      <PhaseIcon
        phase={phase}
        color={getSkyTextColor(phase)}
        size={Math.round(size * ICON_RATIO)}
      />
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
