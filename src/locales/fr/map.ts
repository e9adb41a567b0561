export const map = {
  title: 'Carte',
  showList: 'Afficher les sites à proximité',
  showMap: 'Afficher la carte',
  locate: 'Afficher ma position',
  openRatingGuide: 'Comprendre les couleurs',
  userPosition: 'Votre position',
  cluster: '{{count}} sites, zoomer',
  measured: 'Mesure : {{time}} · {{age}}',
  measuredSeparately: '{{measure}} : {{time}} · {{age}}',
  openSite: 'Ouvrir {{site}}',
  closePreview: 'Fermer l’aperçu',
  loadingSites: 'Chargement des sites…',
  noSitesInView: 'Aucun site par ici',
  showNearestSite: 'Voir le plus proche',
  outsideMap: 'Vous êtes hors de la zone couverte par la carte.',
  tilesFailed: 'Impossible de préparer la carte. Libérez de l’espace sur ce téléphone.',
  noSites: {
    title: 'Pas encore de site pour cette activité',
    message: 'Choisissez une autre activité pour voir ses sites.',
  },
};

export const nearby = {
  nearUser: 'Autour de vous',
  nearMapCenter: 'Au centre de la carte',
  nearTown: '{{town}} et environs',
  useMyPosition: 'Trier depuis ma position',
  filterLabel: 'Sites à afficher',
  filterAll: 'Tous',
  filterPracticable: 'Praticables maintenant',
  nonePracticable: {
    title: 'Rien de praticable pour l’instant',
    message: 'Aucun site n’est favorable et sans avertissement pour cette activité.',
    action: 'Afficher tous les sites',
  },
};

export const search = {
  placeholder: 'Chercher un site, un lieu',
  clear: 'Effacer la recherche',
  sites: 'Sites',
  towns: 'Lieux',
  sitesFailed: 'Sites non chargés : la recherche ne les inclut pas.',
  townsFailed: 'Lieux non chargés : la recherche ne les inclut pas.',
  prompt: {
    title: 'Trouvez une rivière, un lac ou une commune',
    message: 'La recherche fonctionne aussi sans réseau.',
  },
  noResult: {
    title: 'Aucun résultat pour « {{query}} »',
    message: 'Vérifiez l’orthographe, ou essayez le nom de la rivière ou d’une ville voisine.',
  },
};

export const location = {
  openSettings: 'Réglages',
  failure: {
    DENIED: 'Limni n’a pas accès à votre position.',
    SWITCHED_OFF: 'La localisation est désactivée. Activez-la dans les réglages du téléphone.',
    TIMED_OUT: 'Position introuvable. Réessayez dans un endroit dégagé.',
  },
};
