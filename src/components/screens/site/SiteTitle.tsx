import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Site } from '@/api/types';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { getDistanceMeters } from '@/domain/geography';
import { useFormatters } from '@/hooks/useFormatters';
import { useUserPosition } from '@/stores/userPositionStore';

import { useSiteLayout } from './useSiteLayout';

const LONG_NAME_LENGTH = 40;
/** The title does not scroll, so larger text would take the room of every tab. */
const MAX_FONT_SCALE = 1.2;

export function SiteTitle({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { isCompact } = useSiteLayout();
  const userPosition = useUserPosition();
  const distance = userPosition && formatDistance(getDistanceMeters(userPosition, site));

  return (
    <View style={[styles.titles, { paddingTop: isCompact ? SPACING.md : SPACING.lg }]}>
      <AppText
        variant={isCompact || site.name.length > LONG_NAME_LENGTH ? 'headingSmall' : 'heading'}
        role="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {site.name}
      </AppText>
      {!isCompact && (
        <AppText variant="bodySmall" secondary>
          {t(`conditions.siteKind.${site.kind}`)}
          {distance !== null && ` · ${t('site.distanceFromUser', { distance })}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { gap: 2, paddingHorizontal: SPACING.lg } });
