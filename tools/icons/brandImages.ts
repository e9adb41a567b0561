/** Values for the placeholders of svg/brand.svg, with the output width in pixels. */
export interface BrandImage {
  width: number;
  markScale: number;
  staffColor: string;
  waterColor: string;
  lowerWaveOpacity: number;
  hasBackground?: boolean;
}

const ON_ACCENT = { staffColor: '#ffffff', waterColor: '#8fd6ff', lowerWaveOpacity: 0.55 };
const MONOCHROME = { staffColor: '#ffffff', waterColor: '#ffffff', lowerWaveOpacity: 1 };

// Android may crop an adaptive icon or a splash image to a circle of 61 % of its width.
const SAFE_ZONE_SCALE = 0.68;

export const BRAND_IMAGES: Record<string, BrandImage> = {
  icon: { ...ON_ACCENT, width: 1024, markScale: 1.06, hasBackground: true },
  'adaptive-icon': { ...ON_ACCENT, width: 1024, markScale: SAFE_ZONE_SCALE },
  'adaptive-icon-monochrome': { ...MONOCHROME, width: 1024, markScale: SAFE_ZONE_SCALE },
  'notification-icon': { ...MONOCHROME, width: 96, markScale: 1.4 },
  'splash-light': {
    width: 1024,
    markScale: SAFE_ZONE_SCALE,
    staffColor: '#0b6ba8',
    waterColor: '#5bb8f0',
    lowerWaveOpacity: 0.55,
  },
  'splash-dark': { ...ON_ACCENT, width: 1024, markScale: SAFE_ZONE_SCALE, waterColor: '#5bb8f0' },
};
