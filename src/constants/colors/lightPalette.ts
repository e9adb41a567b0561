import type { Palette } from './palette';

export const lightPalette: Palette = {
  scheme: 'light',
  background: '#ffffff',
  surface: '#f3f5f7',
  floating: '#ffffff',
  separator: '#e5e7eb',
  textPrimary: '#111827',
  textSecondary: '#4b5563',
  textDisabled: '#666e7c',
  accent: '#0b6ba8',
  onAccent: '#ffffff',
  accentTone: { background: '#e2f0fa', text: '#0a5f96' },
  danger: '#a81c1c',
  toast: { background: '#1f2c44', text: '#ffffff', action: '#8ed2f8' },
  shadow: '0 2px 8px rgba(17, 24, 39, 0.22)',
  scrim: 'rgba(17, 24, 39, 0.5)',
  rating: {
    GOOD: { solid: '#15803d', onSolid: '#ffffff', background: '#dcf5e3', text: '#12652f' },
    CAUTION: { solid: '#f59014', onSolid: '#1f1300', background: '#ffedd5', text: '#8f4200' },
    NOT_PRACTICABLE: {
      solid: '#d42a2a',
      onSolid: '#ffffff',
      background: '#fde3e3',
      text: '#a81c1c',
    },
    UNKNOWN: { solid: '#6b7280', onSolid: '#ffffff', background: '#e5e7eb', text: '#4b5563' },
  },
};
