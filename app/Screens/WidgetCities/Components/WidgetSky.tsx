import { SkyGradient } from '@Components/Sky/SkyGradient';
import { SkylineLayer } from '@Components/Sky/SkylineLayer';
import { StarLayer } from '@Components/Sky/StarLayer';
import type { City } from '@Domain/city';
import type { Size } from '@Domain/sky/geometry';
import { generateSkyline } from '@Domain/sky/skyline';
import { getStarOpacity } from '@Domain/sky/stars';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

/** The band that the city name and the time cover, as fractions of the height. */
const TEXT_BAND = { top: 0.25, height: 0.4 };

interface WidgetSkyProps {
  city: City;
  minuteOfDay: number;
  size: Size;
}

/** The widgets draw the gradient, the stars and the skyline, but no sun, moon or clouds. */
export function WidgetSky({ city, minuteOfDay, size }: WidgetSkyProps): ReactElement {
  const { width, height } = size;
  const skyline = useMemo(() => generateSkyline(city.id, city.population, width), [city, width]);
  const layout = useMemo(() => {
    const textRect = { x: 0, y: height * TEXT_BAND.top, width, height: height * TEXT_BAND.height };
    return { width, height, textRects: [textRect] };
  }, [width, height]);

  return (
    <View style={styles.sky}>
      <SkyGradient minuteOfDay={minuteOfDay} layout={null} />
      <View style={{ opacity: getStarOpacity(minuteOfDay) }}>
        <StarLayer seed={city.id} layout={layout} />
      </View>
      <SkylineLayer skyline={skyline} width={width} minuteOfDay={minuteOfDay} />
    </View>
  );
}

const styles = StyleSheet.create({ sky: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
