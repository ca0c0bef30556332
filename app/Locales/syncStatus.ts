import { defineMessages } from './defineMessages';

export const syncStatus = defineMessages({
  en: {
    title: 'Sync',
    toggle: 'iCloud sync',
    status: 'Status',
    statuses: {
      synced: 'Synced',
      syncing: 'Syncing',
      offline: 'Offline',
      unavailable: 'Unavailable',
      off: 'Off',
    },
    notes: {
      offline: 'Your changes are saved here and will sync when you’re back online.',
      off: 'Changes to your cities and reminders stay on this phone.',
      unsupportedPlatform:
        'iCloud works only on Apple devices. Your cities and reminders are saved on this phone.',
    },
    problems: {
      signedOut: {
        title: 'Sign in to iCloud',
        message:
          'In your phone’s settings, sign in and turn on iCloud Drive. Until then, everything is saved on this phone.',
      },
      quotaExceeded: {
        title: 'Noonward’s iCloud space is full',
        message:
          'Everything is still saved on this phone. Delete reminders you no longer need; their space frees up after 30 days.',
      },
      requestFailed: {
        title: 'Couldn’t reach iCloud',
        message: 'Your changes are saved here. Noonward will keep trying.',
      },
      accountChanged: {
        title: 'Your iCloud account changed',
        message: 'Nothing has been uploaded to it. Turn sync on to use the new account.',
      },
    },
    confirm: {
      title: 'Sync with the new account?',
      message:
        'The cities and reminders on this phone will be uploaded to the iCloud account that is signed in now, and merged with what is already there.',
      action: 'Upload and sync',
    },
  },
  ru: {
    title: 'Синхронизация',
    toggle: 'Через iCloud',
    status: 'Статус',
    statuses: {
      synced: 'Актуально',
      syncing: 'Обновление',
      offline: 'Нет сети',
      unavailable: 'Недоступно',
      off: 'Выключено',
    },
    notes: {
      offline: 'Изменения сохранены на телефоне и будут отправлены, когда появится сеть.',
      off: 'Изменения городов и напоминаний остаются на этом телефоне.',
      unsupportedPlatform:
        'iCloud работает только на устройствах Apple. Города и напоминания хранятся на этом телефоне.',
    },
    problems: {
      signedOut: {
        title: 'Войдите в iCloud',
        message:
          'В настройках телефона войдите в аккаунт и включите iCloud Drive. Пока всё хранится на этом телефоне.',
      },
      quotaExceeded: {
        title: 'Место для Noonward в iCloud закончилось',
        message:
          'На этом телефоне всё сохранено. Удалите ненужные напоминания: место освободится через 30 дней.',
      },
      requestFailed: {
        title: 'iCloud не отвечает',
        message: 'Изменения сохранены. Noonward попробует ещё раз.',
      },
      accountChanged: {
        title: 'Аккаунт iCloud изменился',
        message:
          'В него ничего не отправлено. Включите синхронизацию, чтобы использовать новый аккаунт.',
      },
    },
    confirm: {
      title: 'Использовать новый аккаунт?',
      message:
        'Города и напоминания с этого телефона будут загружены в текущий аккаунт iCloud и объединены с тем, что в нём уже есть.',
      action: 'Загрузить и включить',
    },
  },
  es: {
    title: 'Sincronización',
    toggle: 'Usar iCloud',
    status: 'Estado',
    statuses: {
      synced: 'Al día',
      syncing: 'En curso',
      offline: 'Sin conexión',
      unavailable: 'No disponible',
      off: 'Desactivada',
    },
    notes: {
      offline: 'Tus cambios están guardados y se sincronizarán cuando vuelva la conexión.',
      off: 'Los cambios en tus ciudades y avisos se quedan en este teléfono.',
      unsupportedPlatform:
        'iCloud solo funciona en dispositivos Apple. Tus ciudades y avisos se guardan en este teléfono.',
    },
    problems: {
      signedOut: {
        title: 'Inicia sesión en iCloud',
        message:
          'En los ajustes del teléfono, inicia sesión y activa iCloud Drive. Mientras tanto, todo se guarda aquí.',
      },
      quotaExceeded: {
        title: 'El espacio de Noonward en iCloud está lleno',
        message:
          'Todo sigue guardado en este teléfono. Elimina los avisos que no necesites; su espacio se libera a los 30 días.',
      },
      requestFailed: {
        title: 'iCloud no responde',
        message: 'Tus cambios están guardados. Noonward lo seguirá intentando.',
      },
      accountChanged: {
        title: 'Tu cuenta de iCloud ha cambiado',
        message: 'No se ha subido nada. Activa la sincronización para usar la cuenta nueva.',
      },
    },
    confirm: {
      title: '¿Sincronizar con la cuenta nueva?',
      message:
        'Las ciudades y los avisos de este teléfono se subirán a la cuenta de iCloud actual y se combinarán con lo que ya contiene.',
      action: 'Subir y sincronizar',
    },
  },
  fr: {
    title: 'Synchronisation',
    toggle: 'Utiliser iCloud',
    status: 'État',
    statuses: {
      synced: 'À jour',
      syncing: 'En cours',
      offline: 'Hors ligne',
      unavailable: 'Indisponible',
      off: 'Désactivée',
    },
    notes: {
      offline: 'Vos modifications sont enregistrées et seront synchronisées au retour du réseau.',
      off: 'Les modifications de vos villes et rappels restent sur ce téléphone.',
      unsupportedPlatform:
        'iCloud ne fonctionne que sur les appareils Apple. Vos villes et rappels sont enregistrés sur ce téléphone.',
    },
    problems: {
      signedOut: {
        title: 'Connectez-vous à iCloud',
        message:
          'Dans les réglages du téléphone, connectez-vous et activez iCloud Drive. En attendant, tout est enregistré ici.',
      },
      quotaExceeded: {
        title: 'L’espace de Noonward dans iCloud est plein',
        message:
          'Tout reste enregistré sur ce téléphone. Supprimez les rappels inutiles\u00A0; leur espace se libère après 30 jours.',
      },
      requestFailed: {
        title: 'iCloud ne répond pas',
        message: 'Vos modifications sont enregistrées. Noonward va réessayer.',
      },
      accountChanged: {
        title: 'Votre compte iCloud a changé',
        message:
          'Rien n’y a été envoyé. Activez la synchronisation pour utiliser le nouveau compte.',
      },
    },
    confirm: {
      title: 'Synchroniser avec le nouveau compte\u00A0?',
      message:
        'Les villes et les rappels de ce téléphone seront envoyés au compte iCloud actuel et fusionnés avec son contenu.',
      action: 'Envoyer et synchroniser',
    },
  },
});
