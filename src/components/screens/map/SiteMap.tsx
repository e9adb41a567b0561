import { useEffect, useEffectEvent, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import type { Site } from '@/api/types';
import { MapView } from '@/components/map/MapView';
import { BASEMAP, CAMERA_LIMITS, REGION_CENTER } from '@/constants/basemap';
import { buildPadding, type CameraTarget } from '@/domain/camera';
import {
  buildClusterIndex,
  buildSiteFeature,
  getExpansionZoom,
  listMapFeatures,
} from '@/domain/clusters';
import type { Town } from '@/domain/gazetteer';
import type { MapHandle } from '@/services/map';

import type { MapCamera } from './useMapCamera';
import { useMapMarkers } from './useMapMarkers';

interface SiteMapProps {
  ref: Ref<MapHandle>;
  camera: MapCamera;
  sites: readonly Site[];
  selectedSite: Site | undefined;
  town: Town | undefined;
  interactive: boolean;
  onSelectSite: (siteId: string | null) => void;
}

/** The top padding is about the height of the header, which is not laid out yet. */
const REGION_TARGET: CameraTarget = {
  positions: [REGION_CENTER],
  maxZoom: BASEMAP.countryMaxZoom,
  padding: { ...buildPadding(0), top: 120 },
};

export function SiteMap({
  ref,
  camera,
  sites,
  selectedSite,
  town,
  interactive,
  onSelectSite,
}: SiteMapProps): ReactElement {
  const { viewport } = camera;
  const index = useMemo(() => buildClusterIndex(sites, CAMERA_LIMITS.maxZoom), [sites]);
  const features = useMemo(
    () => (viewport ? listMapFeatures(index, viewport) : []),
    [index, viewport],
  );
  // The selected site keeps a marker of its own when a cluster absorbs it.
  const isSelectionAbsent = selectedSite && !features.some(({ id }) => id === selectedSite.id);
  const markers = useMapMarkers(
    isSelectionAbsent ? [...features, buildSiteFeature(selectedSite)] : features,
    selectedSite?.id,
    town,
  );

  const revealMarker = useEffectEvent((markerId: string | undefined) => {
    const marker = markers.find(({ id }) => id === markerId);
    if (marker && !camera.isInClearArea(marker)) camera.centerOn(marker, viewport?.zoom);
  });
  // The card's height is known only after the selection, when the bottom padding changes.
  useEffect(() => revealMarker(selectedSite?.id), [selectedSite?.id, camera.padding.bottom]);

  function handleMarkerPress(markerId: string): void {
    const feature = features.find(({ id }) => id === markerId);
    if (feature?.kind === 'site') onSelectSite(feature.site.id);
    if (feature?.kind === 'cluster' && viewport) {
      onSelectSite(null);
      camera.centerOn(feature.position, getExpansionZoom(index, feature, viewport.zoom));
    }
  }

  return (
    <MapView
      ref={ref}
      style={StyleSheet.absoluteFill}
      initialTarget={REGION_TARGET}
      markers={markers}
      interactive={interactive}
      onPress={() => onSelectSite(null)}
      onMarkerPress={handleMarkerPress}
      onViewportChange={camera.setViewport}
    />
  );
}
