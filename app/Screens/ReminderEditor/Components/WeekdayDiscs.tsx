import { AppText } from '@Components/AppText';
import { PressableSurface, TOUCH_TARGET_STYLE } from '@Components/PressableSurface';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useFormatter } from '@Hooks/useStores';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChipGroupProps } from './ChipGroup';

const MIN_DISC_GAP = 6;

interface WeekdayDiscsProps extends Omit<ChipGroupProps<number>, 'isMultiSelect'> {
  isInvalid: boolean;
}

/** One row of day checkboxes. On a narrow screen their touch targets extend into the gutters. */
export function WeekdayDiscs({
  label,
  options,
  selectedValues,
  onPress,
  isInvalid,
}: WeekdayDiscsProps): ReactElement {
  const styles = useStyles();
  const { formatWeekday } = useFormatter();
  const contentWidth = useTheme().screenWidth - 2 * SPACING.gutter;
  const fittedSize = (contentWidth + MIN_DISC_GAP) / options.length - MIN_DISC_GAP;
  const discSize = Math.min(fittedSize, MIN_TOUCH_SIZE);
  const overflowWidth = Math.max(
    options.length * MIN_TOUCH_SIZE - contentWidth,
    MIN_TOUCH_SIZE - discSize,
  );

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, { marginHorizontal: -overflowWidth / 2 }]}
    >
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <PressableSurface
            key={option.value}
            role="checkbox"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onPress(option.value)}
            style={TOUCH_TARGET_STYLE}
          >
            <View
              style={[
                styles.disc,
                { width: discSize, height: discSize },
                isInvalid && styles.invalidDisc,
                isSelected && styles.selectedDisc,
              ]}
            >
              <AppText variant="label" color={isSelected ? 'onAccent' : 'text'}>
                {formatWeekday(option.value, 'narrow')}
              </AppText>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
  },
  invalidDisc: { borderColor: colors.dangerText },
  selectedDisc: { borderWidth: 0, backgroundColor: colors.accent },
}));
