import { least } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Site } from '@/api/types';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { OfflineBanner } from '@/components/toast/OfflineBanner';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { buildPadding, getViewportBounds, type Viewport } from '@/domain/map/camera';
import { containsPosition, getDistanceMeters } from '@/domain/map/geography';
import { useLoadStatus } from '@/hooks/useLaunchData';

import { FloatingPill } from './FloatingPill';
import type { MapCamera } from './useMapCamera';

interface MapStatusProps {
  sites: readonly Site[];
  camera: MapCamera;
}

/** Returns the nearest site if none is on screen. */
function findSiteToSuggest(sites: readonly Site[], viewport: Viewport): Site | undefined {
  const bounds = getViewportBounds(viewport, buildPadding(0));
  if (sites.some((site) => containsPosition(bounds, site))) return undefined;
  return least(sites, (site) => getDistanceMeters(viewport.center, site));
}

/** The pills under the header, which explain missing or ageing markers. */
export function MapStatus({ sites, camera }: MapStatusProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const isLoading = useLoadStatus('sites') === 'loading';
  const suggestedSite = camera.viewport && findSiteToSuggest(sites, camera.viewport);

  return (
    <View style={styles.column}>
      <OfflineBanner />
      {isLoading && (
        <View accessible role="progressbar" aria-label={t('map.loadingSites')} style={styles.row}>
          <FloatingPill>
            <ActivityIndicator color={accent} aria-hidden />
            <AppText variant="label">{t('map.loadingSites')}</AppText>
          </FloatingPill>
        </View>
      )}
      {suggestedSite && (
        <Touchable
          label={`${t('map.noSitesInView')}, ${t('map.showNearestSite')}`}
          onPress={() => camera.centerOn(suggestedSite)}
          style={styles.row}
        >
          <FloatingPill>
            <AppText variant="bodySmall">{t('map.noSitesInView')}</AppText>
            <AppText variant="label" color={accent}>
              {t('map.showNearestSite')}
            </AppText>
          </FloatingPill>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  row: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
