import { getCompactText, getSearchWords } from './searchText';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits after each space, hyphen, full stop, slash or opening parenthesis. */
const WORD_PATTERN = /[^\s\-./(]*[\s\-./(]*/g;

/** A combining mark stays in the segment of its base letter. */
const DIACRITIC_START_PATTERN = /^[\u0300-\u036f]/;

/** Splits `text` so that the word prefixes which `query` matches are segments of their own. */
export function splitTextByMatches(text: string, query: string): TextSegment[] {
  const queryWords = getSearchWords(query);
  return (text.match(WORD_PATTERN) ?? [])
    .flatMap((word) => {
      const matchLength = getMatchLength(word, queryWords);
      return [
        { text: word.slice(0, matchLength), isMatch: true },
        { text: word.slice(matchLength), isMatch: false },
      ];
    })
    .filter((segment) => segment.text !== '');
}

/** Normalization changes lengths ("ß" is "ss"), so the result counts characters of `word`. */
function getMatchLength(word: string, queryWords: string[]): number {
  const normalizedWord = getCompactText(word);
  const matchingWords = queryWords.filter((queryWord) => normalizedWord.startsWith(queryWord));
  const normalizedLength = Math.max(0, ...matchingWords.map((queryWord) => queryWord.length));

  let length = 0;
  while (getCompactText(word.slice(0, length)).length < normalizedLength) length++;
  while (length > 0 && DIACRITIC_START_PATTERN.test(word.slice(length))) length++;
  return length;
}
