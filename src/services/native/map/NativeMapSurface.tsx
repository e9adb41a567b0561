import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type MapViewProps } from 'react-native-maps';

import { CAMERA_LIMITS } from '@/constants/basemap';

import { NativeMarker } from './NativeMarker';
import { NativeOverlays } from './NativeOverlays';
import { useIsMapMounted } from './useIsMapMounted';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';
import { useNativeCamera } from './useNativeCamera';
import type { MapSurfaceProps } from '../../map';

// Apple's map has no "none" type, and the library's zoom levels are deprecated on it.
const PLATFORM_PROPS = Platform.select<MapViewProps>({
  android: {
    mapType: 'none',
    minZoomLevel: CAMERA_LIMITS.minZoom,
    maxZoomLevel: CAMERA_LIMITS.maxZoom,
    moveOnMarkerPress: false,
    toolbarEnabled: false,
    zoomControlEnabled: false,
  },
});

export function NativeMapSurface(props: MapSurfaceProps): ReactElement {
  const { palette, markers, route, interactive, onPress, onMarkerPress } = props;
  const mapRef = useRef<MapView>(null);
  const camera = useNativeCamera(mapRef, props);
  const isMapMounted = useIsMapMounted();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    // A marker's press event bubbles up to the map.
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <View testID="map-frame" style={StyleSheet.absoluteFill} onLayout={camera.handleLayout}>
      {isMapMounted && camera.region && (
        <MapView
          {...PLATFORM_PROPS}
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          initialRegion={camera.region}
          userInterfaceStyle={palette.scheme}
          scrollEnabled={interactive}
          zoomEnabled={interactive}
          rotateEnabled={false}
          pitchEnabled={false}
          onMapReady={camera.handleMapReady}
          onRegionChangeComplete={camera.handleRegionChange}
          onPress={handlePress}
          onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
        >
          <NativeOverlays key={palette.scheme} palette={palette} route={route} />
          {markers.map((marker) => (
            <NativeMarker
              // iOS misplaces a marker whose size changes, so a new icon remounts.
              key={`${marker.id}:${marker.icon}`}
              {...marker}
              isScreenReaderEnabled={isScreenReaderEnabled}
            />
          ))}
        </MapView>
      )}
    </View>
  );
}
