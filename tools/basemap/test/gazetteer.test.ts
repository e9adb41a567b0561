import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildTown } from './factories';
import { formatGazetteer } from '../src/gazetteer';

describe('formatGazetteer', () => {
  it('writes name, département, latitude, longitude and population', () => {
    const gazetteer = formatGazetteer([buildTown({}, [1.77233, 45.26582])]);

    assert.equal(gazetteer, 'Tulle\tCorrèze\t45.2658\t1.7723\t14000\n');
  });

  it('sorts by descending population', () => {
    const towns = [
      buildTown({ name: 'Small', population: 900 }),
      buildTown({ name: 'Large', population: 1000 }),
    ];

    assert.match(formatGazetteer(towns), /^Large.*\nSmall/);
  });

  it('omits a town outside the country', () => {
    assert.equal(formatGazetteer([buildTown({ department: null })]), '');
  });
});
