import { defineMessages } from './defineMessages';

export const clocks = defineMessages({ en: {}, ru: {}, es: {}, fr: {} });
