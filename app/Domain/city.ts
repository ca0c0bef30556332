import type { Language } from './language';

export type LocalizedNames = Record<Language, string>;

/** What a clock row or a reminder displays: a city, UTC, or a zone that has no city. */
export interface ClockLocation {
  /** Null for a zone that has no city in the city database. */
  id: number | null;
  names: LocalizedNames;
  /** Null for UTC and for a zone without a city; these show a globe instead of a flag. */
  countryCode: string | null;
  countryNames: LocalizedNames;
  population: number;
  timeZone: string;
}

export interface City extends ClockLocation {
  id: number;
  /** Not localized; can be empty. */
  regionName: string;
}

/** UTC is saved and synced like a city. Its id is below every id of the city database. */
export const UTC_CITY: City = {
  id: 1,
  names: buildUniformNames('UTC'),
  countryCode: null,
  countryNames: {
    en: 'Universal time',
    ru: 'Всемирное время',
    es: 'Tiempo universal',
    fr: 'Temps universel',
  },
  regionName: '',
  population: 0,
  timeZone: 'UTC',
};

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function getFlagEmoji(countryCode: string): string {
  return String.fromCodePoint(
    ...[...countryCode].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

/** Returns a location named after the last segment of `timeZone`, for a zone without a city. */
export function buildZoneLocation(timeZone: string): ClockLocation {
  const name = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return {
    id: null,
    names: buildUniformNames(name),
    countryCode: null,
    countryNames: buildUniformNames(''),
    population: 0,
    timeZone,
  };
}

/** Returns the city of `cityId`, or the zone itself if `citiesById` lacks that id. */
export function resolveLocation(
  { cityId, timeZone }: { cityId: number | null; timeZone: string },
  citiesById: ReadonlyMap<number, City>,
): ClockLocation {
  const city = cityId === null ? undefined : citiesById.get(cityId);
  return city ?? buildZoneLocation(timeZone);
}

function buildUniformNames(name: string): LocalizedNames {
  return { en: name, ru: name, es: name, fr: name };
}
