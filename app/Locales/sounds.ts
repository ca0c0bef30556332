import { defineMessages } from './defineMessages';

export const sounds = defineMessages({
  en: {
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
