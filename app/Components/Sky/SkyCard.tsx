import { RADIUS } from '@Constants/theme';
import type { ClockLocation } from '@Domain/city';
import type { Size, SkyLayout } from '@Domain/sky/geometry';
import { SKYLINE_HEIGHT } from '@Domain/sky/skyline';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SkyBackground } from './SkyBackground';

interface SkyCardProps {
  minuteOfDay: number;
  location: ClockLocation;
  /**
   * The width at the right edge that `children` leave empty. From 42 the sun or moon travels
   * there; otherwise only its glow shows.
   */
  freeWidth?: number;
  /** Keep a bottom padding of `SKYLINE_HEIGHT`, so that no text covers the skyline. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Stars and clouds use this margin around `children`. */
const CONTENT_INSET = 14;

/** A rounded card with the sky of `location` behind `children`. */
export function SkyCard({
  minuteOfDay,
  location,
  freeWidth = 0,
  style,
  children,
}: SkyCardProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const layout = useMemo(() => size && buildCardLayout(size, freeWidth), [size, freeWidth]);
  return (
    <View style={[styles.card, style]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <SkyBackground minuteOfDay={minuteOfDay} location={location} layout={layout} />
      {children}
    </View>
  );
}

/** Returns null for a card that is too small for a skyline, such as one on a hidden screen. */
function buildCardLayout({ width, height }: Size, freeWidth: number): SkyLayout | null {
  if (height <= SKYLINE_HEIGHT) return null;
  const contentRect = {
    x: CONTENT_INSET,
    y: CONTENT_INSET,
    width: width - CONTENT_INSET - Math.max(freeWidth, CONTENT_INSET),
    height: height - CONTENT_INSET - SKYLINE_HEIGHT,
  };
  return { width, height, textRects: [contentRect] };
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
