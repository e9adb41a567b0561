export const common = {
  localeTag: 'fr-FR',
  appName: 'Limni',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  dismissMessage: 'Masquer le message',
  loading: 'Chargement',
  retry: 'Réessayer',
  storageFailed: 'Enregistrement impossible sur ce téléphone. Libérez de l’espace.',
  crashTitle: 'Un problème est survenu',
  crashMessage: 'Limni n’a pas pu afficher cet écran. Vos favoris et réglages sont conservés.',
  crashAction: 'Rouvrir Limni',
};

export const connection = {
  updated: 'Mise à jour : {{time}}',
  offlineSince: 'Hors ligne – mise à jour : {{time}}',
  retryHint: 'Tente d’actualiser les données',
  refreshFailed: 'Actualisation impossible',
  siteRefreshFailed: 'Actualisation impossible. Voici les données enregistrées.',
  firstLoadTitle: 'Pas encore de données',
  firstLoadMessage:
    'Limni a besoin d’une première connexion pour télécharger les sites. Ensuite, l’appli s’ouvre aussi sans réseau.',
};

export const time = {
  justNow: 'à l’instant',
  minutesAgo: 'il y a {{value}} min',
  hoursAgo: 'il y a {{value}} h',
  daysAgo: 'il y a {{value}} j',
  today: 'aujourd’hui {{time}}',
  yesterday: 'hier {{time}}',
  tomorrow: 'demain {{time}}',
  dayAndTime: '{{day}} {{time}}',
};
