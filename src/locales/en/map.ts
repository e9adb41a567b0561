export const map = {
  title: 'Map',
  showList: 'Show nearby sites',
  showMap: 'Show the map',
  locate: 'Show my position',
  openRatingGuide: 'What the colours mean',
  userPosition: 'Your position',
  cluster: '{{count}} sites, zoom in',
  measured: 'Measured {{time}} · {{age}}',
  measuredSeparately: '{{measure}} {{time}} · {{age}}',
  openSite: 'Open {{site}}',
  closePreview: 'Close the preview',
  loadingSites: 'Loading sites…',
  noSitesInView: 'No sites in this area',
  showNearestSite: 'Show the nearest',
  outsideMap: 'You are outside the area that this map covers.',
  tilesFailed: 'Couldn’t prepare the map. Free up some space on this phone.',
  noSites: {
    title: 'No sites for this activity yet',
    message: 'Choose another activity to see its sites.',
  },
};

export const nearby = {
  nearUser: 'Near you',
  nearMapCenter: 'Near the map’s centre',
  nearTown: 'Near {{town}}',
  useMyPosition: 'Sort from my position',
  filterLabel: 'Sites to list',
  filterAll: 'All sites',
  filterPracticable: 'Practicable now',
  nonePracticable: {
    title: 'Nothing practicable right now',
    message: 'No site is rated Good and free of warnings for this activity.',
    action: 'Show all sites',
  },
};

export const search = {
  placeholder: 'Search sites and places',
  clear: 'Clear the search',
  sites: 'Sites',
  towns: 'Places',
  sitesFailed: 'Sites couldn’t be loaded, so they aren’t searched.',
  townsFailed: 'Places couldn’t be loaded, so they aren’t searched.',
  prompt: {
    title: 'Find a river, a lake or a town',
    message: 'Search also works without signal.',
  },
  noResult: {
    title: 'No results for “{{query}}”',
    message: 'Check the spelling, or try the name of the river or of a larger town nearby.',
  },
};

export const location = {
  openSettings: 'Settings',
  failure: {
    DENIED: 'Limni isn’t allowed to use your position.',
    SWITCHED_OFF: 'Location is switched off. Turn it on in your phone’s settings.',
    TIMED_OUT: 'Couldn’t find your position. Try again under open sky.',
  },
};
