import { Chip } from '@Components/Chip';
import { useTheme } from '@Contexts/ThemeContext';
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
  const { isLargeText } = useTheme();
  return (
    <View role={isMultiSelect ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={isMultiSelect ? 'checkbox' : 'radio'}
          label={option.label}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
          style={[styles.chip, !isLargeText && styles.halfRow]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin offsets the padding of the chips' touch targets.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5, marginVertical: -3 },
  chip: { flexGrow: 1 },
  halfRow: { maxWidth: '50%' },
});
