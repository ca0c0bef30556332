import { AppText } from '@Components/AppText';
import { Flag } from '@Components/Flag';
import { PhaseIcon } from '@Components/Sky/PhaseIcon';
import { SkyPill } from '@Components/Sky/SkyPill';
import { SPACING } from '@Constants/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import type { DayPhase } from '@Domain/dayPhase';
import { getTimeWidth } from '@Domain/sky/rowFit';
import { useFormatter } from '@Hooks/useStores';
import { preventLineBreaks } from '@Locales/formatter';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { MeasureBlock } from '../hooks/useRowLayout';
import { useSkyTextStyle } from '../hooks/useSkyTextStyle';
import { RowTime } from './RowTime';

const AnimatedText = Animated.createAnimatedComponent(AppText);

/** Blocks take the colour instead of the phase, so that a change from dusk to night skips them. */
interface BlockProps {
  textColor: string;
  isStacked: boolean;
  measureBlock: MeasureBlock;
}

export const NameBlock = memo(function NameBlock({
  name,
  scale,
  countryCode,
  textColor,
  isStacked,
  measureBlock,
}: BlockProps & { name: string; scale: number; countryCode: string | null }): ReactElement {
  const textStyle = useSkyTextStyle(textColor);
  const { fontSize, lineHeight } = TEXT_VARIANTS.city;
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <View
      style={[styles.name, isStacked && styles.wrapping]}
      onLayout={(event) => measureBlock('name', event)}
    >
      <Flag countryCode={countryCode} size={20} globeColor={textColor} />
      <AnimatedText variant="city" style={[styles.shrinking, scale < 1 && scaledStyle, textStyle]}>
        {name}
      </AnimatedText>
    </View>
  );
});

export const DetailsBlock = memo(function DetailsBlock({
  icon: Icon,
  caption,
  offsetLabel,
  textColor,
  isStacked,
  measureBlock,
}: BlockProps & { icon?: LucideIcon; caption: string; offsetLabel: string | null }): ReactElement {
  const { iconScale, screenWidth } = useTheme();
  const textStyle = useSkyTextStyle(textColor);
  const widthBesideIcon = screenWidth - 6 * SPACING.gutter;
  return (
    <View
      style={[styles.details, isStacked && styles.constrained]}
      onLayout={(event) => measureBlock('details', event)}
    >
      {Icon && <Icon size={13 * iconScale} color={textColor} />}
      <AnimatedText
        variant="secondary"
        weight="medium"
        availableWidth={Icon && widthBesideIcon}
        style={[styles.shrinking, textStyle]}
      >
        {offsetLabel === null ? caption : `${caption}\u00A0· `}
        {offsetLabel !== null && (
          <Text style={styles.offset}>{preventLineBreaks(offsetLabel)}</Text>
        )}
      </AnimatedText>
    </View>
  );
});

export const TimeBlock = memo(function TimeBlock({
  textColor,
  isStacked,
  measureBlock,
}: BlockProps): ReactElement {
  const { fontScale } = useTheme();
  const { uses24HourClock } = useFormatter();
  const textStyle = useSkyTextStyle(textColor);
  // A constant width keeps the other blocks and the sun still while the digits change.
  const minWidth = getTimeWidth(uses24HourClock) * fontScale;
  return (
    <View
      style={!isStacked && [styles.time, { minWidth }]}
      onLayout={(event) => measureBlock('time', event)}
    >
      <RowTime style={textStyle} />
    </View>
  );
});

export function PhaseBlock({
  dayDifference,
  phase,
  textColor,
  isStacked,
  measureBlock,
}: BlockProps & { dayDifference: number; phase: DayPhase }): ReactElement {
  const { iconScale } = useTheme();
  const formatter = useFormatter();
  const textStyle = useSkyTextStyle(textColor);
  return (
    <View
      style={[styles.phase, isStacked && styles.wrapping]}
      onLayout={(event) => measureBlock('phase', event)}
    >
      {dayDifference !== 0 && (
        <SkyPill phase={phase} label={formatter.formatDayDifference(dayDifference)} />
      )}
      <View style={[styles.details, isStacked && styles.wrapping]}>
        <PhaseIcon phase={phase} color={textColor} size={16 * iconScale} />
        <AnimatedText variant="secondary" weight="medium" style={textStyle}>
          {formatter.formatPhase(phase)}
        </AnimatedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.gap },
  details: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.tiny },
  time: { alignItems: 'flex-end' },
  phase: { minHeight: 20, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.gap },
  constrained: { maxWidth: '100%' },
  wrapping: { maxWidth: '100%', flexWrap: 'wrap', columnGap: SPACING.gap, rowGap: SPACING.tiny },
  shrinking: { flexShrink: 1, minWidth: 0 },
  offset: { fontFamily: FONT_FAMILIES.semibold },
});
