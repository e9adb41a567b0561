import { useEffect, useEffectEvent, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import type { Site } from '@/api/types';
import { MapView } from '@/components/map/MapView';
import { buildSiteFeature } from '@/domain/map/clusters';
import type { Town } from '@/domain/map/gazetteer';
import type { MapHandle } from '@/services/map';

import type { MapCamera } from './useMapCamera';
import { useMapFeatures } from './useMapFeatures';
import { useMapMarkers } from './useMapMarkers';
import { useOverviewTarget } from './useOverviewTarget';

interface SiteMapProps {
  ref: Ref<MapHandle>;
  camera: MapCamera;
  sites: readonly Site[];
  selectedSite: Site | undefined;
  town: Town | undefined;
  interactive: boolean;
  onSelectSite: (siteId: string | null) => void;
}

export function SiteMap({
  ref,
  camera,
  sites,
  selectedSite,
  town,
  interactive,
  onSelectSite,
}: SiteMapProps): ReactElement {
  const overviewTarget = useOverviewTarget(camera);
  const { features, getSplitZoom } = useMapFeatures(sites, camera.viewport);
  // The selected site keeps a marker of its own when a cluster absorbs it.
  const isSelectionAbsent = selectedSite && !features.some(({ id }) => id === selectedSite.id);
  const markers = useMapMarkers(
    isSelectionAbsent ? [...features, buildSiteFeature(selectedSite)] : features,
    selectedSite?.id,
    town,
  );

  const revealMarker = useEffectEvent((markerId: string | undefined) => {
    const marker = markers.find(({ id }) => id === markerId);
    if (marker && !camera.isInClearArea(marker)) camera.centerOn(marker, camera.viewport?.zoom);
  });
  // The card's height is known only after the selection, when the bottom padding changes.
  useEffect(() => revealMarker(selectedSite?.id), [selectedSite?.id, camera.padding.bottom]);

  function handleMarkerPress(markerId: string): void {
    const feature = features.find(({ id }) => id === markerId);
    if (feature?.kind === 'site') onSelectSite(feature.site.id);
    if (feature?.kind === 'cluster') {
      onSelectSite(null);
      camera.centerOn(feature.position, getSplitZoom(feature));
    }
  }

  return (
    <MapView
      ref={ref}
      style={StyleSheet.absoluteFill}
      initialTarget={overviewTarget}
      markers={markers}
      interactive={interactive}
      onPress={() => onSelectSite(null)}
      onMarkerPress={handleMarkerPress}
      onViewportChange={camera.setViewport}
    />
  );
}
