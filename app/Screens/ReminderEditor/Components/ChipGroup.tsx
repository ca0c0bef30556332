import { Chip } from '@Components/Chip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValues: Value[];
  onPress(value: Value): void;
  isMultiSelect?: boolean;
}

/** Wrapping chips that act as radio buttons or checkboxes. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValues,
  onPress,
  isMultiSelect = false,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role={isMultiSelect ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={isMultiSelect ? 'checkbox' : 'radio'}
          label={option.label}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding of the chips' touch targets.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5, marginVertical: -3 },
});
