import 'leaflet/dist/leaflet.css';

import { LayerGroup, Polyline } from 'leaflet';
import { useEffect, useRef, type ReactElement } from 'react';

import { ROUTE_OUTLINE_WIDTH, ROUTE_WIDTH, type MapSurfaceProps } from '@/services/map';

import { ArchiveTileLayer } from './ArchiveTileLayer';
import { LeafletMarker } from './LeafletMarker';
import { useLeafletMap } from './useLeafletMap';

/** Stands in for react-native-maps, which has no browser implementation. */
export function PreviewMapSurface(props: MapSurfaceProps): ReactElement {
  const { palette, markers, route, interactive, onMarkerPress } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useLeafletMap(containerRef, props);

  useEffect(() => {
    if (map === null) return;
    const layer = new ArchiveTileLayer(palette.scheme).addTo(map);
    return () => void layer.remove();
  }, [map, palette.scheme]);

  useEffect(() => {
    if (map === null || route === undefined) return;
    const points = route.map(({ lat, lon }) => ({ lat, lng: lon }));
    const layer = new LayerGroup([
      new Polyline(points, { color: palette.background, weight: ROUTE_OUTLINE_WIDTH }),
      new Polyline(points, { color: palette.textPrimary, weight: ROUTE_WIDTH }),
    ]).addTo(map);
    return () => void layer.remove();
  }, [map, route, palette]);

  return (
    <div
      ref={containerRef}
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: 'transparent' }}
    >
      {map &&
        markers.map((marker) => (
          <LeafletMarker
            key={marker.id}
            {...marker}
            map={map}
            interactive={interactive}
            onPress={onMarkerPress}
          />
        ))}
    </div>
  );
}
