export const about = {
  title: 'À propos de Limni',
  summary: 'Sources, sécurité et vie privée',
  tagline: 'Niveaux et débits pour pagayer, pêcher et naviguer.',
  version: 'Version {{version}}',
  openFailed: 'Impossible d’ouvrir ce site web.',
  sources: {
    title: 'Sources et partenaires',
    floodService: 'Service national de surveillance des crues',
    loadFailed: 'La liste des partenaires n’a pas pu être chargée.',
  },
  levels: {
    title: 'Pourquoi les niveaux varient',
    natural: {
      title: 'Pluie et fonte des neiges',
      body: 'Une pluie loin en amont peut faire monter la rivière des heures plus tard, même sous un ciel bleu. La fonte des neiges en fait autant au printemps.',
    },
    artificial: {
      title: 'Production d’électricité',
      body: 'Barrages et centrales lâchent de l’eau selon les besoins en électricité. En aval, la rivière peut monter en quelques minutes, tandis que le lac baisse.',
    },
  },
  safetyTitle: 'Avertissement de sécurité',
  privacy: {
    title: 'Vos données personnelles',
    account: {
      title: 'Seulement avec un compte',
      body: 'Notre serveur conserve votre adresse e-mail, vos favoris, vos réglages de notification et vos dates de connexion. Supprimer votre compte les efface.',
    },
    position: {
      title: 'Votre position',
      body: 'Elle reste sur ce téléphone, sauf si vous demandez un itinéraire. Notre serveur la transmet alors au service de calcul, sans la conserver.',
    },
    google: {
      title: 'La carte sur Android',
      body: 'La carte est fournie avec l’appli, mais le composant cartographique d’Android contacte Google, qui reçoit des données techniques comme votre adresse IP.',
    },
  },
  credits: {
    title: 'Crédits',
    map: 'Carte',
    mapSources:
      '© les contributeurs d’OpenStreetMap (ODbL), GeoNames (CC BY 4.0), INSEE (Licence Ouverte), NOAA GLOBE, NASA SRTM, GSHHG (LGPL), ECMWF, Natural Earth',
    readings: 'Mesures du service des crues',
    weather: 'Météo',
    routes: 'Itinéraires',
    routesSource: '© les contributeurs d’OpenStreetMap, ODbL',
  },
};
