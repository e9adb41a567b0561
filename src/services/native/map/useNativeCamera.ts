import { useImperativeHandle, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { CAMERA_LIMITS } from '@/constants/basemap';
import { clampCamera, fitCamera, type Camera, type CameraTarget, type Size } from '@/domain/camera';
import { projectPosition } from '@/domain/geography';

import { convertToCamera, convertToRegion } from './regions';
import type { MapSurfaceProps } from '../../map';

interface NativeCamera {
  /** Null until the first layout, since a region depends on the map's width. */
  initialRegion: Region | null;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleMapReady: () => void;
  handleRegionChange: (region: Region) => void;
}

const MOVE_DURATION_MS = 350;
// A map stops close to the requested region, not on it. Correcting that error would never end.
const ZOOM_TOLERANCE = 0.15;
const CENTER_TOLERANCE_POINTS = 32;

export function useNativeCamera(
  mapRef: RefObject<MapView | null>,
  { ref, initialTarget, onViewportChange }: MapSurfaceProps,
): NativeCamera {
  const duration = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const [initialRegion, setInitialRegion] = useState<Region | null>(null);
  const sizeRef = useRef<Size>({ width: 0, height: 0 });
  const isReadyRef = useRef(false);
  const pendingTargetRef = useRef<CameraTarget>(null);

  function animateCamera(camera: Camera): void {
    mapRef.current?.animateToRegion(convertToRegion(camera, sizeRef.current), duration);
  }

  /**
   * A map ignores moves until it is ready, and Android's becomes ready again each time that its
   * screen is uncovered. The target therefore stays pending until the camera has moved.
   */
  function moveCamera(target: CameraTarget): void {
    pendingTargetRef.current = target;
    if (isReadyRef.current) animateCamera(fitCamera(target, sizeRef.current, CAMERA_LIMITS));
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;
    const size = { width: layout.width, height: layout.height };
    sizeRef.current = size;
    if (initialRegion !== null) return;
    const camera = fitCamera(initialTarget, size, CAMERA_LIMITS);
    setInitialRegion(convertToRegion(camera, size));
    onViewportChange?.({ ...camera, ...size });
  }

  function handleMapReady(): void {
    isReadyRef.current = true;
    if (pendingTargetRef.current !== null) moveCamera(pendingTargetRef.current);
  }

  /** Enforces the limits after a gesture: `setMapBoundaries` does nothing under Fabric. */
  function handleRegionChange(region: Region): void {
    // A map that has no size yet reports an empty region.
    if (region.longitudeDelta <= 0) return;
    pendingTargetRef.current = null;
    const camera = convertToCamera(region, sizeRef.current);
    const allowedCamera = clampCamera(camera, CAMERA_LIMITS);
    if (!areCamerasClose(camera, allowedCamera)) animateCamera(allowedCamera);
    onViewportChange?.({ ...allowedCamera, ...sizeRef.current });
  }

  return { initialRegion, handleLayout, handleMapReady, handleRegionChange };
}

function areCamerasClose(first: Camera, second: Camera): boolean {
  const firstCenter = projectPosition(first.center, first.zoom);
  const secondCenter = projectPosition(second.center, first.zoom);
  const distance = Math.hypot(firstCenter.x - secondCenter.x, firstCenter.y - secondCenter.y);
  return distance < CENTER_TOLERANCE_POINTS && Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE;
}
