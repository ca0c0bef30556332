// Hermes lacks Intl.PluralRules. Forcing the polyfill gives every engine the same code path.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';

import { LANGUAGES } from '@Domain/language';
import { createInstance, type i18n as I18n } from 'i18next';

import { type AppMessages, getMessages } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: AppMessages };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    initAsync: false,
    lng: 'en',
    fallbackLng: 'en',
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: getMessages(language) }]),
    ),
    // Output goes to React Native text, not to HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
