import { Fragment, type ReactElement } from 'react';
import { Polyline, UrlTile } from 'react-native-maps';

import { BASEMAP } from '@/constants/basemap';

import { convertToLatLng } from './regions';
import { getTileDirectory } from './unpackTiles';
import { useAreTilesReady } from './useAreTilesReady';
import { ROUTE_OUTLINE_WIDTH, ROUTE_WIDTH, type MapSurfaceProps } from '../../map';

/**
 * The tiles and the route. Key it by colour scheme: Android mishandles a changed `tileCachePath`.
 * iOS stacks overlays in mount order, so the route always remounts with the tiles.
 */
export function NativeOverlays({
  palette,
  route,
}: Pick<MapSurfaceProps, 'palette' | 'route'>): ReactElement {
  const areTilesReady = useAreTilesReady(palette.scheme);
  const tileCachePath = getTileDirectory(palette.scheme).uri.replace(/\/$/, '');
  const coordinates = route?.map(convertToLatLng);

  // The tile layer hides Apple's map during the unpack too. Remounting clears its missing tiles.
  return (
    <Fragment key={areTilesReady ? 'ready' : 'unpacking'}>
      <UrlTile
        offlineMode
        shouldReplaceMapContent
        tileCachePath={tileCachePath}
        // Required, but never requested in offline mode.
        urlTemplate={`${tileCachePath}/{z}/{x}/{y}`}
        // In image pixels: both platforms crop by it when they enlarge a tile of a lower zoom.
        tileSize={BASEMAP.tileSize}
        maximumNativeZ={BASEMAP.regionMaxZoom}
        zIndex={0}
      />
      {coordinates && (
        <>
          <Polyline
            coordinates={coordinates}
            strokeColor={palette.background}
            strokeWidth={ROUTE_OUTLINE_WIDTH}
            zIndex={1}
          />
          <Polyline
            coordinates={coordinates}
            strokeColor={palette.textPrimary}
            strokeWidth={ROUTE_WIDTH}
            zIndex={2}
          />
        </>
      )}
    </Fragment>
  );
}
