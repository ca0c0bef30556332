import type { ReactElement } from 'react';

import { SkyGradient } from './SkyGradient';

interface SkySceneProps {
  minuteOfDay: number;
  scenery: null;
  isFadingOut: false;
}

export function SkyScene({ minuteOfDay }: SkySceneProps): ReactElement {
  return <SkyGradient minuteOfDay={minuteOfDay} layout={null} />;
}
