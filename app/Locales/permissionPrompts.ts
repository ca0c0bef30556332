import { defineMessages } from './defineMessages';

/** The purpose strings of the iOS permission prompts. Only app.config.ts reads them. */
export const permissionPrompts = defineMessages({
  en: {
    location:
      'Noonward uses your approximate location to name the city you are in. It never leaves this phone.',
    calendar: 'Noonward adds a reminder to your calendar when you ask it to.',
  },
  ru: {
    location:
      'Noonward использует примерную геопозицию, чтобы показать название вашего города. Эти данные не покидают телефон.',
    calendar: 'Noonward добавляет напоминание в календарь, когда вы об этом просите.',
  },
  es: {
    location:
      'Noonward usa tu ubicación aproximada para mostrar la ciudad en la que estás. Nunca sale de este teléfono.',
    calendar: 'Noonward añade un aviso a tu calendario cuando se lo pides.',
  },
  fr: {
    location:
      'Noonward utilise votre position approximative pour afficher la ville où vous êtes. Elle ne quitte jamais ce téléphone.',
    calendar: 'Noonward ajoute un rappel à votre calendrier lorsque vous le demandez.',
  },
});
