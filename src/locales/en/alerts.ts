export const alerts = {
  title: 'Alerts',
  tabLabel_one: 'Alerts, {{count}} in force',
  tabLabel_other: 'Alerts, {{count}} in force',
  filterLabel: 'Alerts to show',
  filterAll: 'All alerts',
  filterFavourites: 'Favourites only',
  upcoming: 'Coming up',
  type: {
    CLOSURE: 'Closure',
    RELEASE: 'Release',
    POLLUTION: 'Pollution',
    WORKS: 'Works',
    OTHER: 'Notice',
  },
  validity: {
    sameDay: '{{start}} to {{end}}',
    severalDays: '{{start}} to {{end}}',
    startedOpenEnded: 'Since {{start}}, until further notice',
    upcomingOpenEnded: 'From {{start}}, until further notice',
  },
  showAllSites: 'Show all {{total}} sites',
  emptyAll: {
    title: 'No alerts in force',
    message: 'Closures, water releases and works appear here. Levels can still change suddenly.',
  },
  emptyFavourites: {
    title: 'No alerts on your favourites',
    message: 'Nothing is in force at the sites you starred. Levels can still change suddenly.',
  },
  noFavourites: {
    title: 'No favourites to follow',
    message: 'Tap the star on a site to see its alerts here.',
  },
  loadFailed: {
    title: 'Alerts couldn’t be loaded',
    message: 'A closure could be in force, so no site is rated Good until they load.',
  },
};
