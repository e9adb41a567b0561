import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildReach, buildRectangle } from './factories';
import type { Position } from '../src/geography';
import { checkSiteDistances } from '../src/siteDistances';

const RIVER = buildReach([
  [1.9, 45],
  [2.1, 45],
]);

function buildSites(position: Position) {
  return [{ name: 'Argentat', position }];
}

describe('checkSiteDistances', () => {
  it('measures to the nearest point between the vertices of a river', () => {
    const [distanceKm] = checkSiteDistances(buildSites([2, 45.0045]), [RIVER]);

    assert.equal(distanceKm.toFixed(1), '0.5');
  });

  it('returns zero inside a lake', () => {
    const lake = buildRectangle(1.9, 44.9, 2.1, 45.1);

    assert.deepEqual(checkSiteDistances(buildSites([2, 45]), [lake]), [0]);
  });

  it('throws for a site more than 1 km from water', () => {
    assert.throws(
      () => checkSiteDistances(buildSites([2, 45.02]), [RIVER]),
      /site "Argentat" is more than 1 km from drawn water/,
    );
  });
});
