import {
  formatIsoDate,
  formatIsoTime,
  parseIsoDate,
  parseIsoTime,
  type WallTime,
} from '@Domain/wallTime';

/** Parses "YYYY-MM-DD HH:mm". */
export function parseWallTime(text: string) {
  return { epochDay: parseIsoDate(text.slice(0, 10)), minuteOfDay: parseIsoTime(text.slice(11)) };
}

/** Returns "YYYY-MM-DD HH:mm". */
export function formatWallTime({ epochDay, minuteOfDay }: WallTime) {
  return `${formatIsoDate(epochDay)} ${formatIsoTime(minuteOfDay)}`;
}
