import { defineMessages } from './defineMessages';

export const settings = defineMessages({ en: {}, ru: {}, es: {}, fr: {} });
