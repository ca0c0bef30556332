import { defineMessages } from './defineMessages';

export const calendar = defineMessages({
  en: {
    add: 'Add to Calendar',
    share: 'Share event file',
    added: 'Added to your calendar',
    denied: 'Calendar access is off. Use “Share event file” instead.',
    noWritableCalendar: 'This phone has no calendar to add to. Use “Share event file” instead.',
    addFailed: 'Couldn’t add the event. Try again, or use “Share event file”.',
    shareFailed: 'Couldn’t share the event file. Please try again.',
    duplicate: {
      title: 'Add it again?',
      message:
        'You’ve already added this reminder to your calendar. If it’s still there, it will appear twice.',
      confirm: 'Add again',
    },
  },
  ru: {
    add: 'В календарь',
    share: 'Отправить файл',
    added: 'Добавлено в календарь',
    denied: 'Нет доступа к календарю. Нажмите «Отправить файл».',
    noWritableCalendar: 'Нет подходящего календаря. Нажмите «Отправить файл».',
    addFailed: 'Не удалось добавить событие. Повторите попытку или нажмите «Отправить файл».',
    shareFailed: 'Не удалось отправить файл события. Попробуйте ещё раз.',
    duplicate: {
      title: 'Добавить ещё раз?',
      message:
        'Вы уже добавляли это напоминание в календарь. Если оно всё ещё там, появится копия.',
      confirm: 'Добавить снова',
    },
  },
  es: {
    add: 'Añadir al calendario',
    share: 'Compartir evento',
    added: 'Añadido a tu calendario',
    denied: 'No hay acceso al calendario. Usa «Compartir evento» en su lugar.',
    noWritableCalendar: 'No hay un calendario disponible. Usa «Compartir evento» en su lugar.',
    addFailed: 'No se pudo añadir el evento. Vuelve a intentarlo o usa «Compartir evento».',
    shareFailed: 'No se pudo compartir el archivo del evento. Vuelve a intentarlo.',
    duplicate: {
      title: '¿Añadirlo otra vez?',
      message: 'Ya has añadido este aviso a tu calendario. Si sigue ahí, aparecerá dos veces.',
      confirm: 'Añadir de nuevo',
    },
  },
  fr: {
    add: 'Ajouter au calendrier',
    share: 'Partager le fichier',
    added: 'Ajouté à votre calendrier',
    denied:
      'L’accès au calendrier est désactivé. Utilisez plutôt «\u00A0Partager le fichier\u00A0».',
    noWritableCalendar:
      'Aucun calendrier modifiable. Utilisez plutôt «\u00A0Partager le fichier\u00A0».',
    addFailed:
      'Impossible d’ajouter l’événement. Réessayez ou utilisez «\u00A0Partager le fichier\u00A0».',
    shareFailed: 'Impossible de partager le fichier. Veuillez réessayer.',
    duplicate: {
      title: 'L’ajouter à nouveau\u00A0?',
      message:
        'Vous avez déjà ajouté ce rappel à votre calendrier. S’il y est encore, il apparaîtra deux fois.',
      confirm: 'Ajouter à nouveau',
    },
  },
});
