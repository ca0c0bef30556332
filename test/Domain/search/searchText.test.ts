import { getSearchWords } from '@Domain/search/searchText';

describe('getSearchWords', () => {
  it.each([
    ['case and accents', 'SÃO Paulo', ['sao', 'paulo']],
    ['decomposed input', 'Sa\u0303o', ['sao']],
    ['letters with a stroke', 'Łódź Tromsø Đà Ħamrun', ['lodz', 'tromso', 'da', 'hamrun']],
    ['Turkish i', 'İzmir Diyarbakır', ['izmir', 'diyarbakir']],
    ['ligatures', 'Gießen Næstved Cœur', ['giessen', 'naestved', 'coeur']],
    ['ё and й', 'Орёл Йошкар', ['орел', 'иошкар']],
    ['apostrophes', "Xi’an N'Djamena Hawaiʻi", ['xian', 'ndjamena', 'hawaii']],
    ['punctuation', 'St.-Petersburg, (RU) – «x»', ['st', 'petersburg', 'ru', 'x']],
    ['extra spaces', '  new \u00a0\tyork\n', ['new', 'york']],
    ['full-width letters', 'Ｔｏｋｙｏ', ['tokyo']],
    ['directional marks of pasted text', '\u200eOslo\u202c', ['oslo']],
  ])('normalizes %s', (_description, text, expectedWords) => {
    expect(getSearchWords(text)).toEqual(expectedWords);
  });

  it('keeps the wildcards of LIKE as ordinary text', () => {
    expect(getSearchWords('t_k%')).toEqual(['t_k%']);
  });
});
