import type { City } from '@Domain/city';
import type { Language } from '@Domain/language';
import type { Reminder } from '@Domain/reminder';
import type { SavedCity } from '@Domain/savedCity';
import { createFormatter } from '@Locales/formatter';
import { createI18n } from '@Locales/i18n';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

export const TOKYO: City = {
  id: 1850147,
  names: { en: 'Tokyo', ru: 'Токио', es: 'Tokio', fr: 'Tokyo' },
  countryCode: 'JP',
  countryNames: { en: 'Japan', ru: 'Япония', es: 'Japón', fr: 'Japon' },
  regionName: 'Tokyo',
  population: 9_700_000,
  timeZone: 'Asia/Tokyo',
};

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'reminder-1',
    title: 'Standup',
    notes: '',
    timeZone: 'Asia/Tokyo',
    cityId: null,
    mode: 'exact',
    time: '09:00',
    moment: 'morning',
    eventTime: '09:00',
    minutesBefore: 15,
    repeat: 'daily',
    customDays: [],
    onceDate: null,
    sound: 'default',
    timeSensitive: false,
    state: 'active',
    updatedAt: TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}

export function buildSavedCity(overrides: Partial<SavedCity> = {}): SavedCity {
  const cityId = overrides.cityId ?? TOKYO.id;
  return {
    id: `saved-city-${cityId}`,
    cityId,
    order: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}

export function buildFormatter(language: Language = 'en', uses24HourClock = true) {
  return createFormatter(createI18n().getFixedT(language), language, uses24HourClock);
}
