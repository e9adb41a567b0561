import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { cross, pairs, range } from 'd3-array';

import { buildReach, buildRegion, buildTown } from './factories';
import type { Position } from '../src/geography';
import { listLabelBoxes, type Label } from '../src/labels/label';
import { layOutLabels } from '../src/labels/layOutLabels';
import { wrapName } from '../src/labels/pointLabels';
import { joinNamedReaches } from '../src/labels/riverLabels';
import type { Layers } from '../src/layers';
import type { Region } from '../src/region';
import { buildBox, intersectsBox, projectPosition } from '../src/tileGrid';

const ZOOM = 9;
const WEST: Position = [1.8, 45];
const CENTER: Position = [2, 45];
const EAST: Position = [2.2, 45];

function buildLabels(layers: Partial<Layers>, region: Partial<Region> = {}): Label[] {
  return layOutLabels(buildRegion(region), { rivers: [], lakes: [], towns: [], ...layers }, ZOOM);
}

function listNames(labels: Label[]): string[] {
  return labels.map(({ name }) => name);
}

describe('wrapName', () => {
  it('keeps a short name on one line', () => {
    assert.deepEqual(wrapName('Saint-Flour'), ['Saint-Flour']);
  });

  it('breaks a long name after the hyphen nearest its middle', () => {
    assert.deepEqual(wrapName('Entraygues-sur-Truyère'), ['Entraygues-', 'sur-Truyère']);
  });
});

describe('joinNamedReaches', () => {
  it('joins the reaches of a river in the direction of flow', () => {
    const reaches = [buildReach([CENTER, WEST], 'Lot'), buildReach([EAST, CENTER], 'Lot')];

    const lines = joinNamedReaches(reaches);

    assert.deepEqual(
      lines.map(({ positions }) => positions),
      [[EAST, CENTER, CENTER, WEST]],
    );
  });
});

describe('layOutLabels', () => {
  const competingTowns = [
    buildTown({ name: 'Small', population: 1000 }),
    buildTown({ name: 'Large', population: 2000 }),
  ];

  it('keeps the larger of two towns that compete for space', () => {
    assert.deepEqual(listNames(buildLabels({ towns: competingTowns })), ['Large']);
  });

  it('prefers a priority town to a larger village', () => {
    const labels = buildLabels({ towns: competingTowns }, { priorityTowns: ['Small'] });

    assert.deepEqual(listNames(labels), ['Small']);
  });

  it('places no overlapping labels among dense towns', () => {
    const towns = cross(range(1.8, 2.2, 0.02), range(44.8, 45.2, 0.02), (lon, lat) =>
      buildTown({}, [lon, lat]),
    );

    const boxes = buildLabels({ towns }).flatMap(listLabelBoxes);

    assert.ok(boxes.length > 10);
    assert.deepEqual(
      cross(boxes, boxes).filter(([a, b]) => a !== b && intersectsBox(a, b)),
      [],
    );
  });

  it('moves a town name clear of a site marker', () => {
    const sites = [{ name: 'Gauge', position: CENTER }];

    const [label] = buildLabels({ towns: [buildTown({}, CENTER)] }, { sites });

    assert.equal(
      intersectsBox(label.textBoxes[0], buildBox(projectPosition(CENTER, ZOOM), 28)),
      false,
    );
  });

  it('omits a landmark below its minZoom', () => {
    const labels = buildLabels(
      {},
      {
        landmarks: [
          { kind: 'summit', name: 'Shown', position: WEST, minZoom: ZOOM },
          { kind: 'summit', name: 'Hidden', position: EAST, minZoom: ZOOM + 1 },
        ],
      },
    );

    assert.deepEqual(listNames(labels), ['Shown']);
  });

  it('writes the name of a westward river from left to right', () => {
    const [{ runs }] = buildLabels({ rivers: [buildReach([EAST, WEST], 'Cère')] });

    assert.equal(runs.map(({ text }) => text).join(''), 'Cère');
    assert.ok(pairs(runs).every(([first, second]) => first.center[0] < second.center[0]));
  });

  it('omits a river name that is longer than its river', () => {
    assert.deepEqual(buildLabels({ rivers: [buildReach([CENTER, [2.02, 45]], 'Dordogne')] }), []);
  });
});
