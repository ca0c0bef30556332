import { SKY_PALETTE } from '@Constants/skyPalette';
import { RADIUS, SPACING } from '@Constants/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@Constants/typography';
import type { DayPhase } from '@Domain/dayPhase';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

interface SkyPillProps {
  phase: DayPhase;
  label: string;
}

/** A short label, such as a day marker, in the inverted text colours of `phase`. */
export function SkyPill({ phase, label }: SkyPillProps): ReactElement {
  const { textColor, inverseTextColor } = SKY_PALETTE[phase];
  return (
    <View style={[styles.pill, { backgroundColor: textColor }]}>
      <Text style={[styles.label, { color: inverseTextColor }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 2,
  },
  label: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TEXT_VARIANTS.marker.fontSize,
    lineHeight: TEXT_VARIANTS.marker.lineHeight,
  },
});
