import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/ru';

import type { DayPhase } from '@Domain/dayPhase';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_DAY } from '@Domain/duration';
import type { Language } from '@Domain/language';
import { formatIsoTime, getYear, padTwoDigits } from '@Domain/wallTime';
import { memoize } from '@Utils/memoize';
import type { TFunction } from 'i18next';
import moment from 'moment';

import type { AppMessages } from './messages';

// Importing a locale makes it the global locale of moment.
moment.locale('en');

type DateStyle = keyof AppMessages['format']['datePatterns'];
type WeekdayStyle = 'long' | 'short' | 'narrow';

interface TimeParts {
  digits: string;
  /** The AM or PM label, or null on a 24-hour clock. */
  period: string | null;
}

/** Formats values for one language and hour cycle. Labels used per slider step are cached. */
export interface Formatter {
  language: Language;
  uses24HourClock: boolean;
  t: TFunction;
  getTimeParts(minuteOfDay: number): TimeParts;
  /** "14:20" or "2:20 PM". */
  formatTime(minuteOfDay: number): string;
  /** "+5:30 h", "−0:15 h", "+14 h" or "Same time". */
  formatOffset(offsetMinutes: number): string;
  /** "+1 day", "−2 days", or an empty string for 0. */
  formatDayDifference(dayDifference: number): string;
  formatPhase(phase: DayPhase): string;
  /** "15 min", "1 h", "4 h 40 min". */
  formatDuration(minuteCount: number): string;
  /** "in 4 h 40 min"; from 48 h, "in 4 days". */
  formatCountdown(minuteCount: number): string;
  /** In mid-sentence case; apply `capitalizeText` where the date starts a line. */
  formatDate(epochDay: number, style: DateStyle): string;
  formatWeekday(isoWeekday: number, style: WeekdayStyle): string;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatter(
  t: TFunction,
  language: Language,
  uses24HourClock: boolean,
): Formatter {
  const getTimeParts = memoize((minuteOfDay: number): TimeParts => {
    if (uses24HourClock) return { digits: formatIsoTime(minuteOfDay), period: null };
    const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
    return {
      digits: `${hour % 12 || 12}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`,
      period: getPeriodLabel(hour < 12),
    };
  });
  const getPeriodLabel = memoize((isAm: boolean) => t(isAm ? 'format.am' : 'format.pm'));

  function formatTime(minuteOfDay: number): string {
    const { digits, period } = getTimeParts(minuteOfDay);
    return period === null ? digits : preventLineBreaks(`${digits} ${period}`);
  }

  function formatOffset(offsetMinutes: number): string {
    if (offsetMinutes === 0) return t('format.sameTime');
    return t('format.hours', { value: formatSignedHours(offsetMinutes) });
  }

  function formatDayDifference(dayDifference: number): string {
    if (dayDifference === 0) return '';
    return formatSign(dayDifference) + t('format.days', { count: Math.abs(dayDifference) });
  }

  function formatDuration(minuteCount: number): string {
    const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = minuteCount % MINUTES_PER_HOUR;
    const hourText = preventLineBreaks(t('format.hours', { value: hours }));
    const minuteText = preventLineBreaks(t('format.minutes', { value: minutes }));
    if (hours === 0) return minuteText;
    return minutes === 0 ? hourText : `${hourText} ${minuteText}`;
  }

  function formatCountdown(minuteCount: number): string {
    const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
    const duration =
      dayCount >= 2 ? t('format.days', { count: dayCount }) : formatDuration(minuteCount);
    return t('format.countdown', { duration });
  }

  function formatDate(epochDay: number, style: DateStyle): string {
    const date = moment.utc(epochDay * MS_PER_DAY).locale(language);
    return date.format(t(`format.datePatterns.${style}`));
  }

  function formatWeekday(isoWeekday: number, style: WeekdayStyle): string {
    const date = moment.utc(0).locale(language).isoWeekday(isoWeekday);
    if (style === 'long') return date.format('dddd');
    return style === 'short' ? date.format('ddd') : capitalizeText(date.format('dd'));
  }

  return {
    language,
    uses24HourClock,
    t,
    getTimeParts,
    formatTime,
    formatOffset: memoize(formatOffset),
    formatDayDifference: memoize(formatDayDifference),
    formatPhase: memoize((phase: DayPhase) => t(`format.phases.${phase}`)),
    formatDuration,
    formatCountdown,
    formatDate,
    formatWeekday,
  };
}

/** "Monday, 11 January", with the year if it differs from the year of `currentEpochDay`. */
export function formatFullDate(
  { formatDate }: Formatter,
  epochDay: number,
  currentEpochDay: number,
): string {
  const isCurrentYear = getYear(epochDay) === getYear(currentEpochDay);
  return capitalizeText(formatDate(epochDay, isCurrentYear ? 'full' : 'fullWithYear'));
}

/** "14 h ahead of you" or "3 h behind you", for a nonzero `differenceMinutes`. */
export function formatOffsetPhrase(
  { t, formatDuration }: Formatter,
  differenceMinutes: number,
): string {
  const duration = formatDuration(Math.abs(differenceMinutes));
  return t(differenceMinutes > 0 ? 'clocks.row.ahead' : 'clocks.row.behind', { duration });
}

/** "+5:30", "−0:15" or "+14". */
export function formatSignedHours(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
  return `${formatSign(offsetMinutes)}${hours}${minutes === 0 ? '' : `:${padTwoDigits(minutes)}`}`;
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

function formatSign(value: number): string {
  return value < 0 ? '−' : '+';
}
