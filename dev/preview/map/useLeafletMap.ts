import { Map as LeafletMap } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type RefObject,
} from 'react';

import type { Position } from '@/api/types';
import { CAMERA_LIMITS } from '@/constants/basemap';
import { clampCamera, fitCamera, type Camera, type Size } from '@/domain/map/camera';
import type { MapSurfaceProps } from '@/services/map';

function createMap(container: HTMLElement): LeafletMap {
  return new LeafletMap(container, {
    minZoom: CAMERA_LIMITS.minZoom,
    maxZoom: CAMERA_LIMITS.maxZoom,
    zoomSnap: 0,
    keyboard: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    // Leaflet drops a move during a zoom animation, and throws if the map is removed during one.
    zoomAnimation: false,
  });
}

function getMapSize(map: LeafletMap): Size {
  return { width: map.getSize().x, height: map.getSize().y };
}

function applyCamera(map: LeafletMap, { center, zoom }: Camera): void {
  map.setView([center.lat, center.lon], zoom);
}

/** Creates the map and connects its camera and events. Returns null until it has a size. */
export function useLeafletMap(
  containerRef: RefObject<HTMLElement | null>,
  { ref, initialTarget, onPress, onViewportChange }: MapSurfaceProps,
): LeafletMap | null {
  const [readyMap, setReadyMap] = useState<LeafletMap | null>(null);
  const targetRef = useRef(initialTarget);

  useImperativeHandle(ref, () => ({
    moveCamera(target) {
      targetRef.current = target;
      if (readyMap) applyCamera(readyMap, fitCamera(target, getMapSize(readyMap), CAMERA_LIMITS));
    },
  }));

  const handlePress = useEffectEvent((position: Position) => onPress?.(position));

  const handleMoveEnd = useEffectEvent((map: LeafletMap) => {
    const { lat, lng } = map.getCenter();
    const camera = clampCamera({ center: { lat, lon: lng }, zoom: map.getZoom() }, CAMERA_LIMITS);
    const allowedCenter = map.project([camera.center.lat, camera.center.lon]);
    // Leaflet rounds its centre to whole pixels.
    if (allowedCenter.distanceTo(map.project([lat, lng])) > 3) applyCamera(map, camera);
    onViewportChange?.({ ...camera, ...getMapSize(map) });
  });

  const handleResize = useEffectEvent((map: LeafletMap) => {
    // A screen that another one covers has no size.
    if (map.getContainer().clientWidth === 0) return;
    if (map === readyMap) {
      map.invalidateSize();
      return;
    }
    applyCamera(map, fitCamera(targetRef.current, getMapSize(map), CAMERA_LIMITS));
    setReadyMap(map);
  });

  useEffect(() => {
    if (containerRef.current === null) return;
    const map = createMap(containerRef.current);
    map.on('click', ({ latlng }) => handlePress({ lat: latlng.lat, lon: latlng.lng }));
    map.on('moveend', () => handleMoveEnd(map));
    const observer = new ResizeObserver(() => handleResize(map));
    observer.observe(containerRef.current);
    return () => {
      observer.disconnect();
      map.remove();
    };
  }, [containerRef]);

  return readyMap;
}
