export const notifications = {
  title: 'Notifications',
  alerts: {
    title: 'Alertes sur les favoris',
    description: 'Fermetures, lâchers d’eau, travaux…',
  },
  practicable: {
    title: 'Un favori devient favorable',
    description: '{{activity}}, au plus une fois par jour et par site',
  },
  delayWarning:
    'Une notification peut avoir des heures de retard. Ouvrez toujours Limni avant de partir.',
  blocked: 'Ce téléphone bloque les notifications de Limni.',
  openSettings: 'Activer dans les réglages',
  allow: 'Autoriser les notifications',
  saveFailed: 'Réglage non enregistré. Vérifiez votre connexion et réessayez.',
  alertTitle: '{{type}} : {{title}}',
  reading: '{{quantity}} à {{time}}',
  goodBody:
    '{{activity}} : conditions favorables, {{reading}}. Vérifiez à nouveau avant de partir.',
  signedOutTitle: 'Les notifications sont interrompues',
  signedOutBody: 'Votre session a pris fin. Reconnectez-vous pour suivre vos favoris.',
};
