export const account = {
  title: 'Compte',
  invitation: {
    title: 'Gardez un œil sur l’eau',
    alerts: 'Recevez les nouvelles alertes de vos favoris',
    practicable: 'Sachez quand l’un d’eux devient favorable',
    sync: 'Retrouvez vos favoris sur tous vos appareils',
  },
  sync: {
    synced: 'Favoris synchronisés',
    pending: 'Synchronisation des favoris…',
    failed: 'Favoris non synchronisés',
  },
  theme: { title: 'Thème', system: 'Auto', light: 'Clair', dark: 'Sombre' },
  language: { title: 'Langue', system: 'Auto', en: 'English', fr: 'Français' },
  signOut: 'Se déconnecter',
  signedOut: 'Déconnexion effectuée. Vos favoris restent sur ce téléphone.',
  sessionEnded:
    'Votre session a pris fin. Reconnectez-vous pour la synchronisation et les notifications.',
  deletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Votre adresse e-mail, vos réglages de notification et vos favoris synchronisés seront définitivement effacés de notre serveur. Les favoris de ce téléphone sont conservés.',
    confirm: 'Supprimer définitivement',
    failed: 'Suppression impossible. Vérifiez votre connexion et réessayez.',
    signInFirst: 'Votre session avait pris fin. Reconnectez-vous pour supprimer votre compte.',
    done: 'Compte supprimé. Vos favoris restent sur ce téléphone.',
  },
};
