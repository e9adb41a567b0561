export interface LandscapePalette {
  /** Gradient stops, from top to bottom. */
  sky: [string, string];
  water: [string, string];
  /** From the horizon to the foreground. */
  hills: [string, string, string, string];
  sun: string;
  tree: string;
  highlight: string;
}

const NOON: LandscapePalette = {
  sky: ['#bfe0f5', '#f6f1e4'],
  water: ['#8fcdf0', '#3590cf'],
  hills: ['#b9d3cf', '#94bca6', '#66a07f', '#417f5e'],
  sun: '#ffffff',
  tree: '#265a43',
  highlight: '#ffffff',
};

const DAWN: LandscapePalette = {
  sky: ['#f7cfae', '#fdf0dc'],
  water: ['#b5d3ea', '#4f93c8'],
  hills: ['#d3c3d3', '#a9a9c6', '#7c93ab', '#517587'],
  sun: '#fffaf0',
  tree: '#2f5260',
  highlight: '#ffffff',
};

const AUTUMN: LandscapePalette = {
  sky: ['#cfe6ea', '#fbf1d6'],
  water: ['#9bd2e2', '#3b93b8'],
  hills: ['#d2d6b8', '#bcc088', '#9aa75e', '#6f8a48'],
  sun: '#fffdf2',
  tree: '#41602f',
  highlight: '#ffffff',
};

const NIGHT: LandscapePalette = {
  sky: ['#0d2038', '#31527a'],
  water: ['#4189ba', '#174a75'],
  hills: ['#2f4d68', '#254556', '#1b3a42', '#132d2f'],
  sun: '#e8f1f8',
  tree: '#0a1c1d',
  highlight: '#cfe6f7',
};

const DUSK: LandscapePalette = {
  sky: ['#231f45', '#a2626a'],
  water: ['#6f7fb4', '#28406f'],
  hills: ['#5d4a72', '#433d63', '#2d3350', '#1c263b'],
  sun: '#ffe3c2',
  tree: '#101828',
  highlight: '#f3dcd2',
};

export const LANDSCAPE_PALETTES: Record<
  'light' | 'dark',
  [LandscapePalette, ...LandscapePalette[]]
> = {
  light: [NOON, DAWN, AUTUMN],
  dark: [NIGHT, DUSK],
};
