import type { Palette } from './palette';

export const darkPalette: Palette = {
  scheme: 'dark',
  background: '#111111',
  surface: '#1f2225',
  floating: '#17191b',
  separator: '#33373c',
  textPrimary: '#ffffff',
  textSecondary: '#b6bdc7',
  textDisabled: '#8b929c',
  accent: '#5bb8f0',
  onAccent: '#06283d',
  accentTone: { background: '#10303f', text: '#8ed2f8' },
  danger: '#fca5a5',
  toast: { background: '#2c3a55', text: '#ffffff', action: '#8ed2f8' },
  // A shadow alone does not show on the dark map, so a faint outline comes first.
  shadow: '0 0 0 1px rgba(255, 255, 255, 0.12), 0 2px 10px rgba(0, 0, 0, 0.6)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  rating: {
    GOOD: { solid: '#15803d', onSolid: '#ffffff', background: '#12321e', text: '#86efac' },
    CAUTION: { solid: '#f59014', onSolid: '#1f1300', background: '#3d2608', text: '#fdba74' },
    NOT_PRACTICABLE: {
      solid: '#d42a2a',
      onSolid: '#ffffff',
      background: '#431616',
      text: '#fca5a5',
    },
    UNKNOWN: { solid: '#6b7280', onSolid: '#ffffff', background: '#33373c', text: '#d1d5db' },
  },
};
