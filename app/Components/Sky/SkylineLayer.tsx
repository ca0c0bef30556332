import { WINDOW_COLOR } from '@Constants/skyPalette';
import { getSkylineColorMinute, getSkylineColors } from '@Domain/sky/skyColors';
import { getWindowLighting, type Skyline, SKYLINE_HEIGHT } from '@Domain/sky/skyline';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface SkylineLayerProps {
  skyline: Skyline;
  width: number;
  minuteOfDay: number;
}

export function SkylineLayer({ skyline, width, minuteOfDay }: SkylineLayerProps): ReactElement {
  return (
    <SkylineDrawing
      skyline={skyline}
      width={width}
      colorMinute={getSkylineColorMinute(minuteOfDay)}
      windowPath={skyline.windowPaths[getWindowLighting(minuteOfDay)]}
    />
  );
}

const SkylineDrawing = memo(function SkylineDrawing({
  skyline,
  width,
  colorMinute,
  windowPath,
}: {
  skyline: Skyline;
  width: number;
  colorMinute: number;
  windowPath: string;
}): ReactElement {
  const { farColor, nearColor } = getSkylineColors(colorMinute);
  return (
    <Svg width={width} height={SKYLINE_HEIGHT} style={styles.skyline} aria-hidden>
      <Path d={skyline.farPath} fill={farColor} />
      <Path d={skyline.nearPath} fill={nearColor} />
      {windowPath !== '' && <Path d={windowPath} fill={WINDOW_COLOR} />}
    </Svg>
  );
});

const styles = StyleSheet.create({
  skyline: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
});
