import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

interface SiteLayout {
  isCompact: boolean;
  /** How much taller the banner is on the Now tab. */
  bannerExpansion: number;
  /** The width between the screen margins. */
  contentWidth: number;
  windowHeight: number;
}

const BANNER_EXPANSION_RATIO = 0.1;

export function useSiteLayout(): SiteLayout {
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  return {
    isCompact,
    bannerExpansion: isCompact ? 0 : Math.round(height * BANNER_EXPANSION_RATIO),
    contentWidth: width - 2 * SPACING.lg,
    windowHeight: height,
  };
}
