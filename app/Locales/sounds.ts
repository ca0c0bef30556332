import { defineMessages } from './defineMessages';

export const sounds = defineMessages({ en: {}, ru: {}, es: {}, fr: {} });
