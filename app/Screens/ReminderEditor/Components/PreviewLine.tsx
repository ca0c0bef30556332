import { AppText } from '@Components/AppText';
import { RADIUS, SPACING } from '@Constants/theme';
import { MINUTES_PER_DAY } from '@Domain/duration';
import { type FirePreview, getFirePreview } from '@Domain/firePreview';
import type { ReminderTiming } from '@Domain/reminder';
import type { ValidatedField } from '@Domain/reminderForm';
import { getIsoWeekday } from '@Domain/wallTime';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import { capitalizeText, type Formatter } from '@Locales/formatter';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useErrorMessage } from '../hooks/useErrorMessage';

/** Beyond this distance a weekday is ambiguous, so the preview shows dates. */
const MAX_WEEKDAY_DISTANCE_MINUTES = 6 * MINUTES_PER_DAY;

interface PreviewLineProps {
  timing: ReminderTiming;
  /** The first field that prevents `timing` from firing, if any. */
  invalidField: ValidatedField | undefined;
  cityName: string;
  isPaused: boolean;
  /** True in the footer; false shows a card for the scrolling form. */
  isPinned: boolean;
}

/** Shows the next occurrence of the reminder, in its zone and in the user's. */
export function PreviewLine({
  timing,
  invalidField,
  cityName,
  isPaused,
  isPinned,
}: PreviewLineProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { t, formatTime, formatCountdown } = formatter;
  const getErrorMessage = useErrorMessage();
  const now = useDeviceStore((state) => state.now);
  const userTimeZone = useDeviceStore((state) => state.timeZone);
  const preview = invalidField ? null : getFirePreview(timing, now, userTimeZone);
  const textStyle = isPinned && styles.centered;

  function formatDetails(firePreview: FirePreview): string {
    const days = formatFireDays(firePreview, formatter);
    const status = isPaused
      ? t('editor.preview.paused')
      : formatCountdown(firePreview.remainingMinutes);
    return `${capitalizeText(days)} · ${status}`;
  }

  return (
    <View accessible testID="reminder-preview" style={[styles.lines, !isPinned && styles.card]}>
      <AppText variant="label" weight="semibold" style={textStyle}>
        {preview ? formatFireTimes(preview, cityName, formatter) : t('editor.preview.noOccurrence')}
      </AppText>
      <AppText variant="secondary" color={isPinned ? 'secondaryText' : 'text'} style={textStyle}>
        {preview ? formatDetails(preview) : getErrorMessage(invalidField ?? 'onceDate')}
      </AppText>
      {preview && preview.skippedMinuteOfDay !== null && (
        <AppText variant="secondary" color="warningText" style={textStyle}>
          {t('editor.preview.skippedTime', { time: formatTime(preview.skippedMinuteOfDay) })}
        </AppText>
      )}
    </View>
  );
}

function formatFireTimes(
  { zoneTime, userTime }: FirePreview,
  city: string,
  { t, formatTime }: Formatter,
): string {
  const time = formatTime(zoneTime.minuteOfDay);
  if (zoneTime.epochDay === userTime.epochDay && zoneTime.minuteOfDay === userTime.minuteOfDay) {
    return t('editor.preview.firesInUserTime', { time, city });
  }
  return t('editor.preview.fires', { time, city, userTime: formatTime(userTime.minuteOfDay) });
}

function formatFireDays(
  { zoneTime, userTime, remainingMinutes }: FirePreview,
  { t, formatDate, formatWeekday }: Formatter,
): string {
  if (zoneTime.epochDay === userTime.epochDay) return formatDate(zoneTime.epochDay, 'full');

  const isDistant = remainingMinutes > MAX_WEEKDAY_DISTANCE_MINUTES;
  const [day, userDay] = [zoneTime, userTime].map(({ epochDay }) =>
    isDistant ? formatDate(epochDay, 'short') : formatWeekday(getIsoWeekday(epochDay), 'long'),
  );
  return t('editor.preview.differentDays', { day, userDay });
}

const useStyles = createThemedStyles((colors) => ({
  lines: { gap: 2 },
  card: {
    marginTop: SPACING.gap,
    paddingHorizontal: SPACING.cardInset,
    paddingVertical: SPACING.medium,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSurface,
  },
  centered: { textAlign: 'center' },
}));
