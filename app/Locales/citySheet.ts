import { defineMessages } from './defineMessages';

export const citySheet = defineMessages({ en: {}, ru: {}, es: {}, fr: {} });
