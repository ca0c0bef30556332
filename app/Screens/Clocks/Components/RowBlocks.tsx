import { AppText } from '@Components/AppText';
import { Flag } from '@Components/Flag';
import { PhaseIcon } from '@Components/Sky/PhaseIcon';
import { SkyPill } from '@Components/Sky/SkyPill';
import { TimeText } from '@Components/TimeText';
import { SPACING } from '@Constants/theme';
import { FONT_FAMILIES } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import type { DayPhase } from '@Domain/dayPhase';
import { useFormatter } from '@Hooks/useStores';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { MeasureBlock } from '../hooks/useRowLayout';
import { useSkyTextStyle } from '../hooks/useSkyTextStyle';

const AnimatedText = Animated.createAnimatedComponent(AppText);
const AnimatedTimeText = Animated.createAnimatedComponent(TimeText);

/** The width of the widest time at font scale 1, so that no other block moves as digits change. */
const TIME_WIDTH_24_HOUR = 104;
const TIME_WIDTH_12_HOUR = 124;
const NO_BREAK_SPACE = '\u00A0';

interface BlockProps {
  phase: DayPhase;
  measureBlock: MeasureBlock;
}

export const NameBlock = memo(function NameBlock({
  name,
  countryCode,
  phase,
  measureBlock,
}: BlockProps & { name: string; countryCode: string | null }): ReactElement {
  const { isLargeText } = useTheme();
  const textStyle = useSkyTextStyle(phase);
  return (
    <View
      style={[styles.name, isLargeText && styles.wrapping]}
      onLayout={(event) => measureBlock('name', event)}
    >
      <Flag countryCode={countryCode} size={20} globeColor={textStyle.color} />
      <AnimatedText variant="city" style={[styles.shrinking, textStyle]}>
        {name}
      </AnimatedText>
    </View>
  );
});

export const DetailsBlock = memo(function DetailsBlock({
  icon: Icon,
  caption,
  offsetLabel,
  phase,
  measureBlock,
}: BlockProps & { icon?: LucideIcon; caption: string; offsetLabel: string | null }): ReactElement {
  const { iconScale, isLargeText } = useTheme();
  const textStyle = useSkyTextStyle(phase);
  return (
    <View
      style={[styles.details, isLargeText && styles.wrapping]}
      onLayout={(event) => measureBlock('details', event)}
    >
      {Icon && <Icon size={13 * iconScale} color={textStyle.color} />}
      <AnimatedText variant="secondary" weight="medium" style={[styles.shrinking, textStyle]}>
        {offsetLabel === null ? caption : `${caption}${NO_BREAK_SPACE}· `}
        {offsetLabel !== null && (
          <Text style={styles.offset}>{offsetLabel.replaceAll(' ', NO_BREAK_SPACE)}</Text>
        )}
      </AnimatedText>
    </View>
  );
});

export const TimeBlock = memo(function TimeBlock({
  minuteOfDay,
  phase,
  measureBlock,
}: BlockProps & { minuteOfDay: number }): ReactElement {
  const { fontScale, isLargeText } = useTheme();
  const { uses24HourClock } = useFormatter();
  const textStyle = useSkyTextStyle(phase);
  const minWidth = (uses24HourClock ? TIME_WIDTH_24_HOUR : TIME_WIDTH_12_HOUR) * fontScale;
  return (
    <View
      style={!isLargeText && [styles.time, { minWidth }]}
      onLayout={(event) => measureBlock('time', event)}
    >
      <AnimatedTimeText minuteOfDay={minuteOfDay} style={textStyle} />
    </View>
  );
});

export const PhaseBlock = memo(function PhaseBlock({
  dayDifference,
  phase,
  measureBlock,
}: BlockProps & { dayDifference: number }): ReactElement {
  const { iconScale, isLargeText } = useTheme();
  const formatter = useFormatter();
  const textStyle = useSkyTextStyle(phase);
  return (
    <View
      style={[styles.phase, isLargeText && styles.wrapping]}
      onLayout={(event) => measureBlock('phase', event)}
    >
      {dayDifference !== 0 && (
        <SkyPill phase={phase} label={formatter.formatDayDifference(dayDifference)} />
      )}
      <View style={[styles.details, isLargeText && styles.wrapping]}>
        <PhaseIcon phase={phase} color={textStyle.color} size={16 * iconScale} />
        <AnimatedText variant="secondary" weight="medium" style={textStyle}>
          {formatter.formatPhase(phase)}
        </AnimatedText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.gap },
  details: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.tiny },
  time: { alignItems: 'flex-end' },
  phase: { minHeight: 20, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.gap },
  wrapping: { maxWidth: '100%', flexWrap: 'wrap', columnGap: SPACING.gap, rowGap: SPACING.tiny },
  shrinking: { flexShrink: 1 },
  offset: { fontFamily: FONT_FAMILIES.semibold },
});
