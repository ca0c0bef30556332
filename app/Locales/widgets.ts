import { defineMessages } from './defineMessages';

export const widgets = defineMessages({ en: {}, ru: {}, es: {}, fr: {} });
