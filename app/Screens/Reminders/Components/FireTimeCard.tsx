import { AppText } from '@Components/AppText';
import { Flag } from '@Components/Flag';
import { PhaseIcon } from '@Components/Sky/PhaseIcon';
import { SkyCard } from '@Components/Sky/SkyCard';
import { SkyPill } from '@Components/Sky/SkyPill';
import { TimeText } from '@Components/TimeText';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { getDayPhase } from '@Domain/dayPhase';
import { getSkyTextColor } from '@Domain/sky/skyColors';
import { SKYLINE_HEIGHT } from '@Domain/sky/skyline';
import { useFormatter } from '@Hooks/useStores';
import { capitalizeText } from '@Locales/formatter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FireTime } from '../hooks/useFireTimes';

/** One zone's view of a reminder, on the sky of that moment. */
export function FireTimeCard({ fireTime }: { fireTime: FireTime }): ReactElement {
  const { location, label, epochDay, minuteOfDay } = fireTime;
  const { formatDate } = useFormatter();
  const { isLargeText, iconScale } = useTheme();
  const phase = getDayPhase(minuteOfDay);
  const color = getSkyTextColor(phase);

  return (
    <SkyCard
      minuteOfDay={minuteOfDay}
      location={location}
      style={[styles.card, !isLargeText && styles.half]}
    >
      <View style={styles.iconRow}>
        <Flag countryCode={location.countryCode} size={20} globeColor={color} />
        <PhaseIcon phase={phase} color={color} size={18 * iconScale} />
      </View>
      <View accessible>
        <AppText variant="cardTitle" weight="semibold" style={{ color }}>
          {label}
        </AppText>
        <TimeText minuteOfDay={minuteOfDay} style={{ color }} />
        <SkyPill phase={phase} label={capitalizeText(formatDate(epochDay, 'short'))} />
      </View>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.tiny,
    padding: 14,
    paddingTop: SPACING.medium,
    paddingBottom: SKYLINE_HEIGHT + SPACING.tiny,
  },
  half: { flex: 1 },
  iconRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
