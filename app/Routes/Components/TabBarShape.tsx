import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** The distance from the right edge of the bar to the centre of the notch. */
export const NOTCH_CENTER_INSET = 68;
export const NOTCH_RADIUS = 35;

/** Also the depth of the notch's centre, so that each shoulder meets the notch tangentially. */
const SHOULDER_RADIUS = 14;
const CORNER_RADIUS = 19;

/** The outline of the tab bar: rounded top corners and a round notch for the "+" button. */
export function TabBarShape({ width, height }: { width: number; height: number }): ReactElement {
  const { colors } = useTheme();
  const notchLeft = width - NOTCH_CENTER_INSET - NOTCH_RADIUS;
  const notchRight = width - NOTCH_CENTER_INSET + NOTCH_RADIUS;
  const outline = [
    `M0 ${height} V${CORNER_RADIUS}`,
    buildArc(CORNER_RADIUS, CORNER_RADIUS, 0),
    `H${notchLeft - SHOULDER_RADIUS}`,
    buildArc(SHOULDER_RADIUS, notchLeft, SHOULDER_RADIUS),
    `A${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${notchRight} ${SHOULDER_RADIUS}`,
    buildArc(SHOULDER_RADIUS, notchRight + SHOULDER_RADIUS, 0),
    `H${width - CORNER_RADIUS}`,
    buildArc(CORNER_RADIUS, width, CORNER_RADIUS),
    `V${height} Z`,
  ].join(' ');

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={outline} fill={colors.tabBar} />
    </Svg>
  );
}

/** Returns a clockwise arc command that ends at (`endX`, `endY`). */
function buildArc(radius: number, endX: number, endY: number): string {
  return `A${radius} ${radius} 0 0 1 ${endX} ${endY}`;
}
