import { UTC_CITY } from '../city';
import { getCompactText } from './searchText';

interface AbbreviationMatch {
  abbreviation: string;
  /** In descending order of how commonly `abbreviation` refers to the zone. */
  timeZones: string[];
}

/** Few enough that the first match by name stays visible above the keyboard. */
export const MAX_ABBREVIATION_CITY_COUNT = 4;

const CENTRAL_EUROPE_ZONES = ['Europe/Berlin', 'Europe/Madrid', 'Europe/Rome', 'Europe/Paris'];

/** An abbreviation can be ambiguous, and can have an entry for each of its meanings. */
export const ABBREVIATION_GROUPS: [abbreviations: string[], timeZones: string[]][] = [
  [['PT', 'PST', 'PDT'], ['America/Los_Angeles']],
  [['MT', 'MST', 'MDT'], ['America/Denver']],
  [['MST'], ['America/Phoenix']],
  [['CT', 'CST', 'CDT'], ['America/Chicago']],
  [['CST'], ['America/Mexico_City', 'Asia/Shanghai']],
  [
    ['ET', 'EST', 'EDT'],
    ['America/New_York', 'America/Toronto'],
  ],
  [['AST', 'ADT'], ['America/Halifax']],
  [['AST'], ['America/Santo_Domingo', 'America/Puerto_Rico']],
  [['NST', 'NDT'], ['America/St_Johns']],
  [['AKST', 'AKDT'], ['America/Anchorage']],
  [['HST'], ['Pacific/Honolulu']],
  [['BRT'], ['America/Sao_Paulo']],
  [['GMT', 'BST'], ['Europe/London']],
  [['GMT'], ['Africa/Abidjan', 'Africa/Accra', 'Europe/Dublin']],
  [
    ['WET', 'WEST'],
    ['Europe/Lisbon', 'Atlantic/Canary'],
  ],
  [['CET', 'CEST'], CENTRAL_EUROPE_ZONES],
  [
    ['EET', 'EEST'],
    ['Africa/Cairo', 'Europe/Kyiv', 'Europe/Bucharest', 'Europe/Athens'],
  ],
  [['MSK', 'МСК'], ['Europe/Moscow']],
  [['WAT'], ['Africa/Lagos', 'Africa/Kinshasa']],
  [['CAT'], ['Africa/Lusaka', 'Africa/Harare', 'Africa/Maputo']],
  [['EAT'], ['Africa/Nairobi', 'Africa/Dar_es_Salaam', 'Africa/Addis_Ababa']],
  [['SAST'], ['Africa/Johannesburg']],
  [['GST'], ['Asia/Dubai']],
  [['PKT'], ['Asia/Karachi']],
  [['IST'], ['Asia/Kolkata', 'Asia/Jerusalem', 'Europe/Dublin']],
  [['IDT'], ['Asia/Jerusalem']],
  [['ICT'], ['Asia/Bangkok', 'Asia/Ho_Chi_Minh']],
  [['WIB'], ['Asia/Jakarta']],
  [['SGT'], ['Asia/Singapore']],
  [['HKT'], ['Asia/Hong_Kong']],
  [['PHT'], ['Asia/Manila']],
  [['KST'], ['Asia/Seoul']],
  [['JST'], ['Asia/Tokyo']],
  [['AWST'], ['Australia/Perth']],
  [['ACST', 'ACDT'], ['Australia/Adelaide']],
  [['ACST'], ['Australia/Darwin']],
  [
    ['AET', 'AEST', 'AEDT'],
    ['Australia/Sydney', 'Australia/Melbourne'],
  ],
  [['AEST'], ['Australia/Brisbane']],
  [['NZT', 'NZST', 'NZDT'], ['Pacific/Auckland']],
];

const UTC_NAMES = [
  'UTC',
  'GMT',
  'UTC+0',
  'GMT+0',
  'Zulu',
  'Coordinated Universal Time',
  'Greenwich Mean Time',
  ...Object.values(UTC_CITY.countryNames),
].map(getCompactText);

/** Returns true if `query` is a complete name of UTC. */
export function isUtcQuery(query: string): boolean {
  return UTC_NAMES.includes(getCompactText(query));
}

/** Returns the zones that use `query` as their abbreviation, or null if there are none. */
export function matchAbbreviation(query: string): AbbreviationMatch | null {
  const abbreviation = getCompactText(query).toUpperCase();
  const timeZones = ABBREVIATION_GROUPS.flatMap(([abbreviations, groupZones]) =>
    abbreviations.includes(abbreviation) ? groupZones : [],
  );
  return timeZones.length > 0 ? { abbreviation, timeZones } : null;
}

/** Takes the first city of every zone, then the second of every zone, up to the maximum count. */
export function selectAbbreviationCities<Item>(citiesByZone: Item[][]): Item[] {
  return Array.from({ length: MAX_ABBREVIATION_CITY_COUNT }, (_, cityIndex) =>
    citiesByZone.flatMap((cities) => cities[cityIndex] ?? []),
  )
    .flat()
    .slice(0, MAX_ABBREVIATION_CITY_COUNT);
}
