export const about = {
  title: 'About Limni',
  summary: 'Data sources, safety and privacy',
  tagline: 'Water levels and flows for paddlers, anglers and boaters.',
  version: 'Version {{version}}',
  openFailed: 'Couldn’t open this website.',
  sources: {
    title: 'Data sources and partners',
    floodService: 'National flood-monitoring service',
    loadFailed: 'The list of partners couldn’t be loaded.',
  },
  levels: {
    title: 'Why levels change',
    natural: {
      title: 'Rain and snowmelt',
      body: 'Rain far upstream can raise a river hours later, even under a clear sky. Melting snow does the same in spring.',
    },
    artificial: {
      title: 'Electricity production',
      body: 'Dams and their plants release water when electricity is needed. The river below can rise within minutes, while the lake above drops.',
    },
  },
  safetyTitle: 'Safety notice',
  privacy: {
    title: 'Your personal data',
    account: {
      title: 'Only if you sign in',
      body: 'Our server keeps your e-mail address, favourites, notification settings and sign-in dates. Deleting your account erases them.',
    },
    position: {
      title: 'Your position',
      body: 'It stays on this phone until you ask for a route. It then goes through our server to the routing service, and we don’t store it.',
    },
    google: {
      title: 'The map on Android',
      body: 'The map comes with the app, but Android’s map component contacts Google, which receives technical data such as your IP address.',
    },
  },
  credits: {
    title: 'Credits',
    map: 'Map',
    mapSources:
      '© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0), INSEE (Licence Ouverte), NOAA GLOBE, NASA SRTM, GSHHG (LGPL), ECMWF, Natural Earth',
    readings: 'Flood service readings',
    weather: 'Weather',
    routes: 'Routes',
    routesSource: '© OpenStreetMap contributors, ODbL',
  },
};
