import { Chip } from '@Components/Chip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValues: Value[];
  onPress(value: Value): void;
  isMultiSelect?: boolean;
}

/** Radio buttons or checkboxes as chips that wrap and fill each row. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValues,
  onPress,
  isMultiSelect = false,
}: ChipGroupProps<Value>): ReactElement {
  const chips = options.map((option) => (
    <Chip
      key={option.value}
      role={isMultiSelect ? 'checkbox' : 'radio'}
      label={option.label}
      isSelected={selectedValues.includes(option.value)}
      onPress={() => onPress(option.value)}
      style={styles.chip}
    />
  ));

  return (
    <View
      role={isMultiSelect ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, styles.group]}
    >
      {chips.slice(0, -2)}
      {/* The last two chips wrap together, so that no row holds one stretched chip. */}
      <View style={[styles.row, styles.lastPair]}>{chips.slice(-2)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  // Offsets the padding of the chips' touch targets.
  group: { marginVertical: -3 },
  chip: { flexGrow: 1 },
  lastPair: { flexGrow: 2, maxWidth: '100%' },
});
