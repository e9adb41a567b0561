import { parseArgs } from 'node:util';

import { buildBasemap } from './buildBasemap';

const { values: options } = parseArgs({
  options: {
    region: { type: 'string', default: 'region.json' },
    inputs: { type: 'string', default: 'inputs' },
    output: { type: 'string', default: '../../assets/basemap' },
  },
});

const { tileCount, archiveBytes, maxSiteDistanceKm } = await buildBasemap({
  regionFile: options.region,
  inputDirectory: options.inputs,
  outputDirectory: options.output,
});

console.info(`${tileCount} tiles, ${(archiveBytes / 1e6).toFixed(1)} MB, in ${options.output}`);
console.info(
  `Largest distance from a site to drawn water: ${Math.round(maxSiteDistanceKm * 1000)} m`,
);
