import { APOSTROPHE_PATTERN, getCompactText, getSearchWords } from '@Domain/search/searchText';

import type { SourceCity } from './sourceData';

const WORD_SYNONYMS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['st', 'saint'],
  ['sainte', 'ste'],
  ['ste', 'sainte'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

const GERMAN_SPEAKING_COUNTRY_CODES = ['AT', 'CH', 'DE'];

/**
 * Returns the search words of `names` and their synonyms. "L'Aquila" gives "laquila" and "aquila".
 * A term that is a prefix of another one is omitted, because it adds no match.
 */
export function getTerms(names: string[]): string[] {
  const words = names.flatMap((name) => [
    ...getSearchWords(name),
    ...getSearchWords(name.replace(APOSTROPHE_PATTERN, ' ')).filter((word) => word.length > 2),
  ]);
  const terms = [...new Set([...words, ...words.flatMap((word) => WORD_SYNONYMS.get(word) ?? [])])];
  return terms.filter(
    (term) => !terms.some((otherTerm) => otherTerm !== term && otherTerm.startsWith(term)),
  );
}

/** Adds the German transcription of umlauts, such as "Muenchen", to the names of `city`. */
export function getCityTerms({ searchNames, countryCode }: SourceCity): string[] {
  const transcriptions = GERMAN_SPEAKING_COUNTRY_CODES.includes(countryCode)
    ? searchNames.map((name) => name.replace(/[äöü]/gi, '$&e'))
    : [];
  return getTerms([...searchNames, ...transcriptions]);
}

/** Returns the names of several words, without their separators. */
export function getCompactCityNames({ searchNames }: SourceCity): string[] {
  return searchNames.filter((name) => getSearchWords(name).length > 1).map(getCompactText);
}

/** Returns the value of a `terms` column, in which every term follows a space. */
export function joinTerms(terms: string[]): string {
  return terms.map((term) => ` ${term}`).join('');
}
