export const account = {
  title: 'Account',
  invitation: {
    title: 'Stay ahead of the water',
    alerts: 'Get notified of new alerts on your favourites',
    practicable: 'Hear when one of them turns Good',
    sync: 'Keep the same favourites on every device',
  },
  sync: {
    synced: 'Favourites synced',
    pending: 'Syncing favourites…',
    failed: 'Favourites not synced yet',
  },
  theme: { title: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'Automatic', en: 'English', fr: 'Français' },
  signOut: 'Sign out',
  signedOut: 'Signed out. Your favourites stay on this phone.',
  sessionEnded: 'Your session has ended. Sign in again for sync and notifications.',
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your e-mail address, notification settings and synced favourites will be permanently erased from our server. Your favourites stay on this phone.',
    confirm: 'Delete permanently',
    failed: 'Couldn’t delete your account. Check your connection and try again.',
    signInFirst: 'Your session had ended. Sign in again to delete your account.',
    done: 'Account deleted. Your favourites stay on this phone.',
  },
};
