import { defineMessages } from './defineMessages';

export const search = defineMessages({
  en: {
    chooseZoneTitle: 'Choose a city',
    inputLabel: 'Search cities',
    placeholder: 'City or country',
    clear: 'Clear search',
    suggestions: 'Around the world',
    alreadyAdded: 'Already added',
    resultCount_one: '{{count}} result',
    resultCount_other: '{{count}} results',
    limitReached: {
      title: 'You have {{limit}} cities, the maximum',
      message: 'Remove a city from Clocks to add another.',
    },
    noResults: {
      title: 'No cities found',
      message: 'Check the spelling, or try a larger city nearby, a country or a zone such as CET.',
    },
    databaseError: {
      title: 'Can’t search cities',
      message: 'The city list couldn’t be opened. Check your phone’s free space and try again.',
    },
  },
  ru: {
    chooseZoneTitle: 'Выберите город',
    inputLabel: 'Поиск городов',
    placeholder: 'Город или страна',
    clear: 'Очистить поиск',
    suggestions: 'Города мира',
    alreadyAdded: 'Уже добавлен',
    resultCount_one: '{{count}} результат',
    resultCount_few: '{{count}} результата',
    resultCount_many: '{{count}} результатов',
    resultCount_other: '{{count}} результата',
    limitReached: {
      title: 'В списке уже {{limit}} городов\u00A0— это максимум',
      message: 'Удалите город на вкладке «Часы», чтобы добавить новый.',
    },
    noResults: {
      title: 'Ничего не найдено',
      message:
        'Проверьте написание или введите крупный город поблизости, страну или пояс, например МСК.',
    },
    databaseError: {
      title: 'Поиск недоступен',
      message:
        'Не удалось открыть список городов. Проверьте свободное место на телефоне и повторите попытку.',
    },
  },
  es: {
    chooseZoneTitle: 'Elige una ciudad',
    inputLabel: 'Buscar ciudades',
    placeholder: 'Ciudad o país',
    clear: 'Borrar la búsqueda',
    suggestions: 'Por el mundo',
    alreadyAdded: 'Ya añadida',
    resultCount_one: '{{count}} resultado',
    resultCount_other: '{{count}} resultados',
    limitReached: {
      title: 'Ya tienes {{limit}} ciudades, el máximo',
      message: 'Quita una ciudad de Relojes para añadir otra.',
    },
    noResults: {
      title: 'Sin resultados',
      message:
        'Revisa la ortografía o prueba con una ciudad grande cercana, un país o una zona como CET.',
    },
    databaseError: {
      title: 'No se puede buscar',
      message:
        'No se pudo abrir la lista de ciudades. Comprueba el espacio libre del teléfono y vuelve a intentarlo.',
    },
  },
  fr: {
    chooseZoneTitle: 'Choisir une ville',
    inputLabel: 'Rechercher une ville',
    placeholder: 'Ville ou pays',
    clear: 'Effacer la recherche',
    suggestions: 'Autour du monde',
    alreadyAdded: 'Déjà ajoutée',
    resultCount_one: '{{count}} résultat',
    resultCount_other: '{{count}} résultats',
    limitReached: {
      title: 'Vous avez {{limit}} villes, le maximum',
      message: 'Retirez une ville de l’onglet Horloges pour en ajouter une autre.',
    },
    noResults: {
      title: 'Aucune ville trouvée',
      message:
        'Vérifiez l’orthographe ou essayez une grande ville proche, un pays ou un fuseau comme CET.',
    },
    databaseError: {
      title: 'Recherche impossible',
      message:
        'Impossible d’ouvrir la liste des villes. Vérifiez l’espace libre du téléphone et réessayez.',
    },
  },
});
