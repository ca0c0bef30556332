import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { PressableSurface } from '@Components/PressableSurface';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { MS_PER_DAY } from '@Domain/duration';
import { listWeekdays } from '@Domain/wallTime';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useFormatter } from '@Hooks/useStores';
import { capitalizeText } from '@Locales/formatter';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PICKER_LABELS } from './pickerLabels';

const ISO_WEEKDAYS = listWeekdays(1);
/** Narrow enough that every cell, with one digit or two, gets the smallest large-text scale. */
const CELL_TEXT_WIDTH = 12;

interface MonthCalendarProps {
  selectedEpochDay: number;
  minimumEpochDay?: number;
  onSelect(epochDay: number): void;
}

export function MonthCalendar({
  selectedEpochDay,
  minimumEpochDay = -Infinity,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const labels = PICKER_LABELS[formatter.language];
  const [month, setMonth] = useState(() =>
    moment.utc(selectedEpochDay * MS_PER_DAY).startOf('month'),
  );
  const firstEpochDay = month.valueOf() / MS_PER_DAY;
  const epochDays = Array.from(
    { length: month.daysInMonth() },
    (_, index) => firstEpochDay + index,
  );

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="cardTitle" availableWidth={150} style={styles.title}>
          {capitalizeText(formatter.formatDate(firstEpochDay, 'monthYear'))}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label={labels.previousMonth}
          onPress={() => setMonth(month.clone().subtract(1, 'month'))}
        />
        <IconButton
          icon={ChevronRight}
          label={labels.nextMonth}
          onPress={() => setMonth(month.clone().add(1, 'month'))}
        />
      </View>
      <View style={styles.grid}>
        {ISO_WEEKDAYS.map((weekday) => (
          <View key={weekday} aria-hidden style={styles.cell}>
            <AppText variant="marker" color="secondaryText" availableWidth={CELL_TEXT_WIDTH}>
              {formatter.formatWeekday(weekday, 'narrow')}
            </AppText>
          </View>
        ))}
        <View style={{ width: `${((month.isoWeekday() - 1) * 100) / 7}%` }} />
        {epochDays.map((epochDay, index) => {
          const isSelected = epochDay === selectedEpochDay;
          return (
            <PressableSurface
              key={epochDay}
              role="radio"
              aria-label={formatter.formatDate(epochDay, 'fullWithYear')}
              aria-checked={isSelected}
              disabled={epochDay < minimumEpochDay}
              onPress={() => onSelect(epochDay)}
              style={styles.cell}
            >
              <View style={[styles.disc, isSelected && styles.selectedDisc]}>
                <AppText color={isSelected ? 'onAccent' : 'text'} availableWidth={CELL_TEXT_WIDTH}>
                  {String(index + 1)}
                </AppText>
              </View>
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: SPACING.medium },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: SPACING.gap },
  cell: { width: '14.28%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedDisc: { backgroundColor: colors.accent },
}));
