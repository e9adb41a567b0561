import { useImperativeHandle, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { CAMERA_LIMITS } from '@/constants/basemap';
import {
  clampCamera,
  fitCamera,
  type Camera,
  type CameraTarget,
  type Size,
} from '@/domain/map/camera';
import { projectPosition } from '@/domain/map/geography';

import { convertToCamera, convertToRegion } from './regions';
import type { MapSurfaceProps } from '../../map';

interface NativeCamera {
  /** Where the camera last stopped. Null until the first layout, which gives the map's width. */
  region: Region | null;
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
  const [region, setRegion] = useState<Region | null>(null);
  const sizeRef = useRef<Size>({ width: 0, height: 0 });
  // Holds the instance and not a flag, because a remounted map has to become ready again.
  const readyMapRef = useRef<MapView>(null);
  const pendingTargetRef = useRef<CameraTarget>(null);

  function animateCamera(camera: Camera): void {
    mapRef.current?.animateToRegion(convertToRegion(camera, sizeRef.current), duration);
  }

  function recordCamera(camera: Camera): void {
    setRegion(convertToRegion(camera, sizeRef.current));
    onViewportChange?.({ ...camera, ...sizeRef.current });
  }

  /** A map ignores moves until it is ready, so `target` stays pending until then. */
  function moveCamera(target: CameraTarget): void {
    const isReady = mapRef.current !== null && mapRef.current === readyMapRef.current;
    pendingTargetRef.current = isReady ? null : target;
    if (isReady) animateCamera(fitCamera(target, sizeRef.current, CAMERA_LIMITS));
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;
    sizeRef.current = { width: layout.width, height: layout.height };
    if (region === null) recordCamera(fitCamera(initialTarget, sizeRef.current, CAMERA_LIMITS));
  }

  function handleMapReady(): void {
    readyMapRef.current = mapRef.current;
    if (pendingTargetRef.current !== null) moveCamera(pendingTargetRef.current);
  }

  /** Enforces the limits after a gesture: `setMapBoundaries` does nothing under Fabric. */
  function handleRegionChange(reportedRegion: Region): void {
    // A map that has no size yet reports an empty region.
    if (reportedRegion.longitudeDelta <= 0) return;
    const camera = convertToCamera(reportedRegion, sizeRef.current);
    const allowedCamera = clampCamera(camera, CAMERA_LIMITS);
    if (!areCamerasClose(camera, allowedCamera)) animateCamera(allowedCamera);
    recordCamera(allowedCamera);
  }

  return { region, handleLayout, handleMapReady, handleRegionChange };
}

function areCamerasClose(first: Camera, second: Camera): boolean {
  const firstCenter = projectPosition(first.center, first.zoom);
  const secondCenter = projectPosition(second.center, first.zoom);
  const distance = Math.hypot(firstCenter.x - secondCenter.x, firstCenter.y - secondCenter.y);
  return distance < CENTER_TOLERANCE_POINTS && Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE;
}
