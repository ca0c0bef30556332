import { getTextScale } from '@Utils/textScale';

const BODY_TEXT = { fontSize: 16, fontScale: 3.1, text: 'Add city', availableWidth: 256 };

describe('getTextScale', () => {
  it('scales body text fully', () => {
    expect(getTextScale(BODY_TEXT)).toBe(3.1);
  });

  it('scales display text less than body text', () => {
    expect(getTextScale({ ...BODY_TEXT, fontSize: 36, text: '14:20' })).toBe(1.8);
  });

  it('reduces the scale for a word that would not fit', () => {
    expect(getTextScale({ ...BODY_TEXT, text: 'Уведомления' })).toBeCloseTo(2.25, 1);
  });

  it('keeps text enlarged in a narrow column', () => {
    expect(getTextScale({ ...BODY_TEXT, availableWidth: 20 })).toBe(1.3);
  });

  it('scales a paragraph with a URL fully', () => {
    expect(getTextScale({ ...BODY_TEXT, text: 'See https://www.geonames.org' })).toBe(3.1);
  });
});
