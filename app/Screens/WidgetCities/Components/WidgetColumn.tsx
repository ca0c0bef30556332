import { Flag } from '@Components/Flag';
import { PhaseIcon } from '@Components/Sky/PhaseIcon';
import { SKY_PALETTE } from '@Constants/skyPalette';
import { RADIUS } from '@Constants/theme';
import { FONT_FAMILIES } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import type { City } from '@Domain/city';
import type { CityClock } from '@Domain/clock';
import type { Size } from '@Domain/sky/geometry';
import { useFormatter } from '@Hooks/useStores';
import { estimateTextWidthEm } from '@Utils/textWidth';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { WidgetSky } from './WidgetSky';

/** In points at scale 1, as in targets/widget/CityColumnView.swift. */
const WIDE_METRICS = { inset: 14, nameSize: 17, timeSize: 34 };
const NARROW_METRICS = { inset: 10, nameSize: 13, timeSize: 22 };
const TOP_INSET = 14;
const FLAG_SIZE = 20;
const ICON_SIZE = 16;
const MARKER_SIZE = 11;
const MARKER_PADDING = 7;

const PERIOD_SIZE_RATIO = 0.48;
const LINE_HEIGHT_RATIO = 1.25;

interface WidgetColumnProps {
  city: City;
  clock: CityClock;
  size: Size;
  scale: number;
  isNarrow: boolean;
}

/** Like the widget, it has a fixed size and shrinks its text to fit. */
export function WidgetColumn(props: WidgetColumnProps): ReactElement {
  const { city, clock, size, scale, isNarrow } = props;
  const formatter = useFormatter();
  const { fontScale, iconScale } = useTheme();
  const { inset, nameSize, timeSize } = isNarrow ? NARROW_METRICS : WIDE_METRICS;
  const { textColor: color, inverseTextColor } = SKY_PALETTE[clock.phase];
  const name = city.names[formatter.language];
  const { digits, period } = formatter.getTimeParts(clock.minuteOfDay);
  const periodSuffix = period === null ? '' : ` ${period}`;
  const dayMarker = formatter.formatDayDifference(clock.dayDifference);

  function getFittedFont(
    maxSize: number,
    textWidthEm: number,
    padding = 0,
  ): { fontSize: number; lineHeight: number } {
    const availableWidth = size.width - 2 * (inset + padding) * scale;
    const fittedSize = Math.min(maxSize * scale, availableWidth / textWidthEm);
    // The system multiplies both values by `fontScale`.
    return {
      fontSize: fittedSize / fontScale,
      lineHeight: (maxSize * scale * LINE_HEIGHT_RATIO) / fontScale,
    };
  }

  const timeFont = getFittedFont(
    timeSize,
    estimateTextWidthEm(digits) + estimateTextWidthEm(periodSuffix) * PERIOD_SIZE_RATIO,
  );
  const markerFont = getFittedFont(MARKER_SIZE, estimateTextWidthEm(dayMarker), MARKER_PADDING);
  const padding = { paddingTop: TOP_INSET * scale, paddingHorizontal: inset * scale };

  return (
    <View aria-hidden style={size}>
      <WidgetSky city={city} minuteOfDay={clock.minuteOfDay} size={size} />
      <View style={[styles.content, padding]}>
        <View style={[styles.header, { height: FLAG_SIZE * LINE_HEIGHT_RATIO * scale }]}>
          <Flag
            countryCode={city.countryCode}
            size={(FLAG_SIZE * scale) / iconScale}
            globeColor={color}
          />
          <PhaseIcon phase={clock.phase} color={color} size={ICON_SIZE * scale} />
        </View>
        <Text
          numberOfLines={1}
          style={[styles.semibold, getFittedFont(nameSize, estimateTextWidthEm(name)), { color }]}
        >
          {name}
        </Text>
        <Text numberOfLines={1} style={[styles.medium, timeFont, { color }]}>
          {digits}
          <Text style={{ fontSize: timeFont.fontSize * PERIOD_SIZE_RATIO }}>{periodSuffix}</Text>
        </Text>
        {dayMarker !== '' && (
          <View
            style={[
              styles.marker,
              { backgroundColor: color, paddingHorizontal: MARKER_PADDING * scale },
            ]}
          >
            <Text style={[styles.semibold, markerFont, { color: inverseTextColor }]}>
              {dayMarker}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 3 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  medium: { fontFamily: FONT_FAMILIES.medium },
  marker: { alignSelf: 'flex-start', paddingVertical: 2, borderRadius: RADIUS.pill },
});
