export const disclaimer = {
  title: 'Avant d’aller au bord de l’eau',
  updated: 'Cet avertissement a changé. Merci de le relire.',
  levels: {
    title: 'Le niveau peut varier brusquement',
    body: 'Barrages et centrales lâchent de l’eau à toute heure, même par beau temps.',
  },
  data: {
    title: 'Les données sont indicatives',
    body: 'Une mesure peut arriver en retard ou être erronée. L’éditeur décline toute responsabilité.',
  },
  care: {
    title: 'Redoublez de prudence près de l’eau',
    body: 'Respectez les panneaux sur place et gardez toujours un repli vers la berge.',
  },
  accept: 'Accepter',
};
