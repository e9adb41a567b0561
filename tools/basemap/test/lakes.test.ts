import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { booleanPointInPolygon } from '@turf/turf';

import { buildWestwardStream } from './factories';
import { buildReservoir } from '../src/prepare/lakes';

describe('buildReservoir', () => {
  const [outline] = buildReservoir(buildWestwardStream('Lot'), {
    river: 'Lot',
    dam: [2.1, 45],
    lengthKm: 4,
    widthKm: 1,
  });

  it('covers the valley above the dam', () => {
    assert.equal(booleanPointInPolygon([2.12, 45.002], outline), true);
  });

  it('does not cover the river below the dam', () => {
    assert.equal(booleanPointInPolygon([2.09, 45], outline), false);
  });

  it('ends after lengthKm', () => {
    assert.equal(booleanPointInPolygon([2.16, 45], outline), false);
  });
});
