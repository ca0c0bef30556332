import { defineMessages } from '@Locales/defineMessages';

/** On a phone the system supplies these labels. */
export const PICKER_LABELS = defineMessages({
  en: { hour: 'Hour', minute: 'Minute', previousMonth: 'Previous month', nextMonth: 'Next month' },
  ru: {
    hour: 'Часы',
    minute: 'Минуты',
    previousMonth: 'Прошлый месяц',
    nextMonth: 'Следующий месяц',
  },
  es: { hour: 'Hora', minute: 'Minuto', previousMonth: 'Mes anterior', nextMonth: 'Mes siguiente' },
  fr: {
    hour: 'Heure',
    minute: 'Minute',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
  },
});
