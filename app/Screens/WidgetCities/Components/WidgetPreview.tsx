import { RADIUS } from '@Constants/theme';
import type { City } from '@Domain/city';
import { getCityClock } from '@Domain/clock';
import type { Size } from '@Domain/sky/geometry';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WidgetColumn } from './WidgetColumn';

/** From this count, the widget uses its smaller fonts. */
const NARROW_COLUMN_COUNT = 3;

interface WidgetPreviewProps {
  family: 'small' | 'medium';
  cities: City[];
  size: Size;
  /** The ratio of `size` to the size of the real widget. */
  scale: number;
}

/** A React Native rendering of the native widget in targets/widget. */
export function WidgetPreview({ family, cities, size, scale }: WidgetPreviewProps): ReactElement {
  const { t, language, formatTime } = useFormatter();
  const instant = useDeviceStore((state) => state.now);
  const userTimeZone = useDeviceStore((state) => state.timeZone);
  const columns = cities.map((city) => ({
    city,
    clock: getCityClock({ instant, timeZone: city.timeZone, userTimeZone }),
  }));
  const summary = columns
    .map(({ city, clock }) => `${city.names[language]} ${formatTime(clock.minuteOfDay)}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t(`widgetCities.${family}Preview`, { cities: summary })}
      style={[styles.widget, size, { borderRadius: RADIUS.sheet * scale }]}
    >
      {columns.map(({ city, clock }) => (
        <WidgetColumn
          key={city.id}
          city={city}
          clock={clock}
          size={{ width: Math.ceil(size.width / cities.length), height: size.height }}
          scale={scale}
          isNarrow={cities.length >= NARROW_COLUMN_COUNT}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { flexDirection: 'row', overflow: 'hidden' },
});
