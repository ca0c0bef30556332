const REGIONAL_INDICATOR = '[\\u{1F1E6}-\\u{1F1FF}]';
/** Combining accents, keycaps, variation selectors, skin tones and the tags of regional flags. */
const MODIFIER = '[\\u0300-\\u036F]|\\u20E3|\\uFE0F|[\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]';
/** Matches a flag, or a character with its modifiers and joined emoji. Hermes lacks Intl.Segmenter. */
const GRAPHEME_PATTERN = new RegExp(`${REGIONAL_INDICATOR}{2}|.(?:${MODIFIER}|\\u200D.)*`, 'gsu');

/** Returns the length of `text` in the unit of the schemas' length limits. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/**
 * Returns `editedText` with at most `maxLength` code points. It shortens the inserted part, at a
 * grapheme boundary, so an edit in the middle of `previousText` does not remove its end.
 */
export function limitEditedText(
  previousText: string,
  editedText: string,
  maxLength: number,
): string {
  if (countCodePoints(editedText) <= maxLength) return editedText;

  const suffix = getUnchangedSuffix(previousText, editedText);
  const editedPrefix = editedText.slice(0, editedText.length - suffix.length);
  return truncateText(editedPrefix, maxLength - countCodePoints(suffix)) + suffix;
}

/** Returns the longest suffix of `previousText` that also ends `editedText`, after their shared prefix. */
function getUnchangedSuffix(previousText: string, editedText: string): string {
  let prefix = '';
  const graphemes = [...(previousText.match(GRAPHEME_PATTERN) ?? [])];
  while (graphemes.length > 0 && editedText.startsWith(prefix + graphemes[0])) {
    prefix += graphemes.shift();
  }
  while (!editedText.endsWith(graphemes.join(''))) graphemes.shift();
  return graphemes.join('');
}

function truncateText(text: string, maxLength: number): string {
  let truncatedText = '';
  for (const [grapheme] of text.matchAll(GRAPHEME_PATTERN)) {
    if (countCodePoints(truncatedText + grapheme) > maxLength) break;
    truncatedText += grapheme;
  }
  return truncatedText;
}
