describe('without a built-in Intl.PluralRules, as on Hermes', () => {
  it.each([
    [21, '21 день'],
    [3, '3 дня'],
    [11, '11 дней'],
  ])('selects the Russian plural form for %d', (count, expected) => {
    jest.resetModules();
    delete Intl.PluralRules;
    const { createI18n } = jest.requireActual('@Locales/i18n');

    expect(createI18n().t('format.days', { count, lng: 'ru' })).toBe(expected);
  });
});

describe('interpolation', () => {
  it.each(['<b>R&D</b>', '{{title}}', '$t(common.undo)', '$& $1'])('keeps %s as text', (title) => {
    const { createI18n } = jest.requireActual('@Locales/i18n');

    expect(createI18n().t('reminders.deleted', { title })).toBe(`“${title}” deleted`);
  });
});
