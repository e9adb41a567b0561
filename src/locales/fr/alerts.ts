export const alerts = {
  title: 'Alertes',
  tabLabel_one: 'Alertes, {{count}} en cours',
  tabLabel_other: 'Alertes, {{count}} en cours',
  filterLabel: 'Alertes à afficher',
  filterAll: 'Toutes',
  filterFavourites: 'Favoris seulement',
  upcoming: 'À venir',
  type: {
    CLOSURE: 'Fermeture',
    RELEASE: 'Lâcher d’eau',
    POLLUTION: 'Pollution',
    WORKS: 'Travaux',
    OTHER: 'Information',
  },
  validity: {
    sameDay: '{{start}} à {{end}}',
    severalDays: '{{start}} – {{end}}',
    startedOpenEnded: 'Depuis {{start}}, jusqu’à nouvel ordre',
    upcomingOpenEnded: 'Dès {{start}}, jusqu’à nouvel ordre',
  },
  showAllSites: 'Voir les {{total}} sites',
  emptyAll: {
    title: 'Aucune alerte en cours',
    message:
      'Fermetures, lâchers d’eau et travaux s’affichent ici. Le niveau peut tout de même varier brusquement.',
  },
  emptyFavourites: {
    title: 'Aucune alerte sur vos favoris',
    message: 'Rien n’est en cours sur vos sites. Le niveau peut tout de même varier brusquement.',
  },
  noFavourites: {
    title: 'Aucun favori à suivre',
    message: 'Touchez l’étoile d’un site pour voir ses alertes ici.',
  },
  loadFailed: {
    title: 'Alertes indisponibles',
    message: 'Une fermeture est peut-être en cours : aucun site n’est noté Favorable en attendant.',
  },
};
