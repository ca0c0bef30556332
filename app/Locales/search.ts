import { defineMessages } from './defineMessages';

export const search = defineMessages({ en: {}, ru: {}, es: {}, fr: {} });
