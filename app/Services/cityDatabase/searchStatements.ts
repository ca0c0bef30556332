import type { SqlStatement } from '../SqlDatabase';
import { REGION_AND_COUNTRY_JOIN } from './cityQueries';

export const MAX_RESULT_COUNT = 50;

/** Sorts after every other character, so that it is the upper bound of a prefix range. */
const LAST_CODE_POINT = '\u{10ffff}';

const ALL_TERMS = 'cities.terms || regions.terms || countries.terms';
const AREA_SOURCES = {
  countries: 'countries CROSS JOIN regions ON country_code = code',
  regions: 'regions',
};
const LARGEST_FIRST = `ORDER BY rank LIMIT ${MAX_RESULT_COUNT}`;

/**
 * Returns the statements that select matching cities, in descending order of relevance. Each one
 * selects the `rank` of its largest matches. `words` has at least one entry.
 */
export function buildMatchStatements(words: string[]): SqlStatement[] {
  // The longest word selects the fewest index entries.
  const wordsByLength = [...words].sort((first, second) => second.length - first.length);
  const narrowedMatches = words.length > 1 ? [buildNameMatch(words, ALL_TERMS)] : [];
  return [
    buildExactCountryMatch(words),
    buildNameMatch(wordsByLength, 'cities.terms'),
    ...narrowedMatches,
    buildAreaMatch(words, 'countries'),
  ];
}

/** Returns the statements for a query that `buildMatchStatements` finds nothing for. */
export function buildFallbackStatements(words: string[]): SqlStatement[] {
  const compactQuery = words.join('');
  // "xi an" has an extra space, and "france paris" names the city last.
  const multiWordMatches =
    words.length > 1
      ? [buildNameMatch([compactQuery], ALL_TERMS), buildNameMatch([...words].reverse(), ALL_TERMS)]
      : [];
  return [
    buildCompactNameMatch(compactQuery),
    ...multiWordMatches,
    buildAreaMatch(words, 'regions'),
  ];
}

function buildExactCountryMatch(words: string[]): SqlStatement {
  return {
    sql: `SELECT rank FROM cities WHERE region_id IN (
            SELECT id FROM country_names JOIN regions USING (country_code) WHERE compact_name = ?
          ) ${LARGEST_FIRST}`,
    parameters: [words.join('')],
  };
}

/** The first word matches the city's name through the index; the others match `termsExpression`. */
function buildNameMatch(
  [firstWord, ...otherWords]: string[],
  termsExpression: string,
): SqlStatement {
  const matchingTerms = 'city_terms WHERE term BETWEEN ? AND ?';
  const parameters = [...getPrefixRange(firstWord!), ...otherWords];
  if (otherWords.length === 0) {
    return { sql: `SELECT DISTINCT rank FROM ${matchingTerms} ${LARGEST_FIRST}`, parameters };
  }
  return {
    sql: `SELECT rank FROM cities ${REGION_AND_COUNTRY_JOIN}
          WHERE rank IN (SELECT rank FROM ${matchingTerms})
            AND ${buildWordConditions(otherWords, termsExpression)} ${LARGEST_FIRST}`,
    parameters,
  };
}

/** Every word matches the terms of one row in `tableName`. */
function buildAreaMatch(words: string[], tableName: keyof typeof AREA_SOURCES): SqlStatement {
  return {
    sql: `SELECT rank FROM cities WHERE region_id IN (
            SELECT regions.id FROM ${AREA_SOURCES[tableName]}
            WHERE ${buildWordConditions(words, `${tableName}.terms`)}
          ) ${LARGEST_FIRST}`,
    parameters: words,
  };
}

/** Matches a name that was typed without its spaces, such as "newyork". */
function buildCompactNameMatch(compactQuery: string): SqlStatement {
  return {
    sql: `SELECT DISTINCT rank FROM compact_city_names WHERE compact_name BETWEEN ? AND ?
          ${LARGEST_FIRST}`,
    parameters: getPrefixRange(compactQuery),
  };
}

/** Every entry of a `terms` column follows a space, so a leading space matches a word prefix. */
function buildWordConditions(words: string[], termsExpression: string): string {
  return words.map(() => `instr(${termsExpression}, ' ' || ?)`).join(' AND ');
}

function getPrefixRange(prefix: string): string[] {
  return [prefix, prefix + LAST_CODE_POINT];
}
