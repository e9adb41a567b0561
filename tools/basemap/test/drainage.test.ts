import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { greatest } from 'd3-array';

import { buildRaster } from './factories';
import { burnStreams } from '../src/prepare/burnStreams';
import { traceStreams, type StreamNode } from '../src/prepare/drainage';
import { getCellPosition, type Raster } from '../src/raster';

const WESTWARD_VALLEY = buildRaster([
  [90, 90, 90, 90, 90],
  [90, 50, 60, 70, 90],
  [10, 20, 30, 40, 90],
  [90, 50, 60, 70, 90],
  [90, 90, 90, 90, 90],
]);
const { grid } = WESTWARD_VALLEY;
const WEST_CELL = 10;
const CENTER_CELL = 12;
const EAST_CELL = 14;

function findMainOutlet(elevation: Raster, seaCell?: number): StreamNode | undefined {
  const landMask = { grid, values: elevation.values.map((_, cell) => (cell === seaCell ? 0 : 1)) };
  return greatest(traceStreams(elevation, landMask, 0), (node) => node.upstreamAreaKm2);
}

describe('traceStreams', () => {
  it('drains a valley through its lowest edge cell', () => {
    assert.deepEqual(findMainOutlet(WESTWARD_VALLEY)?.position, getCellPosition(grid, WEST_CELL));
  });

  it('sums the area of the upstream cells', () => {
    // The outlet and the nine inner cells each cover 0.875 km² at 45° N.
    assert.equal(findMainOutlet(WESTWARD_VALLEY)?.upstreamAreaKm2.toFixed(2), '8.75');
  });

  it('drains a depression through its lowest pass', () => {
    const depression = buildRaster([
      [90, 90, 90, 90, 90],
      [90, 80, 80, 80, 90],
      [70, 60, 10, 50, 40],
      [90, 80, 80, 80, 90],
      [90, 90, 90, 90, 90],
    ]);

    assert.deepEqual(findMainOutlet(depression)?.position, getCellPosition(grid, EAST_CELL));
  });

  it('ends a stream at the sea', () => {
    const seaCell = WEST_CELL + 1;

    assert.deepEqual(
      findMainOutlet(WESTWARD_VALLEY, seaCell)?.position,
      getCellPosition(grid, seaCell),
    );
  });
});

describe('burnStreams', () => {
  it('routes the flow along a main river through higher terrain', () => {
    const gorge = [getCellPosition(grid, CENTER_CELL), getCellPosition(grid, EAST_CELL)];

    const elevation = burnStreams(WESTWARD_VALLEY, {
      mainRivers: [gorge],
      courses: [],
      drainage: [],
    });

    assert.deepEqual(findMainOutlet(elevation)?.position, getCellPosition(grid, EAST_CELL));
  });
});
