import { defineMessages } from './defineMessages';

export const widgetCities = defineMessages({
  en: {
    title: 'Widget cities',
    mediumPreview: 'Preview of the medium widget: {{cities}}',
    smallPreview: 'Preview of the small widget: {{cities}}',
    howTo: {
      title: 'Add a widget',
      message:
        'Touch and hold your Home Screen, tap Edit or +, and find Noonward among the widgets.',
    },
    selected: 'Shown · {{selectedCount}} of {{maxCount}}',
    orderNote: 'Touch and hold a city to move it. The small widget shows the first one.',
    available: 'Your other cities',
    limitNote: 'The widget is full. Remove a city above to add another.',
    add: 'Add {{city}} to the widget',
    remove: 'Remove {{city}} from the widget',
    empty: {
      title: 'No cities yet',
      message: 'Add a city to your clocks, then see its time on your Home Screen.',
    },
  },
  ru: {
    title: 'Города виджета',
    mediumPreview: 'Средний виджет: {{cities}}',
    smallPreview: 'Малый виджет: {{cities}}',
    howTo: {
      title: 'Как добавить',
      message:
        'Коснитесь экрана «Домой» и удерживайте, затем нажмите «Изменить» или + и найдите Noonward среди виджетов.',
    },
    selected: 'В виджете · {{selectedCount}} из {{maxCount}}',
    orderNote: 'Удерживайте город, чтобы переместить его. Малый виджет показывает первый.',
    available: 'Другие ваши города',
    limitNote: 'Виджет заполнен. Уберите один из городов выше, чтобы добавить другой.',
    add: 'Добавить в виджет: {{city}}',
    remove: 'Убрать из виджета: {{city}}',
    empty: {
      title: 'Пока нет городов',
      message: 'Добавьте город, и его время появится на экране «Домой».',
    },
  },
  es: {
    title: 'Ciudades del widget',
    mediumPreview: 'Vista previa del widget mediano: {{cities}}',
    smallPreview: 'Vista previa del widget pequeño: {{cities}}',
    howTo: {
      title: 'Añade un widget',
      message:
        'Mantén pulsada la pantalla de inicio, toca Editar o + y busca Noonward entre los widgets.',
    },
    selected: 'En el widget · {{selectedCount}} de {{maxCount}}',
    orderNote: 'Mantén pulsada una ciudad para moverla. El widget pequeño muestra la primera.',
    available: 'Tus otras ciudades',
    limitNote: 'El widget está lleno. Quita una ciudad de arriba para añadir otra.',
    add: 'Añadir {{city}} al widget',
    remove: 'Quitar {{city}} del widget',
    empty: {
      title: 'Aún no hay ciudades',
      message: 'Añade una ciudad a tus relojes y verás su hora en la pantalla de inicio.',
    },
  },
  fr: {
    title: 'Villes du widget',
    mediumPreview: 'Aperçu du widget moyen\u00A0: {{cities}}',
    smallPreview: 'Aperçu du petit widget\u00A0: {{cities}}',
    howTo: {
      title: 'Ajouter un widget',
      message:
        'Appuyez longuement sur l’écran d’accueil, touchez Modifier ou +, puis cherchez Noonward.',
    },
    selected: 'Affichées · {{selectedCount}} sur {{maxCount}}',
    orderNote:
      'Appuyez longuement sur une ville pour la déplacer. Le petit widget affiche la première.',
    available: 'Vos autres villes',
    limitNote: 'Le widget est plein. Retirez une ville ci-dessus pour en ajouter une autre.',
    add: 'Ajouter {{city}} au widget',
    remove: 'Retirer {{city}} du widget',
    empty: {
      title: 'Aucune ville pour l’instant',
      message: 'Ajoutez une ville à vos horloges pour voir son heure sur l’écran d’accueil.',
    },
  },
});
