import { AppText } from '@Components/AppText';
import { Flag } from '@Components/Flag';
import { TimeText } from '@Components/TimeText';
import { SPACING } from '@Constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FireTime } from '../hooks/useFireTimes';

interface FireTimeColumnProps {
  fireTime: FireTime;
  hasFlag: boolean;
}

export function FireTimeColumn({ fireTime, hasFlag }: FireTimeColumnProps): ReactElement {
  return (
    <View style={styles.column}>
      <View style={styles.labelRow}>
        {hasFlag && <Flag countryCode={fireTime.location.countryCode} size={13} />}
        <AppText variant="secondary" color="secondaryText" style={styles.label}>
          {fireTime.label}
        </AppText>
      </View>
      <View style={styles.timeRow}>
        <TimeText variant="heading" weight="medium" minuteOfDay={fireTime.minuteOfDay} />
        <AppText variant="secondary" color="secondaryText">
          {fireTime.dayLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 92, maxWidth: '100%' },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  label: { flexShrink: 1 },
  timeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
