import { getLeadMinutes } from '@Domain/occurrences';
import type { ReminderTiming } from '@Domain/reminder';
import { getIsoWeekday, getWallTime, getYear, listWeekdays } from '@Domain/wallTime';
import { capitalizeText, type Formatter } from '@Locales/formatter';

const MAX_WEEKDAY_DISTANCE = 6;

/** Returns for example "Weekdays · 15 min before", or the custom days from `firstWeekday` on. */
export function formatRepeatSummary(
  timing: ReminderTiming,
  firstWeekday: number,
  { t, formatWeekday, formatDuration }: Formatter,
): string {
  const repeatText =
    timing.repeat === 'custom'
      ? listWeekdays(firstWeekday)
          .filter((weekday) => timing.customDays.includes(weekday))
          .map((weekday) => formatWeekday(weekday, 'short'))
          .join(', ')
      : t(`reminders.repeat.${timing.repeat}`);
  const leadMinutes = getLeadMinutes(timing);
  const leadText =
    leadMinutes > 0 && t('reminders.leadTime', { duration: formatDuration(leadMinutes) });
  return capitalizeText([repeatText, leadText].filter(Boolean).join(' · '));
}

/** Returns the weekday of `instant` in `timeZone`, or its date if past or over six days away. */
export function formatFireDay(
  instant: number,
  timeZone: string,
  now: number,
  { formatDate, formatWeekday }: Formatter,
): string {
  const { epochDay } = getWallTime(instant, timeZone);
  const todayEpochDay = getWallTime(now, timeZone).epochDay;
  if (instant > now && epochDay - todayEpochDay <= MAX_WEEKDAY_DISTANCE) {
    return formatWeekday(getIsoWeekday(epochDay), 'short');
  }
  const isSameYear = getYear(epochDay) === getYear(todayEpochDay);
  return formatDate(epochDay, isSameYear ? 'shortDayMonth' : 'shortWithYear');
}
