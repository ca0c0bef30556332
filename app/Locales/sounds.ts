import { defineMessages } from './defineMessages';

export const sounds = defineMessages({
  en: {
    title: 'Sound',
    play: 'Play {{name}}',
    stop: 'Stop {{name}}',
    defaultHint: 'Your phone’s own sound. No preview.',
    playFailed: 'Couldn’t play that sound. Please try again.',
    names: {
      default: 'System default',
      chime: 'Chime',
      marimba: 'Marimba',
      harp: 'Harp',
      droplet: 'Droplet',
      beacon: 'Beacon',
    },
  },
  ru: {
    title: 'Звук',
    play: 'Прослушать: {{name}}',
    stop: 'Остановить: {{name}}',
    defaultHint: 'Звук телефона. Здесь его не прослушать.',
    playFailed: 'Не удалось воспроизвести звук. Попробуйте ещё раз.',
    names: {
      default: 'Стандартный',
      chime: 'Перезвон',
      marimba: 'Маримба',
      harp: 'Арфа',
      droplet: 'Капель',
      beacon: 'Маяк',
    },
  },
  es: {
    title: 'Sonido',
    play: 'Reproducir {{name}}',
    stop: 'Detener {{name}}',
    defaultHint: 'El sonido del teléfono. No se puede escuchar aquí.',
    playFailed: 'No se pudo reproducir el sonido. Vuelve a intentarlo.',
    names: {
      default: 'Del sistema',
      chime: 'Carillón',
      marimba: 'Marimba',
      harp: 'Arpa',
      droplet: 'Gota',
      beacon: 'Faro',
    },
  },
  fr: {
    title: 'Son',
    play: 'Écouter {{name}}',
    stop: 'Arrêter {{name}}',
    defaultHint: 'Le son du téléphone. Pas d’aperçu.',
    playFailed: 'Impossible de lire ce son. Veuillez réessayer.',
    names: {
      default: 'Son du système',
      chime: 'Carillon',
      marimba: 'Marimba',
      harp: 'Harpe',
      droplet: 'Goutte',
      beacon: 'Balise',
    },
  },
});
