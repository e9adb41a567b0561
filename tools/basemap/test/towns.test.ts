import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildTowns, type Commune, type Settlement } from '../src/prepare/towns';

function buildSettlement(overrides: Partial<Settlement>): Settlement {
  return {
    name: 'Lille',
    position: [2, 45],
    featureCode: 'PPL',
    countryCode: 'FR',
    communeCode: '1',
    population: 1000,
    ...overrides,
  };
}

function listTownNames(settlements: Partial<Settlement>[], communeNames: string[]): string[] {
  const communes = communeNames.map((name): Commune => ({ code: '1', name, department: 'Nord' }));
  return buildTowns(settlements.map(buildSettlement), communes).map((town) => town.properties.name);
}

describe('buildTowns', () => {
  it('takes the accents of the official name', () => {
    assert.deepEqual(listTownNames([{ name: 'Egletons' }], ['Égletons']), ['Égletons']);
  });

  it('replaces an English name with the official one', () => {
    assert.deepEqual(listTownNames([{ name: 'Dunkirk' }], ['Dunkerque']), ['Dunkerque']);
  });

  it('expands the short form of a current name', () => {
    const names = listTownNames([{ name: 'Argentat' }], ['Argentat-sur-Dordogne', 'Argentat']);

    assert.deepEqual(names, ['Argentat-sur-Dordogne']);
  });

  it('keeps the name of a village within a merged commune', () => {
    const names = listTownNames([{ name: 'Aumont-Aubrac' }], ['Peyre en Aubrac', 'Aumont-Aubrac']);

    assert.deepEqual(names, ['Aumont-Aubrac']);
  });

  it('drops a district that shares the commune code of its city', () => {
    assert.deepEqual(listTownNames([{ name: 'Wazemmes' }, { name: 'Lille' }], ['Lille']), [
      'Lille',
    ]);
  });

  it('keeps only large towns abroad', () => {
    const settlements = [
      { name: 'Genève', countryCode: 'CH', population: 200_000 },
      { name: 'Coppet', countryCode: 'CH', population: 3000 },
    ];

    assert.deepEqual(listTownNames(settlements, []), ['Genève']);
  });
});
