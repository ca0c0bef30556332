import { AppText } from '@Components/AppText';
import { ScreenHeader } from '@Components/ScreenHeader';
import { RADIUS, SPACING } from '@Constants/theme';
import { getShiftedInstant, isTimeShifted, type TimeShift } from '@Domain/timeShift';
import { getWallTime, type WallTime } from '@Domain/wallTime';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import { capitalizeText } from '@Locales/formatter';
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
  const { formatDate } = useFormatter();
  const now = useDeviceStore((state) => state.now);
  const userTimeZone = useDeviceStore((state) => state.timeZone);
  const shift = useTimeShiftStore((state) => state.shift);
  const wallTime = getWallTime(getShiftedInstant(shift, now), userTimeZone);

  if (isTimeShifted(shift)) return <ShiftNotice {...shift} {...wallTime} />;
  return (
    <AppText variant="secondary" color="secondaryText" style={styles.date}>
      {capitalizeText(formatDate(wallTime.epochDay, 'full'))}
    </AppText>
  );
}

function ShiftNotice({
  baseInstant,
  offsetMinutes,
  epochDay,
  minuteOfDay,
}: TimeShift & WallTime): ReactElement {
  const styles = useStyles();
  const { t, formatDate, formatDuration, formatTime } = useFormatter();
  const date = useMemo(() => formatDate(epochDay, 'short'), [formatDate, epochDay]);
  const relativeKey = offsetMinutes > 0 ? 'clocks.header.ahead' : 'clocks.header.behind';
  return (
    <View style={styles.notice}>
      <AppText variant="secondary" weight="medium" color="onAccent">
        {baseInstant === null
          ? t(relativeKey, { date, duration: formatDuration(Math.abs(offsetMinutes)) })
          : t('clocks.header.fixed', { date, time: formatTime(minuteOfDay) })}
      </AppText>
    </View>
  );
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
