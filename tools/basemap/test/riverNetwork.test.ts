import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { distance } from '@turf/turf';

import { buildStream, buildWestwardStream } from './factories';
import type { Position } from '../src/geography';
import {
  alignStreams,
  checkCourses,
  nameRivers,
  smoothStreams,
  splitIntoReaches,
} from '../src/prepare/riverNetwork';

const CONFLUENCE_INDEX = 10;
const TRIBUTARY_POSITIONS: Position[] = [
  [2.1, 45.1],
  [2.1, 45.05],
];

describe('nameRivers', () => {
  it('stops the name of a tributary at its confluence', () => {
    const river = buildWestwardStream();
    const tributary = buildStream(TRIBUTARY_POSITIONS, river[CONFLUENCE_INDEX]);

    nameRivers(
      [...river, ...tributary],
      [
        { name: 'Dordogne', course: [[2.2, 45]] },
        { name: 'Cère', course: [[2.1, 45.1]] },
      ],
    );

    assert.equal(tributary[1].riverName, 'Cère');
    assert.equal(river[CONFLUENCE_INDEX].riverName, 'Dordogne');
  });

  it('leaves the headwaters above the course unnamed', () => {
    const river = buildWestwardStream();

    nameRivers(river, [{ name: 'Dordogne', course: [[2.1, 45]] }]);

    assert.equal(river[0].riverName, undefined);
  });

  it('throws when no stream is near the start of the course', () => {
    assert.throws(
      () => nameRivers(buildWestwardStream(), [{ name: 'Lot', course: [[3, 44]] }]),
      /river "Lot" has no unnamed stream within 2.5 km of \[3, 44\]/,
    );
  });
});

describe('checkCourses', () => {
  it('throws when a river misses a position of its course', () => {
    const river = buildWestwardStream('Lot');

    assert.throws(
      () => checkCourses(river, [{ name: 'Lot', course: [river[0].position, [2.1, 45.1]] }]),
      /is 11.1 km from river "Lot"/,
    );
  });
});

describe('smoothStreams', () => {
  it('cuts a corner and keeps both ends', () => {
    const stream = buildStream([
      [0, 0],
      [8, 0],
      [8, 8],
    ]);

    smoothStreams(stream);

    assert.deepEqual(
      stream.flatMap(({ position }) => position),
      [0, 0, 4.5, 3.5, 8, 8],
    );
  });
});

describe('alignStreams', () => {
  const site = { name: 'Espalion', river: 'Lot', position: [2.1, 45.01] satisfies Position };

  it('moves the river onto its site', () => {
    const river = buildWestwardStream('Lot');

    alignStreams(river, [site]);

    assert.ok(river.some(({ position }) => distance(position, site.position) < 0.001));
  });

  it('leaves distant nodes unchanged', () => {
    const river = buildWestwardStream('Lot');

    alignStreams(river, [site]);

    assert.deepEqual(river[0].position, [2.2, 45]);
  });

  it('throws rather than move a river by more than 3 km', () => {
    assert.throws(
      () => alignStreams(buildWestwardStream('Lot'), [{ ...site, position: [2.1, 45.05] }]),
      /is 5.6 km from river "Lot"; the maximum is 3 km/,
    );
  });
});

describe('splitIntoReaches', () => {
  it('splits a river at a confluence', () => {
    const river = buildWestwardStream();
    const tributary = buildStream(TRIBUTARY_POSITIONS, river[CONFLUENCE_INDEX]);

    const reaches = splitIntoReaches([...river, ...tributary]);

    assert.deepEqual(
      reaches.map(({ geometry: { coordinates } }) => `${coordinates[0]} to ${coordinates.at(-1)}`),
      ['2.2,45 to 2.1,45', '2.1,45 to 2,45', '2.1,45.1 to 2.1,45'],
    );
  });
});
