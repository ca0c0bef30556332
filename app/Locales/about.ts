import { defineMessages } from './defineMessages';

/** The licences of the city data require this notice, so it is not translated. */
const SOURCE_NOTICES = {
  attribution:
    'City data © GeoNames (https://www.geonames.org), licensed under CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). The data has been filtered and modified and is provided without warranty. Includes data from Unicode CLDR, © Unicode, Inc., under the Unicode License v3 (https://www.unicode.org/license.txt).',
  geoNames: 'GeoNames',
  creativeCommons: 'CC BY 4.0',
};

export const about = defineMessages({
  en: {
    title: 'About Noonward',
    version: 'Version {{version}}',
    zoneData: 'Time zone data {{version}}',
    privacy: {
      title: 'Privacy',
      collection: {
        title: 'Nothing is collected',
        message: 'Noonward has no account, ads, analytics or server of its own.',
      },
      storage: {
        title: 'Your data stays yours',
        message:
          'Cities and reminders are kept on this phone and, while sync is on, in your private iCloud.',
        localMessage: 'Cities and reminders are kept only on this phone, with no cloud backup.',
      },
      location: {
        title: 'Location only names your city',
        message:
          'The nearest city is looked up on this phone. Noonward never sends your position anywhere.',
      },
    },
    limits: {
      title: 'Good to know',
      schedule: {
        title: 'Open Noonward now and then',
        message:
          'Your phone holds the next {{reminderLimit}} alerts of each reminder, and {{totalLimit}} in all. Opening the app tops them up.',
      },
      zoneRules: {
        title: 'Keep the app up to date',
        message:
          'When a country changes its time zone or daylight saving, the new rules arrive with an app update.',
      },
      clockChange: {
        title: 'When the clocks change',
        message:
          'A reminder set for a skipped time rings right after the change. One set for a repeated time rings once, the first time.',
      },
    },
    sources: { title: 'Data sources', ...SOURCE_NOTICES },
    licenses: {
      title: 'Licences',
      cldr: 'Unicode CLDR',
      onest: 'Onest typeface',
      libraries: 'Open-source software',
    },
  },
  ru: {
    title: 'О приложении',
    version: 'Версия {{version}}',
    zoneData: 'База часовых поясов {{version}}',
    privacy: {
      title: 'Ваши данные',
      collection: {
        title: 'Мы ничего не собираем',
        message: 'У Noonward нет аккаунтов, рекламы, аналитики и своих серверов.',
      },
      storage: {
        title: 'Данные остаются у вас',
        message:
          'Города и напоминания хранятся на этом телефоне, а при включённой синхронизации\u00A0— и в вашем iCloud.',
        localMessage: 'Города и напоминания хранятся только на этом телефоне, без копии в облаке.',
      },
      location: {
        title: 'Геопозиция нужна только для названия города',
        message:
          'Ближайший город определяется на телефоне. Noonward никуда не отправляет вашу геопозицию.',
      },
    },
    limits: {
      title: 'Полезно знать',
      schedule: {
        title: 'Иногда открывайте Noonward',
        message:
          'Телефон хранит до {{reminderLimit}} ближайших уведомлений для каждого напоминания и не более {{totalLimit}} в сумме. Запас пополняется, когда вы открываете приложение.',
      },
      zoneRules: {
        title: 'Обновляйте приложение',
        message:
          'Если страна меняет часовой пояс или летнее время, новые правила приходят с обновлением.',
      },
      clockChange: {
        title: 'Когда переводят часы',
        message:
          'Если нужное время пропускается, напоминание сработает сразу после перевода часов. Если наступает дважды\u00A0— только в первый раз.',
      },
    },
    sources: { title: 'Источники данных', ...SOURCE_NOTICES },
    licenses: {
      title: 'Лицензии',
      cldr: 'Unicode CLDR',
      onest: 'Шрифт Onest',
      libraries: 'Открытое ПО',
    },
  },
  es: {
    title: 'Acerca de Noonward',
    version: 'Versión {{version}}',
    zoneData: 'Datos de zonas horarias {{version}}',
    privacy: {
      title: 'Privacidad',
      collection: {
        title: 'No recopilamos nada',
        message: 'Noonward no tiene cuentas, anuncios, analítica ni servidor propio.',
      },
      storage: {
        title: 'Tus datos son tuyos',
        message:
          'Las ciudades y los avisos se guardan en este teléfono y, si activas la sincronización, en tu iCloud privado.',
        localMessage:
          'Las ciudades y los avisos solo se guardan en este teléfono, sin copia en la nube.',
      },
      location: {
        title: 'La ubicación solo sirve para mostrar tu ciudad',
        message:
          'La ciudad más cercana se busca en este teléfono. Noonward nunca envía tu ubicación.',
      },
    },
    limits: {
      title: 'Conviene saberlo',
      schedule: {
        title: 'Abre Noonward de vez en cuando',
        message:
          'El teléfono guarda las próximas {{reminderLimit}} notificaciones de cada aviso, y {{totalLimit}} en total. Se reponen al abrir la app.',
      },
      zoneRules: {
        title: 'Mantén la app actualizada',
        message:
          'Si un país cambia su zona horaria o su horario de verano, las nuevas reglas llegan con una actualización.',
      },
      clockChange: {
        title: 'Cuando cambia la hora',
        message:
          'Si el cambio se salta la hora de un aviso, este suena justo después. Si esa hora se repite, suena solo la primera vez.',
      },
    },
    sources: { title: 'Fuentes de datos', ...SOURCE_NOTICES },
    licenses: {
      title: 'Licencias',
      cldr: 'Unicode CLDR',
      onest: 'Tipografía Onest',
      libraries: 'Software de código abierto',
    },
  },
  fr: {
    title: 'À propos',
    version: 'Version {{version}}',
    zoneData: 'Base des fuseaux horaires {{version}}',
    privacy: {
      title: 'Confidentialité',
      collection: {
        title: 'Aucune collecte',
        message: 'Noonward n’a ni compte, ni publicité, ni mesure d’audience, ni serveur.',
      },
      storage: {
        title: 'Vos données vous appartiennent',
        message:
          'Villes et rappels sont conservés sur ce téléphone et, si la synchronisation est activée, dans votre iCloud privé.',
        localMessage:
          'Villes et rappels sont conservés uniquement sur ce téléphone, sans sauvegarde en ligne.',
      },
      location: {
        title: 'La position sert seulement à afficher votre ville',
        message:
          'La ville la plus proche est recherchée sur ce téléphone. Noonward n’envoie jamais votre position.',
      },
    },
    limits: {
      title: 'Bon à savoir',
      schedule: {
        title: 'Ouvrez Noonward de temps en temps',
        message:
          'Le téléphone garde les {{reminderLimit}} prochaines notifications de chaque rappel, et {{totalLimit}} au total. Les suivantes sont programmées à l’ouverture de l’app.',
      },
      zoneRules: {
        title: 'Gardez l’app à jour',
        message:
          'Quand un pays change de fuseau ou d’heure d’été, les nouvelles règles arrivent avec une mise à jour.',
      },
      clockChange: {
        title: 'Aux changements d’heure',
        message:
          'Si le changement fait sauter l’heure d’un rappel, celui-ci sonne juste après. Si cette heure se répète, il ne sonne que la première fois.',
      },
    },
    sources: { title: 'Sources des données', ...SOURCE_NOTICES },
    licenses: {
      title: 'Licences',
      cldr: 'Unicode CLDR',
      onest: 'Police Onest',
      libraries: 'Logiciels open source',
    },
  },
});
