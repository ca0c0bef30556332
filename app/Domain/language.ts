export const LANGUAGES = ['en', 'ru', 'es', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

/** Returns `setting`, or for 'system' the first supported entry of `deviceLanguageCodes`. */
export function resolveLanguage(setting: LanguageSetting, deviceLanguageCodes: string[]): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageCodes.find(isLanguage) ?? 'en';
}

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
