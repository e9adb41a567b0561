import type { ComponentType, Ref } from 'react';

import type { Position } from '@/api/types';
import type { Palette } from '@/constants/colors/palette';
import type { MarkerIcon } from '@/constants/markerImages';
import type { CameraTarget, Viewport } from '@/domain/map/camera';

/** Holds only primitives, so that a shallow comparison detects an unchanged marker. */
export interface MapMarker extends Position {
  id: string;
  icon: MarkerIcon;
  /** What a screen reader announces. */
  label: string;
  zIndex?: number;
}

export interface MapHandle {
  moveCamera(target: CameraTarget): void;
}

export interface MapSurfaceProps {
  ref?: Ref<MapHandle>;
  palette: Palette;
  /** Read once. Later moves go through `ref`. */
  initialTarget: CameraTarget;
  markers: readonly MapMarker[];
  route?: readonly Position[];
  interactive: boolean;
  /** Not called for a press on a marker. */
  onPress?: (position: Position) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Called after layout and at the end of each camera move. */
  onViewportChange?: (viewport: Viewport) => void;
}

export interface MapService {
  /** Draws the bundled basemap and fills its parent. Screens use it through `MapView`. */
  Surface: ComponentType<MapSurfaceProps>;
  /** Prepares the tiles of `scheme`, so that the first surface does not have to wait for them. */
  preloadTiles(scheme: Palette['scheme']): void;
}

export const ROUTE_WIDTH = 5;
/** A wider line under the route, in the background colour, sets it apart from the rivers. */
export const ROUTE_OUTLINE_WIDTH = 9;
