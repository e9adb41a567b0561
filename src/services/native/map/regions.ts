import { Platform } from 'react-native';
import type { LatLng, Region } from 'react-native-maps';

import type { Position } from '@/api/types';
import type { Camera, Size } from '@/domain/map/camera';
import { getWorldSize, projectPosition, unprojectPoint } from '@/domain/map/geography';

/** A map fits the whole of a region. With a negligible height, the width alone sets the zoom. */
const NEGLIGIBLE_LATITUDE_DELTA = 0.0001;

export function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Regions are the only camera format that both platforms share: Apple's map has no zoom level. */
export function convertToRegion({ center, zoom }: Camera, { width }: Size): Region {
  return {
    ...convertToLatLng(center),
    latitudeDelta: NEGLIGIBLE_LATITUDE_DELTA,
    longitudeDelta: (360 * width) / getWorldSize(zoom),
  };
}

export function convertToCamera(region: Region, { width }: Size): Camera {
  return {
    center: { lat: getCenterLatitude(region), lon: region.longitude },
    zoom: Math.log2((360 * width) / (region.longitudeDelta * getWorldSize(0))),
  };
}

/** Android reports the mean of the edge latitudes, which lies south of the screen's centre. */
function getCenterLatitude({ latitude, latitudeDelta }: Region): number {
  if (Platform.OS !== 'android') return latitude;
  const top = projectPosition({ lat: latitude + latitudeDelta / 2, lon: 0 }, 0);
  const bottom = projectPosition({ lat: latitude - latitudeDelta / 2, lon: 0 }, 0);
  return unprojectPoint({ x: 0, y: (top.y + bottom.y) / 2 }, 0).lat;
}
