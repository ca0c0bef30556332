import { useTheme } from '@Contexts/ThemeContext';
import { MINUTES_PER_HOUR } from '@Domain/duration';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SkyBadge } from './Sky/SkyBadge';

const ILLUSTRATION_SIZE = 160;
const BADGE_SIZE = 36;
const ORBIT_RADIUS = (ILLUSTRATION_SIZE - BADGE_SIZE) / 2;

/** Dawn, day, dusk and night, clockwise from the left. */
const BADGES = [
  { hour: 6.5, left: 0, top: ORBIT_RADIUS },
  { hour: 12, left: ORBIT_RADIUS, top: 0 },
  { hour: 19, left: 2 * ORBIT_RADIUS, top: ORBIT_RADIUS },
  { hour: 1, left: ORBIT_RADIUS, top: 2 * ORBIT_RADIUS },
];

/** The four phases of a day around `icon`. */
export function OrbitIllustration({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={ILLUSTRATION_SIZE / 2}
          cy={ILLUSTRATION_SIZE / 2}
          r={ORBIT_RADIUS}
          fill="none"
          stroke={colors.tabBarIndicator}
          strokeWidth={1.5}
          strokeDasharray="4 5"
          strokeLinecap="round"
        />
      </Svg>
      <Icon size={46} strokeWidth={1.4} color={colors.accentText} />
      {BADGES.map(({ hour, left, top }) => (
        <View key={hour} style={[styles.badge, { left, top }]}>
          <SkyBadge minuteOfDay={hour * MINUTES_PER_HOUR} size={BADGE_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute' },
});
