/** Colours over and around photos, which are the same in both themes. */
export const photoPalette = {
  /** From top to bottom. It keeps a light status bar legible over a bright sky. */
  statusBarScrim: ['rgba(4, 44, 78, 0.8)', 'rgba(4, 44, 78, 0.46)', 'rgba(4, 44, 78, 0)'],
  viewerBackground: '#000000',
  caption: { background: 'rgba(0, 0, 0, 0.68)', text: '#ffffff' },
} as const;
