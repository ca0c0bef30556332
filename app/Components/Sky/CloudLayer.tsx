import { CLOUD_COLOR } from '@Constants/skyPalette';
import { buildCloudPath, generateClouds } from '@Domain/sky/clouds';
import type { SkyLayout } from '@Domain/sky/geometry';
import { SKYLINE_HEIGHT } from '@Domain/sky/skyline';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface CloudLayerProps {
  seed: number;
  layout: SkyLayout;
}

export const CloudLayer = memo(function CloudLayer({
  seed,
  layout,
}: CloudLayerProps): ReactElement {
  const path = generateClouds(seed, layout).map(buildCloudPath).join('');
  return (
    <Svg
      width={layout.width}
      height={layout.height - SKYLINE_HEIGHT}
      style={styles.layer}
      aria-hidden
    >
      <Path d={path} fill={CLOUD_COLOR} fillOpacity={0.55} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
