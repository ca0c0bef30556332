import { defineMessages } from './defineMessages';

const LANGUAGE_NAMES = { en: 'English', ru: 'Русский', es: 'Español', fr: 'Français' };

export const settings = defineMessages({
  en: {
    appearance: 'Appearance',
    theme: { label: 'Theme', light: 'Light', dark: 'Dark', system: 'System' },
    language: { label: 'Language', system: 'System', ...LANGUAGE_NAMES },
    access: {
      title: 'Access',
      location: 'Location',
      notifications: 'Notifications',
      granted: 'Allowed',
      denied: 'Off',
      unknown: 'Tap to allow',
      openSettingsHint: 'Opens your phone’s settings',
    },
    privacy: 'No account, no tracking. Your data stays on this phone and in your private iCloud.',
    localPrivacy: 'No account, no tracking. Your data stays on this phone.',
  },
  ru: {
    appearance: 'Оформление',
    theme: { label: 'Тема', light: 'Светлая', dark: 'Тёмная', system: 'Авто' },
    language: { label: 'Язык', system: 'Как в системе', ...LANGUAGE_NAMES },
    access: {
      title: 'Доступ',
      location: 'Геопозиция',
      notifications: 'Уведомления',
      granted: 'Вкл.',
      denied: 'Выкл.',
      unknown: 'Нажмите, чтобы разрешить',
      openSettingsHint: 'Открывает настройки телефона',
    },
    privacy: 'Без аккаунта и отслеживания. Ваши данные остаются на этом телефоне и в вашем iCloud.',
    localPrivacy: 'Без аккаунта и отслеживания. Ваши данные остаются на этом телефоне.',
  },
  es: {
    appearance: 'Aspecto',
    theme: { label: 'Tema', light: 'Claro', dark: 'Oscuro', system: 'Sistema' },
    language: { label: 'Idioma', system: 'Sistema', ...LANGUAGE_NAMES },
    access: {
      title: 'Permisos',
      location: 'Ubicación',
      notifications: 'Notificaciones',
      granted: 'Sí',
      denied: 'No',
      unknown: 'Toca para permitir',
      openSettingsHint: 'Abre los ajustes del teléfono',
    },
    privacy: 'Sin cuenta ni rastreo. Tus datos se quedan en este teléfono y en tu iCloud privado.',
    localPrivacy: 'Sin cuenta ni rastreo. Tus datos se quedan en este teléfono.',
  },
  fr: {
    appearance: 'Apparence',
    theme: { label: 'Thème', light: 'Clair', dark: 'Sombre', system: 'Système' },
    language: { label: 'Langue', system: 'Système', ...LANGUAGE_NAMES },
    access: {
      title: 'Autorisations',
      location: 'Position',
      notifications: 'Notifications',
      granted: 'Oui',
      denied: 'Non',
      unknown: 'Touchez pour autoriser',
      openSettingsHint: 'Ouvre les réglages du téléphone',
    },
    privacy: 'Ni compte ni suivi. Vos données restent sur ce téléphone et dans votre iCloud privé.',
    localPrivacy: 'Ni compte ni suivi. Vos données restent sur ce téléphone.',
  },
});
