import { readFileSync } from 'node:fs';

import type { LocalizedNames } from '@Domain/city';
import { type Language, LANGUAGES } from '@Domain/language';

import { readProjectFile } from '../projectFiles';

export interface SourceCity {
  id: number;
  /** Index in descending order of population. */
  rank: number;
  /** A name is empty if it is unknown or equal to the English one. */
  names: LocalizedNames;
  searchNames: string[];
  countryCode: string;
  regionName: string;
  latitude: number;
  longitude: number;
  population: number;
  timeZone: string;
}

interface SourceCountry {
  code: string;
  names: LocalizedNames;
  searchNames: string[];
}

type RegionAbbreviationRow = Record<'country_code' | 'region_name' | 'abbreviation', string>;

const CITY_COLUMNS = [
  'id',
  'name',
  'ascii_name',
  'country_code',
  'region_name',
  'latitude',
  'longitude',
  'population',
  'time_zone',
  'name_ru',
  'name_es',
  'name_fr',
  'aliases',
] as const;

/** Returns the rows of data/cities.tsv in descending order of population. */
export function readCities(): SourceCity[] {
  return readTable('cities.tsv', CITY_COLUMNS)
    .sort((first, second) => Number(second.population) - Number(first.population))
    .map((row, rank) => {
      const names = { en: row.name, ru: row.name_ru, es: row.name_es, fr: row.name_fr };
      return {
        id: Number(row.id),
        rank,
        names,
        searchNames: [...Object.values(names), row.ascii_name, ...row.aliases.split('|')],
        countryCode: row.country_code,
        regionName: row.region_name,
        latitude: Number(row.latitude),
        longitude: Number(row.longitude),
        population: Number(row.population),
        timeZone: row.time_zone,
      };
    });
}

export function readCountries(countryCodes: string[]): SourceCountry[] {
  const aliasRows = readTable('countryAliases.tsv', ['country_code', 'aliases']);
  const territories = mapLanguages(readTerritoryNames);

  return countryCodes.map((code) => {
    const names = mapLanguages((language) => {
      const key = usesShortName(code, language) ? `${code}-alt-short` : code;
      const name = territories[language][key];
      if (!name) throw new RangeError(`CLDR has no territory "${key}" in language "${language}"`);
      return name;
    });
    const aliases = aliasRows.find((row) => row.country_code === code)?.aliases.split('|') ?? [];
    const variants = LANGUAGES.flatMap(
      (language) => territories[language][`${code}-alt-variant`] ?? [],
    );
    const shortName = territories.en[`${code}-alt-short`] ?? names.en;
    const searchNames = [...Object.values(names), territories.ru[code]!, shortName];
    return { code, names, searchNames: [...searchNames, ...variants, ...aliases] };
  });
}

export function readRegionAbbreviations(): RegionAbbreviationRow[] {
  return readTable('regionAbbreviations.tsv', ['country_code', 'region_name', 'abbreviation']);
}

function usesShortName(countryCode: string, language: Language): boolean {
  return ['HK', 'MO', 'PS'].includes(countryCode) || (countryCode === 'US' && language === 'ru');
}

function readTerritoryNames(language: Language): Record<string, string> {
  const filePath = require.resolve(`cldr-localenames-full/main/${language}/territories.json`);
  return JSON.parse(readFileSync(filePath, 'utf8')).main[language].localeDisplayNames.territories;
}

function mapLanguages<Value>(getValue: (language: Language) => Value): Record<Language, Value> {
  return { en: getValue('en'), ru: getValue('ru'), es: getValue('es'), fr: getValue('fr') };
}

/** Reads an unquoted TSV file whose first line is a header. */
function readTable<Column extends string>(
  fileName: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  const lines = readProjectFile('data', fileName).split(/\r?\n/);
  return lines
    .slice(1)
    .filter((line) => line !== '')
    .map((line) => {
      const fields = line.split('\t');
      if (fields.length !== columns.length) {
        throw new RangeError(
          `A row of ${fileName} must have ${columns.length} fields, received ${fields.length}: "${line}"`,
        );
      }
      const entries = columns.map((column, index) => [column, fields[index]]);
      return Object.fromEntries(entries) as Record<Column, string>;
    });
}
