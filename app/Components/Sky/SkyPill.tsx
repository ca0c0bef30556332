import { AppText } from '@Components/AppText';
import { SKY_PALETTE } from '@Constants/skyPalette';
import { RADIUS, SPACING } from '@Constants/theme';
import type { DayPhase } from '@Domain/dayPhase';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface SkyPillProps {
  phase: DayPhase;
  label: string;
  /** At large text, the width that the longest word of `label` must fit. */
  availableWidth?: number;
}

/** A short label, such as a day marker, in the inverted text colours of `phase`. */
export function SkyPill({ phase, label, availableWidth }: SkyPillProps): ReactElement {
  const { textColor, inverseTextColor } = SKY_PALETTE[phase];
  return (
    <View style={[styles.pill, { backgroundColor: textColor }]}>
      <AppText
        variant="marker"
        weight="semibold"
        availableWidth={availableWidth}
        style={{ color: inverseTextColor }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: RADIUS.sheet,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 2,
  },
});
