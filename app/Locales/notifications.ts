import { defineMessages } from './defineMessages';

// Russian and French city names need a case ending or an article, so no preposition precedes them.
export const notifications = defineMessages({
  en: {
    time: '{{time}} in {{city}}',
    eventTime: 'Starts at {{time}} in {{city}}',
    refillHint: 'Open Noonward to keep this reminder going.',
    channel: 'Reminders ({{sound}})',
    timeSensitiveChannel: 'Time-Sensitive reminders ({{sound}})',
  },
  ru: {
    time: '{{time}}, {{city}}',
    eventTime: 'Начало в {{time}}, {{city}}',
    refillHint: 'Откройте Noonward, чтобы напоминание приходило и дальше.',
    channel: 'Напоминания ({{sound}})',
    timeSensitiveChannel: 'Срочные напоминания ({{sound}})',
  },
  es: {
    time: '{{time}} en {{city}}',
    eventTime: 'Inicio: {{time}} en {{city}}',
    refillHint: 'Abre Noonward para seguir recibiendo este aviso.',
    channel: 'Avisos ({{sound}})',
    timeSensitiveChannel: 'Avisos urgentes ({{sound}})',
  },
  fr: {
    time: '{{time}}, {{city}}',
    eventTime: 'Début à {{time}}, {{city}}',
    refillHint: 'Ouvrez Noonward pour continuer à recevoir ce rappel.',
    channel: 'Rappels ({{sound}})',
    timeSensitiveChannel: 'Rappels urgents ({{sound}})',
  },
});
