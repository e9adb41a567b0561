import { createHash } from 'node:crypto';

import type { Bounds } from './geography';
import type { Region } from './region';
import { TILE_PIXELS } from './tileGrid';

export interface Manifest {
  /** Content hash of the archive: the app unpacks the tiles again when it changes. */
  version: string;
  tileSize: number;
  minZoom: number;
  countryMaxZoom: number;
  regionMaxZoom: number;
  countryBounds: Bounds;
  regionBounds: Bounds;
  /** The map shows no blank edge while its centre is within these bounds. */
  panBounds: Bounds;
  credits: string;
}

export function buildManifest(region: Region, archive: Uint8Array): Manifest {
  return {
    version: createHash('sha256').update(archive).digest('hex').slice(0, 16),
    tileSize: TILE_PIXELS,
    minZoom: region.minZoom,
    countryMaxZoom: region.countryMaxZoom,
    regionMaxZoom: region.regionMaxZoom,
    countryBounds: region.countryBounds,
    regionBounds: region.regionBounds,
    panBounds: region.countryBounds,
    credits: region.credits,
  };
}
