import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildRegion } from './factories';
import { readRegion, regionSchema } from '../src/region';

describe('regionSchema', () => {
  it('accepts the bundled region file', () => {
    assert.doesNotThrow(() => readRegion('region.json'));
  });

  it('rejects a site outside regionBounds', () => {
    const region = buildRegion({ sites: [{ name: 'Swapped', position: [45, 2] }] });

    assert.throws(
      () => regionSchema.parse(region),
      /Swapped.* at \[45, 2\] is outside regionBounds/,
    );
  });

  it('rejects zooms in descending order', () => {
    assert.throws(() => regionSchema.parse(buildRegion({ regionMaxZoom: 7 })), /ascending order/);
  });

  it('rejects bounds whose west exceeds their east', () => {
    const region = buildRegion({ countryBounds: { west: 3, south: 44, east: 1, north: 46 } });

    assert.throws(() => regionSchema.parse(region), /west must be less than east/);
  });
});
