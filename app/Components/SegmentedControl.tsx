import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isLargeText && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'onAccent' : 'text'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADIUS.control, backgroundColor: colors.surface },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.tiny },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.tile,
  },
  selected: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
}));
