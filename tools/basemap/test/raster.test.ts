import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildRaster } from './factories';
import { sampleRaster } from '../src/raster';

describe('sampleRaster', () => {
  it('interpolates between cell centres', () => {
    assert.equal(Math.round(sampleRaster(buildRaster([[100, 200]]), [2.01, 44.995])), 150);
  });
});
