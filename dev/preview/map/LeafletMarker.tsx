import { Asset } from 'expo-asset';
import { Icon, Marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';

import { MARKER_IMAGES } from '@/constants/markerImages';
import type { MapMarker } from '@/services/map';

interface LeafletMarkerProps extends MapMarker {
  map: LeafletMap;
  interactive: boolean;
  onPress?: (markerId: string) => void;
}

const MARKER_SIZE = 44;
const SELECTED_MARKER_SIZE = 64;

/** Leaflet gives an interactive marker the role "button", named by its `alt` text. */
export function LeafletMarker(props: LeafletMarkerProps): null {
  const { map, id, lat, lon, icon, label, zIndex = 0, interactive, onPress } = props;
  const handlePress = useEffectEvent(() => onPress?.(id));

  useEffect(() => {
    const size = icon.endsWith('-selected') ? SELECTED_MARKER_SIZE : MARKER_SIZE;
    const marker = new Marker([lat, lon], {
      icon: new Icon({
        iconUrl: Asset.fromModule(MARKER_IMAGES[icon]).uri,
        iconSize: [size, size],
      }),
      alt: label,
      zIndexOffset: zIndex * 1000,
      interactive,
      keyboard: interactive,
      autoPanOnFocus: false,
    });
    marker.on('click keypress', () => handlePress()).addTo(map);
    return () => void marker.remove();
  }, [map, lat, lon, icon, label, zIndex, interactive]);

  return null;
}
