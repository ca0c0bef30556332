import { STAR_COLOR } from '@Constants/skyPalette';
import { buildCirclePath, type SkyLayout } from '@Domain/sky/geometry';
import { SKYLINE_HEIGHT } from '@Domain/sky/skyline';
import { generateStars } from '@Domain/sky/stars';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

interface StarLayerProps {
  seed: number;
  layout: SkyLayout;
}

export const StarLayer = memo(function StarLayer({ seed, layout }: StarLayerProps): ReactElement {
  const stars = generateStars(seed, layout);
  const faintPath = stars.map((star) => buildCirclePath(star, 0.6)).join('');
  const brightPath = stars
    .map((star) => (star.isBright ? buildCirclePath(star, 0.9) : ''))
    .join('');
  return (
    <Svg width={layout.width} height={layout.height - SKYLINE_HEIGHT} aria-hidden>
      <Path d={faintPath} fill={STAR_COLOR} fillOpacity={0.45} />
      <Path d={brightPath} fill={STAR_COLOR} fillOpacity={0.75} />
    </Svg>
  );
});
