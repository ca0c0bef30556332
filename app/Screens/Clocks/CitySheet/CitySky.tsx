import { AppText } from '@Components/AppText';
import { Flag } from '@Components/Flag';
import { PhaseIcon } from '@Components/Sky/PhaseIcon';
import { SkyCard } from '@Components/Sky/SkyCard';
import { SkyPill } from '@Components/Sky/SkyPill';
import { TimeText } from '@Components/TimeText';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ClockLocation } from '@Domain/city';
import type { CityClock } from '@Domain/clock';
import { getSkyTextColor } from '@Domain/sky/skyColors';
import { SKYLINE_HEIGHT } from '@Domain/sky/skyline';
import { getUtcWallTime } from '@Domain/wallTime';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import { formatFullDate } from '@Locales/formatter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The fraction of the screen width that is reserved for the sun or moon. */
const FREE_WIDTH_RATIO = 0.26;
/** The screen width per character at which a word of the name fits beside the sun or moon. */
const NAME_CHARACTER_WIDTH = 26;

interface CitySkyProps {
  location: ClockLocation;
  instant: number;
  clock: CityClock;
}

export function CitySky({ location, instant, clock }: CitySkyProps): ReactElement {
  const formatter = useFormatter();
  const now = useDeviceStore((state) => state.now);
  const { isLargeText, fontScale, iconScale, screenWidth } = useTheme();
  const name = location.names[formatter.language];
  const longestWordLength = Math.max(...name.split(/[ -]/).map((word) => word.length));
  const needsFullWidth =
    isLargeText || longestWordLength * NAME_CHARACTER_WIDTH * fontScale > screenWidth;
  const freeWidth = needsFullWidth ? 0 : Math.round(screenWidth * FREE_WIDTH_RATIO);
  const color = getSkyTextColor(clock.phase);
  const countryName = location.countryNames[formatter.language];

  return (
    <SkyCard
      minuteOfDay={clock.minuteOfDay}
      location={location}
      freeWidth={freeWidth}
      style={[styles.card, { paddingRight: Math.max(freeWidth, SPACING.gutter) }]}
    >
      <View>
        <View style={!isLargeText && styles.line}>
          <Flag countryCode={location.countryCode} size={24} globeColor={color} />
          <AppText role="heading" variant="heading" style={[styles.shrinkable, { color }]}>
            {name}
          </AppText>
        </View>
        {countryName !== '' && (
          <AppText variant="label" style={{ color }}>
            {countryName}
          </AppText>
        )}
      </View>
      <View accessible style={styles.timeBlock}>
        <TimeText minuteOfDay={clock.minuteOfDay} style={{ color }} />
        <AppText weight="medium" style={{ color }}>
          {formatFullDate(formatter, clock.epochDay, getUtcWallTime(now).epochDay)}
        </AppText>
        <View style={[styles.line, styles.markers]}>
          {instant !== now && (
            <SkyPill phase={clock.phase} label={formatter.t('citySheet.shifted')} />
          )}
          {clock.dayDifference !== 0 && (
            <SkyPill
              phase={clock.phase}
              label={formatter.formatDayDifference(clock.dayDifference)}
            />
          )}
          <View style={[styles.line, styles.phase]}>
            <PhaseIcon phase={clock.phase} color={color} size={16 * iconScale} />
            <AppText variant="secondary" weight="medium" style={{ color }}>
              {formatter.formatPhase(clock.phase)}
            </AppText>
          </View>
        </View>
      </View>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.medium,
    paddingTop: SPACING.gutter,
    paddingLeft: SPACING.gutter,
    paddingBottom: SKYLINE_HEIGHT + SPACING.section,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  shrinkable: { flexShrink: 1 },
  timeBlock: { gap: 2 },
  markers: { flexWrap: 'wrap', marginTop: SPACING.tiny },
  phase: { gap: SPACING.tiny },
});
