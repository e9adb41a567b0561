import { readFileSync } from 'node:fs';

import { CAMERA_LIMITS } from '@/constants/basemap';

import { parseGazetteer } from '../gazetteer';
import { containsPosition } from '../geography';

it('parses one town per line', () => {
  expect(parseGazetteer('Brest\tFinistère\t48.3903\t-4.4863\t140000\n')).toEqual([
    { name: 'Brest', department: 'Finistère', lat: 48.3903, lon: -4.4863 },
  ]);
});

it('bundles only towns that the map can be centred on', () => {
  const towns = parseGazetteer(readFileSync('assets/basemap/gazetteer.tsv', 'utf8'));

  expect(towns.filter((town) => !containsPosition(CAMERA_LIMITS.centerBounds, town))).toEqual([]);
});
