/** Colours over and around photos, which are the same in both themes. */
export const photoPalette = {
  /** From top to bottom. It keeps a light status bar legible over a bright sky. */
  statusBarScrim: ['rgba(6, 24, 40, 0.7)', 'rgba(6, 24, 40, 0.36)', 'rgba(6, 24, 40, 0)'],
  viewerBackground: '#000000',
  caption: { background: 'rgba(0, 0, 0, 0.68)', text: '#ffffff' },
} as const;
