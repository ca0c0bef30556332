import type { SqlStatement } from '../SqlDatabase';
import { REGION_AND_COUNTRY_JOIN } from './cityQueries';

export const MAX_RESULT_COUNT = 50;

/** Sorts after every other character, so that it is the upper bound of a prefix range. */
const LAST_CODE_POINT = '\u{10ffff}';

const ALL_TERMS = 'cities.terms || regions.terms || countries.terms';
const LARGEST_FIRST = `ORDER BY rank LIMIT ${MAX_RESULT_COUNT}`;

/**
 * Returns the statements that select matching cities, in descending order of relevance. Each one
 * selects the `rank` of its largest matches. `words` has at least one entry.
 */
export function buildMatchStatements(words: string[]): SqlStatement[] {
  const narrowedMatches = words.length > 1 ? [buildNameMatch(words, ALL_TERMS)] : [];
  return [
    buildExactCountryMatch(words),
    buildNameMatch(words, 'cities.terms'),
    ...narrowedMatches,
    buildAreaMatch(words, 'countries'),
  ];
}

/** Returns the statements for a query without any other match, such as "newyork" or "hawaii". */
export function buildFallbackStatements(words: string[]): SqlStatement[] {
  return [buildCompactNameMatch(words), buildAreaMatch(words, 'regions')];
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
  const termMatch = 'city_terms WHERE term BETWEEN ? AND ?';
  const range = getPrefixRange(firstWord!);
  if (otherWords.length === 0) {
    return { sql: `SELECT DISTINCT rank FROM ${termMatch} ${LARGEST_FIRST}`, parameters: range };
  }
  return {
    sql: `SELECT rank FROM cities ${REGION_AND_COUNTRY_JOIN}
          WHERE rank IN (SELECT rank FROM ${termMatch})
            AND ${buildWordConditions(otherWords, termsExpression)} ${LARGEST_FIRST}`,
    parameters: [...range, ...otherWords],
  };
}

/** The first word matches the name of a row in `tableName`; the others match any term. */
function buildAreaMatch(words: string[], tableName: 'countries' | 'regions'): SqlStatement {
  return {
    sql: `SELECT rank FROM cities ${REGION_AND_COUNTRY_JOIN}
          WHERE region_id IN (
            SELECT regions.id FROM countries CROSS JOIN regions ON country_code = code
            WHERE instr(${tableName}.terms, ' ' || ?)
          ) AND ${buildWordConditions(words, ALL_TERMS)} ${LARGEST_FIRST}`,
    parameters: [words[0]!, ...words],
  };
}

function buildCompactNameMatch(words: string[]): SqlStatement {
  return {
    sql: `SELECT DISTINCT rank FROM compact_city_names WHERE compact_name BETWEEN ? AND ?
          ${LARGEST_FIRST}`,
    parameters: getPrefixRange(words.join('')),
  };
}

/** Every entry of a `terms` column follows a space, so a leading space matches a word prefix. */
function buildWordConditions(words: string[], termsExpression: string): string {
  return words.map(() => `instr(${termsExpression}, ' ' || ?)`).join(' AND ');
}

function getPrefixRange(prefix: string): string[] {
  return [prefix, prefix + LAST_CODE_POINT];
}
