import { defineMessages } from './defineMessages';

export const clocks = defineMessages({
  en: {
    header: {
      ahead: '{{duration}} from now · {{date}}',
      behind: '{{duration}} ago · {{date}}',
      fixed: 'Set to {{date}}, {{time}}',
    },
    row: {
      ahead: '{{duration}} ahead of you',
      behind: '{{duration}} behind you',
      hint: 'Opens details',
      moveUp: 'Move up',
      moveDown: 'Move down',
      moved: '{{city}}: position {{position}} of {{total}}',
      removed: '{{city}} removed',
    },
    location: { off: 'Location off', fromTimeZone: 'From your time zone', use: 'Use my location' },
    slider: {
      label: 'Shift the time',
      now: 'Now',
      setTime: 'Set time',
      value: '{{offset}}, {{time}} your time, {{summary}}',
      reset: 'Reset',
      bestTime: 'Best time',
      alreadyBest: 'This is already the best time. {{summary}}.',
      daytimeForAll: 'Daytime for everyone',
      daytimeCount: 'Daytime in {{daytimeCount}} of {{cityCount}} cities',
    },
    empty: {
      title: 'Who’s on your clock?',
      message: 'Add the cities where your people are and see their day at a glance.',
    },
    citiesFailed: { title: 'Can’t load your cities', message: 'They are still saved.' },
    unknownZone: {
      title: 'Time zone not recognised',
      message: 'Using {{zone}} for now. Your time may be off after a clock change.',
    },
  },
  ru: {
    header: {
      ahead: 'Через {{duration}} · {{date}}',
      behind: '{{duration}} назад · {{date}}',
      fixed: 'Выбрано: {{date}}, {{time}}',
    },
    row: {
      ahead: 'на {{duration}} больше, чем у вас',
      behind: 'на {{duration}} меньше, чем у вас',
      hint: 'Открывает подробности',
      moveUp: 'Переместить выше',
      moveDown: 'Переместить ниже',
      moved: '{{city}}: позиция {{position}} из {{total}}',
      removed: 'Город удалён: {{city}}',
    },
    location: {
      off: 'Геопозиция выключена',
      fromTimeZone: 'По часовому поясу',
      use: 'Определить город',
    },
    slider: {
      label: 'Сдвиг времени',
      now: 'Сейчас',
      setTime: 'Выбрано',
      value: '{{offset}}, у вас {{time}}, {{summary}}',
      reset: 'Сброс',
      bestTime: 'Лучшее время',
      alreadyBest: 'Это и есть лучшее время. {{summary}}.',
      daytimeForAll: 'У всех день',
      daytimeCount: 'День у {{daytimeCount}} из {{cityCount}}',
    },
    empty: {
      title: 'Который час у близких?',
      message: 'Добавьте города родных, друзей и коллег, чтобы сразу видеть, день у них или ночь.',
    },
    citiesFailed: { title: 'Не удаётся загрузить города', message: 'Ваш список сохранён.' },
    unknownZone: {
      title: 'Часовой пояс не распознан',
      message: 'Пока используется {{zone}}. После перевода часов время может быть неточным.',
    },
  },
  es: {
    header: {
      ahead: 'Dentro de {{duration}} · {{date}}',
      behind: 'Hace {{duration}} · {{date}}',
      fixed: 'Hora fijada: {{date}}, {{time}}',
    },
    row: {
      ahead: '{{duration}} por delante de ti',
      behind: '{{duration}} por detrás de ti',
      hint: 'Abre los detalles',
      moveUp: 'Subir',
      moveDown: 'Bajar',
      moved: '{{city}}: posición {{position}} de {{total}}',
      removed: 'Se ha quitado {{city}}',
    },
    location: {
      off: 'Ubicación desactivada',
      fromTimeZone: 'Según tu zona horaria',
      use: 'Usar mi ubicación',
    },
    slider: {
      label: 'Desplazar la hora',
      now: 'Ahora',
      setTime: 'Hora fijada',
      value: '{{offset}}, {{time}} para ti, {{summary}}',
      reset: 'Restablecer',
      bestTime: 'Mejor hora',
      alreadyBest: 'Esta ya es la mejor hora. {{summary}}.',
      daytimeForAll: 'De día para todos',
      daytimeCount: 'De día en {{daytimeCount}} de {{cityCount}} ciudades',
    },
    empty: {
      title: '¿Dónde está tu gente?',
      message: 'Añade sus ciudades y mira de un vistazo en qué momento del día están.',
    },
    citiesFailed: { title: 'No se pueden cargar tus ciudades', message: 'Siguen guardadas.' },
    unknownZone: {
      title: 'Zona horaria no reconocida',
      message: 'Por ahora se usa {{zone}}. Tu hora podría ser incorrecta tras un cambio de hora.',
    },
  },
  fr: {
    header: {
      ahead: 'Dans {{duration}} · {{date}}',
      behind: 'Il y a {{duration}} · {{date}}',
      fixed: 'Heure fixée\u00A0: {{date}}, {{time}}',
    },
    row: {
      ahead: '{{duration}} de plus que chez vous',
      behind: '{{duration}} de moins que chez vous',
      hint: 'Ouvre les détails',
      moveUp: 'Monter',
      moveDown: 'Descendre',
      moved: '{{city}}\u00A0: position {{position}} sur {{total}}',
      removed: 'Ville retirée\u00A0: {{city}}',
    },
    location: {
      off: 'Position désactivée',
      fromTimeZone: 'D’après votre fuseau',
      use: 'Utiliser ma position',
    },
    slider: {
      label: 'Décaler l’heure',
      now: 'Maintenant',
      setTime: 'Heure fixée',
      value: '{{offset}}, {{time}} chez vous, {{summary}}',
      reset: 'Réinitialiser',
      bestTime: 'Heure idéale',
      alreadyBest: 'C’est déjà l’heure idéale. {{summary}}.',
      daytimeForAll: 'En journée pour tous',
      daytimeCount: 'En journée\u00A0: {{daytimeCount}} sur {{cityCount}}',
    },
    empty: {
      title: 'Quelle heure est-il chez eux\u00A0?',
      message: 'Ajoutez les villes de vos proches et suivez leur journée d’un coup d’œil.',
    },
    citiesFailed: {
      title: 'Impossible de charger vos villes',
      message: 'Elles sont toujours enregistrées.',
    },
    unknownZone: {
      title: 'Fuseau horaire non reconnu',
      message:
        'Le fuseau {{zone}} est utilisé pour l’instant. Votre heure peut être décalée après un changement d’heure.',
    },
  },
});
