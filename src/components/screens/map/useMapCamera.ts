import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import type { Position } from '@/api/types';
import { BASEMAP } from '@/constants/basemap';
import {
  getViewportBounds,
  type CameraTarget,
  type Padding,
  type Viewport,
} from '@/domain/map/camera';
import { containsPosition } from '@/domain/map/geography';
import type { MapHandle } from '@/services/map';

export interface MapCamera {
  /** Null until the map is laid out. */
  viewport: Viewport | null;
  /** What the floating controls and the card cover, plus room for a marker. */
  padding: Padding;
  setViewport: (viewport: Viewport) => void;
  /** Takes the layout of the area that no control or card covers. */
  handleClearAreaLayout: (event: LayoutChangeEvent) => void;
  /** Centres `position` in the clear area; by default, at a zoom that shows its surroundings. */
  centerOn: (position: Position, zoom?: number) => void;
  /** Does nothing once `centerOn` has been called. */
  moveUnlessCentered: (target: CameraTarget) => void;
  isInClearArea: (position: Position) => boolean;
}

const MARKER_RADIUS_POINTS = 24;

function getSurroundingsZoom(position: Position): number {
  const hasDetailedTiles = containsPosition(BASEMAP.regionBounds, position);
  return hasDetailedTiles ? BASEMAP.countryMaxZoom + 1 : BASEMAP.countryMaxZoom;
}

export function useMapCamera(mapRef: RefObject<MapHandle | null>): MapCamera {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [clearArea, setClearArea] = useState<LayoutRectangle | null>(null);
  const wasCenteredRef = useRef(false);

  const coveredTop = clearArea?.y ?? 0;
  const coveredBottom = viewport && clearArea ? viewport.height - coveredTop - clearArea.height : 0;
  const padding = {
    top: coveredTop + MARKER_RADIUS_POINTS,
    bottom: coveredBottom + MARKER_RADIUS_POINTS,
    left: MARKER_RADIUS_POINTS,
    right: MARKER_RADIUS_POINTS,
  };
  const clearBounds = viewport && getViewportBounds(viewport, padding);

  return {
    viewport,
    padding,
    setViewport,
    handleClearAreaLayout({ nativeEvent: { layout } }) {
      // A screen that is hidden can report an empty layout.
      if (layout.height > 0) setClearArea(layout);
    },
    centerOn(position, zoom) {
      const maxZoom = zoom ?? getSurroundingsZoom(position);
      wasCenteredRef.current = true;
      mapRef.current?.moveCamera({ positions: [position], maxZoom, padding });
    },
    moveUnlessCentered(target) {
      if (!wasCenteredRef.current) mapRef.current?.moveCamera(target);
    },
    isInClearArea: (position) => clearBounds === null || containsPosition(clearBounds, position),
  };
}
