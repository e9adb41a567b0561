export const favourites = {
  title: 'Favoris',
  add: 'Ajouter aux favoris',
  remove: 'Retirer des favoris',
  limitReached: 'Vous avez déjà {{max}} favoris. Retirez-en un pour ajouter ce site.',
  empty: 'Aucun favori pour l’instant – touchez l’étoile d’un site.',
  emptyDetail: 'Comparez vos sites habituels d’un coup d’œil, même sans réseau.',
  openMap: 'Explorer la carte',
  moveUp: 'Monter',
  moveDown: 'Descendre',
  moved: '{{name}} est en position {{position}} sur {{total}}',
  overflow: {
    title_one: '{{count}} favori n’a pas été gardé',
    title_other: '{{count}} favoris n’ont pas été gardés',
    message: 'Votre compte est limité à {{max}} favoris. Il n’y avait plus de place pour :',
    dismiss: 'Compris',
  },
};
