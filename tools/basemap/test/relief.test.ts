import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildRaster } from './factories';
import { computeIllumination } from '../src/render/relief';

describe('computeIllumination', () => {
  it('leaves flat ground unshaded', () => {
    assert.equal(computeIllumination(buildRaster([[500, 500, 500]]), 9).values[1], 0);
  });

  it('lights a slope that faces west', () => {
    assert.ok(computeIllumination(buildRaster([[400, 500, 600]]), 9).values[1] > 0);
  });

  it('shades a slope that faces south', () => {
    assert.ok(computeIllumination(buildRaster([[600], [500], [400]]), 9).values[1] < 0);
  });
});
