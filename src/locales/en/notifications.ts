export const notifications = {
  title: 'Notifications',
  alerts: {
    title: 'Alerts on favourites',
    description: 'Closures, releases, works and more',
  },
  practicable: {
    title: 'A favourite turns Good',
    description: '{{activity}}, at most once a day per site',
  },
  delayWarning: 'A notification can arrive hours late. Always open Limni before you set out.',
  blocked: 'This phone blocks Limni’s notifications.',
  openSettings: 'Enable in settings',
  allow: 'Allow notifications',
  saveFailed: 'Couldn’t save this setting. Check your connection and try again.',
  alertTitle: '{{type}}: {{title}}',
  reading: '{{quantity}} at {{time}}',
  goodBody: '{{activity}}: Good, {{reading}}. Check again before you set out.',
  signedOutTitle: 'Notifications have stopped',
  signedOutBody: 'Your session has ended. Sign in again to follow your favourites.',
};
