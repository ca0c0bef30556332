import { defineMessages } from './defineMessages';

/** Text that the widgets need before the first payload is in targets/widget/Localizable.xcstrings. */
export const widgets = defineMessages({
  en: { noCities: 'Add a city in Noonward to see its time here.' },
  ru: { noCities: 'Добавьте город в Noonward, и здесь появится его время.' },
  es: { noCities: 'Añade una ciudad en Noonward para ver aquí su hora.' },
  fr: { noCities: 'Ajoutez une ville dans Noonward pour voir son heure ici.' },
});
