export const favourites = {
  title: 'Favourites',
  add: 'Add to favourites',
  remove: 'Remove from favourites',
  limitReached: 'You already have {{max}} favourites. Remove one to add this site.',
  empty: 'No favourites yet – tap the star on a site.',
  emptyDetail: 'Compare your usual spots at a glance, even without signal.',
  openMap: 'Explore the map',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moved: '{{name}} is now {{position}} of {{total}}',
  overflow: {
    title_one: '{{count}} favourite was left out',
    title_other: '{{count}} favourites were left out',
    message: 'Your account holds {{max}} favourites at most. There was no room for:',
    dismiss: 'Got it',
  },
};
