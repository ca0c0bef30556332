import { WINDOW_COLOR } from '@Constants/skyPalette';
import { MINUTES_PER_HOUR } from '@Domain/duration';
import { getSkylineColors } from '@Domain/sky/skyColors';
import { getWindowLighting, type Skyline, SKYLINE_HEIGHT } from '@Domain/sky/skyline';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface SkylineLayerProps {
  skyline: Skyline;
  width: number;
  /** Colours change by the hour, because any prop change rasterizes the whole Svg again. */
  hour: number;
}

export const SkylineLayer = memo(function SkylineLayer({
  skyline,
  width,
  hour,
}: SkylineLayerProps): ReactElement {
  const minuteOfDay = (hour + 0.5) * MINUTES_PER_HOUR;
  const { farColor, nearColor } = getSkylineColors(minuteOfDay);
  const windowPath = skyline.windowPaths[getWindowLighting(minuteOfDay)];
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
