/** The keys of `Source`, plus a key with each suffix in `PluralSuffix` for every plural message. */
type Translation<Source, PluralSuffix extends string = never> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Translation<Source[Key], PluralSuffix>;
} & {
  [
    Key in keyof Source as Key extends `${infer Base}_other` ? `${Base}_${PluralSuffix}` : never
  ]: string;
};

interface Messages<Source> {
  en: Source;
  ru: NoInfer<Translation<Source, 'few' | 'many'>>;
  es: NoInfer<Translation<Source>>;
  fr: NoInfer<Translation<Source>>;
}

/** Makes a missing key or a missing Russian plural form a type error. */
export function defineMessages<Source>(messages: Messages<Source>): Messages<Source> {
  return messages;
}
