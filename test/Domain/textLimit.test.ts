import { countCodePoints, limitEditedText } from '@Domain/textLimit';

const FAMILY = '👨‍👩‍👧';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a😀')).toBe(2);
  });
});

describe('limitEditedText', () => {
  it.each([
    ['keeps text at the limit', '', 'abcde', 'abcde'],
    ['keeps emoji that reach the limit', '', '😀😀😀😀😀', '😀😀😀😀😀'],
    ['truncates a long paste', '', 'abcdefgh', 'abcde'],
    ['keeps a surrogate pair whole', '', 'abcd😀😀', 'abcd😀'],
    ['drops a flag that does not fit', '', 'abcd🇯🇵', 'abcd'],
    ['drops an emoji whose skin tone does not fit', '', 'abcd👍🏽', 'abcd'],
    ['drops a joined emoji that does not fit', '', `ab${FAMILY}`, 'ab'],
    ['drops a keycap that does not fit', '', 'abc1\uFE0F\u20E3', 'abc'],
    ['drops a letter whose accent does not fit', '', 'abcde\u0301', 'abcd'],
    ['keeps line breaks', '', 'a\nb\ncd', 'a\nb\nc'],
    ['ignores a character appended at the limit', 'abcde', 'abcdef', 'abcde'],
    ['ignores a character inserted at the limit', 'abcde', 'abXcde', 'abcde'],
    ['shortens a paste in the middle and keeps the end', 'abc', 'aXYZbc', 'aXYbc'],
    ['shortens a paste that replaces a selection', 'abcde', 'aXYZde', 'aXYde'],
  ])('%s', (_name, previousText, editedText, expected) => {
    expect(limitEditedText(previousText, editedText, 5)).toBe(expected);
  });
});
