export interface Theme {
  name: 'light' | 'dark';
  /** One colour for each of LAND_ELEVATIONS_METRES. */
  land: string[];
  shadow: { color: string; opacity: number };
  highlight: { color: string; opacity: number };
  /** Translucent colour that mutes the land outside the country. */
  foreignLand: string;
  border: string;
  road: string;
  river: string;
  stream: string;
  lake: string;
  shore: string;
  sea: string;
  coastline: string;
  halo: string;
  text: { town: string; village: string; water: string; sea: string; terrain: string };
}

export const LAND_ELEVATIONS_METRES = [0, 150, 380, 700, 1050, 1450, 2100, 3000];

export const THEMES: Theme[] = [
  {
    name: 'light',
    land: ['#f0f2e0', '#e8efd5', '#dceac8', '#d0e3bd', '#d6dfba', '#e9e0c8', '#e8e2d8', '#fbfbfb'],
    shadow: { color: '#4c6f66', opacity: 0.5 },
    highlight: { color: '#fffef2', opacity: 0.62 },
    foreignLand: '#f1f0eca8',
    border: '#a59eae',
    road: '#ffffffd0',
    river: '#3494d2',
    stream: '#93c6e2',
    lake: '#6dbbe8',
    shore: '#2f8cc7',
    sea: '#a9d4ea',
    coastline: '#74b3d8',
    halo: '#f7f9f0e0',
    text: {
      town: '#1f2b28',
      village: '#48564f',
      water: '#125e94',
      sea: '#2a6690',
      terrain: '#5d5f40',
    },
  },
  {
    name: 'dark',
    land: ['#1d282a', '#1e2b2b', '#20312e', '#233831', '#2c3c33', '#394038', '#404644', '#565d60'],
    shadow: { color: '#04090d', opacity: 0.68 },
    highlight: { color: '#7f9d90', opacity: 0.26 },
    foreignLand: '#1a1d20a8',
    border: '#63626f',
    road: '#8a979338',
    river: '#45a9e3',
    stream: '#2c627f',
    lake: '#2680b8',
    shore: '#5bbcf0',
    sea: '#0c2c42',
    coastline: '#245a7c',
    halo: '#121b1be0',
    text: {
      town: '#eaf1ed',
      village: '#aebdb6',
      water: '#8ed2f8',
      sea: '#6aa5c8',
      terrain: '#b0b096',
    },
  },
];
