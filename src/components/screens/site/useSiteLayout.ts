import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/layout';

interface SiteLayout {
  /** True on a short screen or with large text, where the header shrinks for the content. */
  isCompact: boolean;
  /** How much taller the banner is on the Now tab. */
  bannerExpansion: number;
  /** The width between the screen margins. */
  contentWidth: number;
  windowHeight: number;
}

/** In points at the default text size. */
const MIN_REGULAR_HEIGHT = 640;
const BANNER_EXPANSION_RATIO = 0.1;

export function useSiteLayout(): SiteLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  return {
    isCompact,
    bannerExpansion: isCompact ? 0 : Math.round(height * BANNER_EXPANSION_RATIO),
    contentWidth: width - 2 * SPACING.lg,
    windowHeight: height,
  };
}
