import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Site } from '@/api/types';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import type { SiteAssessment } from '@/domain/assessment';
import { getDistanceMeters } from '@/domain/map/geography';
import { useFormatters } from '@/hooks/useFormatters';
import { useUserPosition } from '@/stores/userPositionStore';

import { SiteVerdict } from './SiteVerdict';
import { useSiteLayout } from './useSiteLayout';

interface SiteHeaderProps {
  site: Site;
  assessment: SiteAssessment | null;
  /** Replaces the site's kind and distance with the verdict of `assessment`. */
  showsVerdict: boolean;
}

const LONG_NAME_LENGTH = 40;
/** The header does not scroll, so a larger title would leave the tabs too little height. */
const MAX_TITLE_FONT_SCALE = 1.2;
const FADE_TIMING = { duration: 150 };

/** Its height is the same on every tab, so the pager is not laid out during a page transition. */
export function SiteHeader({ site, assessment, showsVerdict }: SiteHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { isCompact } = useSiteLayout();
  const userPosition = useUserPosition();
  const distance = userPosition && formatDistance(getDistanceMeters(userPosition, site));

  return (
    <View style={[styles.header, { paddingTop: isCompact ? SPACING.md : SPACING.lg }]}>
      <AppText
        variant={isCompact || site.name.length > LONG_NAME_LENGTH ? 'headingSmall' : 'heading'}
        role="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {site.name}
      </AppText>
      <View>
        <FadingView
          isVisible={!showsVerdict || assessment === null}
          style={assessment && styles.overlay}
        >
          <AppText variant="bodySmall" secondary maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t(`conditions.siteKind.${site.kind}`)}
            {distance !== null && ` · ${t('site.distanceFromUser', { distance })}`}
          </AppText>
        </FadingView>
        {assessment && (
          <FadingView isVisible={showsVerdict}>
            <SiteVerdict assessment={assessment} />
          </FadingView>
        )}
      </View>
    </View>
  );
}

interface FadingViewProps extends PropsWithChildren {
  isVisible: boolean;
  style?: ViewStyle | null;
}

function FadingView({ isVisible, style, children }: FadingViewProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));
  return (
    <Animated.View aria-hidden={!isVisible} style={[style, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  overlay: { position: 'absolute' },
});
