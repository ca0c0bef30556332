import { formatIsoDate, formatIsoTime, type WallTime } from '../wallTime';

const MAX_LINE_OCTETS = 75;
const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

/** Escapes a TEXT value and removes the control characters and unpaired surrogates it cannot hold. */
export function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u0085\u2028\u2029]/g, '\\n')
    .replace(/(?!\t)[\p{Cc}\p{Cs}]/gu, '');
}

/** Quotes a parameter value only if it contains a delimiter. */
export function quoteParameter(value: string): string {
  return /[:;,]/.test(value) ? `"${value}"` : value;
}

/** Returns a DATE-TIME value without a zone, for example "20270506T180000". */
export function formatDateTime({ epochDay, minuteOfDay }: WallTime): string {
  return `${formatIsoDate(epochDay)}T${formatIsoTime(minuteOfDay)}00`.replace(/[-:]/g, '');
}

/** Returns a DATE-TIME value in UTC, for example "20270506T160000Z". */
export function formatUtcDateTime(instant: number): string {
  return new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
}

/** Returns a UTC-OFFSET value, for example "+0530". */
export function formatOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '-' : '+';
  return sign + formatIsoTime(Math.abs(offsetMinutes)).replace(':', '');
}

export function getWeekdayCode(isoWeekday: number): string {
  return WEEKDAY_CODES[isoWeekday - 1]!;
}

export function buildComponent(name: string, contentLines: string[]): string[] {
  return [`BEGIN:${name}`, ...contentLines, `END:${name}`];
}

/** Folds each line and terminates it with CRLF. */
export function serializeLines(contentLines: string[]): string {
  return contentLines.map((line) => `${foldLine(line)}\r\n`).join('');
}

/** Breaks `line` between code points. The leading space of a continuation counts as one octet. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let octetCount = 0;
  for (const codePoint of line) {
    const codePointOctetCount = encoder.encode(codePoint).length;
    if (octetCount + codePointOctetCount > MAX_LINE_OCTETS) {
      foldedLine += '\r\n ';
      octetCount = 1;
    }
    foldedLine += codePoint;
    octetCount += codePointOctetCount;
  }
  return foldedLine;
}
