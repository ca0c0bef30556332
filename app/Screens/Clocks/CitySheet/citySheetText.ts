import type { SharedTime } from '@Domain/sharedTimes';
import { getUtcOffsetMinutes } from '@Domain/timeZone';
import { getZoneAbbreviation, type ZoneTransition } from '@Domain/zoneDetails';
import {
  capitalizeText,
  formatOffsetPhrase,
  formatSignedHours,
  type Formatter,
} from '@Locales/formatter';

/** "IST · UTC+5:30", or "UTC+4" for a zone without an abbreviation. */
export function formatZoneLabel({ t }: Formatter, timeZone: string, instant: number): string {
  const offset = formatSignedHours(getUtcOffsetMinutes(timeZone, instant));
  const labels = [getZoneAbbreviation(timeZone, instant), t('citySheet.utcOffset', { offset })];
  return labels.filter(Boolean).join(' · ');
}

export function formatOffsetDifference(formatter: Formatter, differenceMinutes: number): string {
  if (differenceMinutes === 0) return formatter.t('citySheet.sameTime');
  return capitalizeText(formatOffsetPhrase(formatter, differenceMinutes));
}

export function formatTransition(formatter: Formatter, transition: ZoneTransition | null): string {
  if (!transition) return formatter.t('citySheet.noClockChange');
  const { epochDay, shiftMinutes, isDistant } = transition;
  return formatter.t(shiftMinutes > 0 ? 'citySheet.clocksForward' : 'citySheet.clocksBack', {
    duration: formatter.formatDuration(Math.abs(shiftMinutes)),
    date: formatter.formatDate(epochDay, isDistant ? 'shortWithYear' : 'dayMonth'),
  });
}

/** Returns one line per entry of `sharedTimes`. */
export function formatSharedTimes(formatter: Formatter, sharedTimes: SharedTime[]): string {
  const lines = sharedTimes.map(({ location, epochDay, minuteOfDay }) =>
    formatter.t('citySheet.sharedLine', {
      city: location.names[formatter.language],
      time: formatter.formatTime(minuteOfDay),
      date: formatter.formatDate(epochDay, 'short'),
    }),
  );
  return lines.join('\n');
}
