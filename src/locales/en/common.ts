export const common = {
  localeTag: 'en-GB',
  appName: 'Limni',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismissMessage: 'Dismiss the message',
  loading: 'Loading',
  retry: 'Retry',
  storageFailed: 'Couldn’t save on this phone. Free up some space.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Limni couldn’t show this screen. Your favourites and settings are safe.',
  crashAction: 'Reopen Limni',
};

export const connection = {
  updated: 'Updated {{time}}',
  offlineSince: 'Offline – data from {{time}}',
  retryHint: 'Tries to refresh the water data',
  refreshFailed: 'Couldn’t refresh the water data',
  siteRefreshFailed: 'Couldn’t refresh. Showing saved data.',
  firstLoadTitle: 'No water data yet',
  firstLoadMessage:
    'Limni needs a connection once to download the sites. After that it also opens without signal.',
};

export const time = {
  justNow: 'just now',
  minutesAgo: '{{value}} min ago',
  hoursAgo: '{{value}} h ago',
  daysAgo: '{{value}} d ago',
  today: 'today {{time}}',
  yesterday: 'yesterday {{time}}',
  tomorrow: 'tomorrow {{time}}',
  dayAndTime: '{{day}} {{time}}',
};
