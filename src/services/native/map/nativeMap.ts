import { NativeMapSurface } from './NativeMapSurface';
import { areTilesUnpacked, unpackTiles } from './unpackTiles';
import type { MapService } from '../../map';

export const nativeMap: MapService = {
  Surface: NativeMapSurface,
  preloadTiles(scheme) {
    // After a failure, the first surface unpacks again and reports the error.
    if (!areTilesUnpacked(scheme)) unpackTiles(scheme).catch(() => {});
  },
};
