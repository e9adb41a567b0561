import { cross, range } from 'd3-array';

import { buildSite } from '@test/factories';

import {
  buildClusterIndex,
  getExpansionZoom,
  listMapFeatures,
  MAX_FEATURE_COUNT,
} from '../clusters';
import { projectPosition } from '../geography';
import { getClusterIcon } from '../markerIcons';

const MAX_ZOOM = 11;
const CENTER = { lat: 45, lon: 2 };

function buildIndex(positions) {
  const sites = positions.map((position, index) => buildSite({ id: `site-${index}`, ...position }));
  return buildClusterIndex(sites, MAX_ZOOM);
}

function listFeatures(index, zoom: number) {
  return listMapFeatures(index, { center: CENTER, zoom, width: 440, height: 956 });
}

it('clusters sites whose markers would overlap', () => {
  const index = buildIndex([CENTER, { lat: 45, lon: 2.1 }]);

  expect(listFeatures(index, 8)).toMatchObject([{ kind: 'cluster', siteCount: 2 }]);
});

it('leaves out sites that are far off screen', () => {
  const index = buildIndex([CENTER, { lat: 45, lon: 6 }]);

  expect(listFeatures(index, 8)).toMatchObject([{ id: 'site-0' }]);
});

it.each([
  ['8 km apart', { lat: 45, lon: 2.1 }],
  ['at one point', CENTER],
])('splits two sites %s at the expansion zoom', (_, position) => {
  const index = buildIndex([CENTER, position]);
  const [cluster] = listFeatures(index, 6);

  const features = listFeatures(index, getExpansionZoom(index, cluster, 6));

  expect(features.map(({ kind }) => kind)).toEqual(['site', 'site']);
});

it('spreads two sites at one point a touch target apart at the maximum zoom', () => {
  const features = listFeatures(buildIndex([CENTER, CENTER]), MAX_ZOOM);

  const [first, second] = features.map(({ position }) => projectPosition(position, MAX_ZOOM));

  expect(Math.abs(first.x - second.x)).toBeCloseTo(44);
});

describe('with 5,000 sites', () => {
  const index = buildIndex(
    cross(range(-50, 50), range(-25, 25), (row, column) => ({
      lat: CENTER.lat + row * 0.02,
      lon: CENTER.lon + column * 0.03,
    })),
  );

  it.each(range(5, MAX_ZOOM + 1))('limits the feature count at zoom %d', (zoom) => {
    const featureCount = listFeatures(index, zoom).length;

    expect(featureCount).toBeGreaterThan(0);
    expect(featureCount).toBeLessThanOrEqual(MAX_FEATURE_COUNT);
  });
});

it.each([
  [2, 'cluster-2'],
  [9, 'cluster-9'],
  [10, 'cluster-10-plus'],
  [99, 'cluster-50-plus'],
  [5000, 'cluster-100-plus'],
])('draws a cluster of %d sites as %s', (siteCount, icon) => {
  expect(getClusterIcon(siteCount)).toBe(icon);
});
