import { sort } from 'd3-array';
import Supercluster from 'supercluster';

import type { Position, Site } from '@/api/types';

import { buildPadding, getViewportBounds, type Viewport } from './camera';
import { getDistanceMeters, offsetPosition, TILE_SIZE_POINTS, type Bounds } from './geography';

/** `position` differs from the site's own where overlapping sites are spread out. */
export interface SiteFeature {
  kind: 'site';
  id: string;
  position: Position;
  site: Site;
}

export interface ClusterFeature {
  kind: 'cluster';
  id: string;
  position: Position;
  clusterId: number;
  siteCount: number;
}

export type MapFeature = SiteFeature | ClusterFeature;

export type ClusterIndex = Supercluster<{ site: Site }, Record<never, never>>;

/** With the selected site, the user and the searched town, the map mounts 150 markers at most. */
export const MAX_FEATURE_COUNT = 147;

/** Markers closer than the width of their disc would overlap. */
const CLUSTER_RADIUS_POINTS = 32;
/** A zoom this close below a level uses that level's clusters. */
const ZOOM_TOLERANCE = 0.2;
/** The width of a marker's touch target. */
const SPREAD_SPACING_POINTS = 44;
/** Markers just off screen are mounted too, so that a short pan shows no empty strip. */
const OVERSCAN = buildPadding(-96);

/** Each level of the index holds the clusters for that level's zoom plus `zoomOffset`. */
export function buildClusterIndex(
  sites: readonly Site[],
  maxZoom: number,
  zoomOffset = 0,
): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS / 2 ** zoomOffset,
    extent: TILE_SIZE_POINTS,
    maxZoom,
  });
  return index.load(
    sites.map((site) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [site.lon, site.lat] },
      properties: { site },
    })),
  );
}

export function buildSiteFeature(site: Site, position: Position = site): SiteFeature {
  return { kind: 'site', id: site.id, position, site };
}

/** Returns at most MAX_FEATURE_COUNT features. At the maximum zoom, none is a cluster. */
export function listMapFeatures(index: ClusterIndex, viewport: Viewport): MapFeature[] {
  const bounds = getViewportBounds(viewport, OVERSCAN);
  const { maxZoom } = index.options;
  let level = getClusterLevel(viewport.zoom);

  if (level >= maxZoom) {
    const sites = queryIndex(index, bounds, maxZoom).flatMap((feature) =>
      feature.kind === 'cluster' ? spreadCluster(index, feature) : feature,
    );
    const sortedSites = sort(sites, ({ position }) => getDistanceMeters(viewport.center, position));
    return sortedSites.slice(0, MAX_FEATURE_COUNT);
  }

  let features = queryIndex(index, bounds, level);
  while (features.length > MAX_FEATURE_COUNT) features = queryIndex(index, bounds, --level);
  return features;
}

/** Returns the zoom at which `cluster` splits, at least one level beyond `currentZoom`. */
export function getExpansionZoom(
  index: ClusterIndex,
  cluster: ClusterFeature,
  currentZoom: number,
): number {
  const splitZoom = index.getClusterExpansionZoom(cluster.clusterId);
  return Math.min(index.options.maxZoom, Math.max(splitZoom, getClusterLevel(currentZoom) + 1));
}

export function getClusterLevel(zoom: number): number {
  return Math.floor(zoom + ZOOM_TOLERANCE);
}

function queryIndex(index: ClusterIndex, bounds: Bounds, level: number): MapFeature[] {
  const { west, south, east, north } = bounds;
  return index.getClusters([west, south, east, north], level).map(({ geometry, properties }) => {
    if ('site' in properties) return buildSiteFeature(properties.site);
    const [lon = 0, lat = 0] = geometry.coordinates;
    return {
      kind: 'cluster',
      id: `cluster-${properties.cluster_id}`,
      position: { lat, lon },
      clusterId: properties.cluster_id,
      siteCount: properties.point_count,
    };
  });
}

/** Lays the sites of `cluster` out on a grid around it, so that each one can be tapped. */
function spreadCluster(index: ClusterIndex, cluster: ClusterFeature): SiteFeature[] {
  const sites = index.getLeaves(cluster.clusterId, Infinity).map((leaf) => leaf.properties.site);
  const columnCount = Math.ceil(Math.sqrt(sites.length));
  const rowCount = Math.ceil(sites.length / columnCount);
  return sort(sites, ({ lon }) => lon).map((site, siteIndex) => {
    const offset = {
      x: ((siteIndex % columnCount) - (columnCount - 1) / 2) * SPREAD_SPACING_POINTS,
      y: (Math.floor(siteIndex / columnCount) - (rowCount - 1) / 2) * SPREAD_SPACING_POINTS,
    };
    return buildSiteFeature(site, offsetPosition(cluster.position, offset, index.options.maxZoom));
  });
}
