const DIACRITIC_PATTERN = /[\u0300-\u036f\u064b-\u065f]/g;
export const APOSTROPHE_PATTERN = /['`´‘’ʻʼʾʿ]/g;
/** Spaces and punctuation of every script in the city data. "%" and "_" are ordinary text. */
const SEPARATOR_PATTERN = /[^0-9a-z%_\u00c0-\uffff]|[\u060c\u2000-\u206f\u2212\u3000-\u3003\ufeff]/;

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/**
 * Returns the words of `text` in lower case, without diacritics, apostrophes or punctuation.
 * The city database is indexed with this function: run `npm run build:cities` after changing it.
 */
export function getSearchWords(text: string): string[] {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]!)
    .split(SEPARATOR_PATTERN)
    .filter((word) => word !== '');
}

/** Returns the search words of `text` without separators: "New York" gives "newyork". */
export function getCompactText(text: string): string {
  return getSearchWords(text).join('');
}
