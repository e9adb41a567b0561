import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildRegion } from './factories';
import {
  buildBox,
  containsBox,
  getCoverage,
  listTiles,
  projectPosition,
  unprojectPoint,
} from '../src/tileGrid';

const FRANCE = { west: -5.2, south: 41.3, east: 9.6, north: 51.1 };

describe('projectPosition', () => {
  it('puts Paris in XYZ tile 10/518/352', () => {
    const point = projectPosition([2.3488, 48.8534], 10);

    assert.deepEqual(
      point.map((coordinate) => Math.floor(coordinate / 256)),
      [518, 352],
    );
  });

  it('is inverted by unprojectPoint', () => {
    const position = unprojectPoint(projectPosition([1.94243, 45.09244], 9), 9);

    assert.deepEqual(
      position.map((degrees) => degrees.toFixed(5)),
      ['1.94243', '45.09244'],
    );
  });
});

describe('getCoverage', () => {
  const region = buildRegion({ minZoom: 5, countryBounds: FRANCE });

  for (const zoom of [5, 6, 7, 8]) {
    it(`contains a phone screen centred on a corner of the country at zoom ${zoom}`, () => {
      const northWestScreen = buildBox(
        projectPosition([FRANCE.west, FRANCE.north], zoom),
        430,
        932,
      );
      const southEastScreen = buildBox(
        projectPosition([FRANCE.east, FRANCE.south], zoom),
        430,
        932,
      );

      const coverage = getCoverage(region, zoom);

      assert.ok(containsBox(coverage, northWestScreen));
      assert.ok(containsBox(coverage, southEastScreen));
    });
  }

  it('excludes the rest of the country above countryMaxZoom', () => {
    const parisBox = buildBox(projectPosition([2.3488, 48.8534], 9), 1);

    assert.equal(containsBox(getCoverage(region, 9), parisBox), false);
  });
});

describe('listTiles', () => {
  it('lists each tile of the coverage once', () => {
    const tiles = listTiles({ minX: 256, minY: 512, maxX: 768, maxY: 768 }, 3);

    assert.deepEqual(tiles, [
      { zoom: 3, x: 1, y: 2 },
      { zoom: 3, x: 2, y: 2 },
    ]);
  });
});
