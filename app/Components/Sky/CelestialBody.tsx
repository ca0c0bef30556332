import { SKY_PALETTE } from '@Constants/skyPalette';
import type { DayPhase } from '@Domain/dayPhase';
import {
  DIMMED_GLOW_OPACITY,
  DISC_RADIUS,
  GLOW_RADIUS,
  GLOW_STOPS,
} from '@Domain/sky/celestialBody';
import { buildCirclePath } from '@Domain/sky/geometry';
import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

interface CelestialBodyProps {
  phase: DayPhase;
  isDiscVisible: boolean;
}

const GLOW_DIAMETER = 2 * GLOW_RADIUS;
const VIEW_BOX = `${-GLOW_RADIUS} ${-GLOW_RADIUS} ${GLOW_DIAMETER} ${GLOW_DIAMETER}`;
const SUN_PATH = buildCirclePath({ x: 0, y: 0 }, DISC_RADIUS);
const MOON_PATH = 'M-1.6 -10.9a11 11 0 1 0 12.2 13.8a9.4 9.4 0 0 1 -12.2 -13.8z';

/** The sun, or the moon at night, in the centre of its glow. */
export const CelestialBody = memo(function CelestialBody({
  phase,
  isDiscVisible,
}: CelestialBodyProps): ReactElement {
  const gradientId = useId();
  const { discColor, glowColor, glowOpacity } = SKY_PALETTE[phase];
  const centerOpacity = glowOpacity * (isDiscVisible ? 1 : DIMMED_GLOW_OPACITY);
  return (
    <Svg width={GLOW_DIAMETER} height={GLOW_DIAMETER} viewBox={VIEW_BOX} aria-hidden>
      <Defs>
        <RadialGradient id={gradientId}>
          {GLOW_STOPS.map(({ distance, opacity }) => (
            <Stop
              key={distance}
              offset={distance / GLOW_RADIUS}
              stopColor={glowColor}
              stopOpacity={opacity * centerOpacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
      {isDiscVisible && <Path d={phase === 'night' ? MOON_PATH : SUN_PATH} fill={discColor} />}
    </Svg>
  );
});
