import type { DayPhase } from '@Domain/dayPhase';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

interface PhaseIconProps {
  phase: DayPhase;
  color: string;
  size: number;
}

/** Dawn has rays above the horizon, dusk a reflection below it, so that their outlines differ. */
const ICON_PATHS: Record<DayPhase, string> = {
  dawn: 'M2 20h20M7 20a5 5 0 0 1 10 0M12 11V3.5M9 6.5l3-3 3 3M4 12.5l1.7 1.7M20 12.5l-1.7 1.7',
  day: 'M8 12a4 4 0 0 1 8 0 4 4 0 0 1-8 0zM12 2v2.2M12 19.8V22M2 12h2.2M19.8 12H22M4.9 4.9l1.6 1.6M17.5 17.5l1.6 1.6M4.9 19.1l1.6-1.6M17.5 6.5l1.6-1.6',
  dusk: 'M2 12h20M5.5 12a6.5 6.5 0 0 1 13 0M6 16.3h12M9.5 20.5h5',
  night: 'M10.5 3.2a9 9 0 1 0 10.3 10.3A7.4 7.4 0 0 1 10.5 3.2zM18 4v4M16 6h4',
};

export const PhaseIcon = memo(function PhaseIcon({
  phase,
  color,
  size,
}: PhaseIconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ICON_PATHS[phase]}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
