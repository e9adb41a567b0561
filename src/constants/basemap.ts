import type { CameraLimits } from '@/domain/map/camera';
import { getBoundsCenter } from '@/domain/map/geography';
import manifest from '@assets/basemap/manifest.json';

export const BASEMAP = manifest;

export const REGION_CENTER = getBoundsCenter(BASEMAP.regionBounds);

export const CAMERA_LIMITS: CameraLimits = {
  minZoom: BASEMAP.minZoom,
  // Enlarging the tiles further would suggest a precision that their data does not have.
  maxZoom: BASEMAP.regionMaxZoom + 1,
  centerBounds: BASEMAP.panBounds,
};
