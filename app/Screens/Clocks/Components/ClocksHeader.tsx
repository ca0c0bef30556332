import { AppText } from '@Components/AppText';
import { ScreenHeader } from '@Components/ScreenHeader';
import { RADIUS, SPACING } from '@Constants/theme';
import { getShiftedInstant, isTimeShifted, type TimeShift } from '@Domain/timeShift';
import { getWallTime } from '@Domain/wallTime';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import { capitalizeText, type Formatter } from '@Locales/formatter';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useTimeShiftStore } from '../ClocksContext';

export function ClocksHeader(): ReactElement {
  const { t } = useFormatter();
  return <ScreenHeader title={t('common.tabs.clocks')} subtitle={<DateLine />} hasThemeSwitch />;
}

/** Today's date, or a filled notice while the rows show another time than the present. */
function DateLine(): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const now = useDeviceStore((state) => state.now);
  const userTimeZone = useDeviceStore((state) => state.timeZone);
  const shift = useTimeShiftStore((state) => state.shift);
  const isShifted = isTimeShifted(shift);
  const { epochDay, minuteOfDay } = getWallTime(getShiftedInstant(shift, now), userTimeZone);
  const date = useMemo(
    () => formatter.formatDate(epochDay, isShifted ? 'short' : 'full'),
    [formatter, epochDay, isShifted],
  );

  if (!isShifted) {
    return (
      <AppText variant="secondary" color="secondaryText" style={styles.date}>
        {capitalizeText(date)}
      </AppText>
    );
  }
  return (
    <View style={styles.notice}>
      <AppText variant="secondary" weight="medium" color="onAccent">
        {formatShiftNotice(shift, date, minuteOfDay, formatter)}
      </AppText>
    </View>
  );
}

function formatShiftNotice(
  shift: TimeShift,
  date: string,
  minuteOfDay: number,
  formatter: Formatter,
): string {
  if (shift.baseInstant !== null) {
    const time = formatter.formatTime(minuteOfDay);
    return formatter.t('clocks.header.fixed', { date, time });
  }
  const duration = formatter.formatDuration(Math.abs(shift.offsetMinutes));
  const key = shift.offsetMinutes > 0 ? 'clocks.header.ahead' : 'clocks.header.behind';
  return formatter.t(key, { duration, date });
}

// Both lines have the same height, so the list does not move when the slider does.
const useStyles = createThemedStyles((colors) => ({
  date: { paddingVertical: 2 },
  notice: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.gap,
    paddingVertical: 2,
    borderRadius: RADIUS.tile + 1,
    backgroundColor: colors.accent,
  },
}));
