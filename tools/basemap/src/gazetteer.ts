import { sort } from 'd3-array';

import type { Town } from './layers';

/** Returns one line per town of the country: name, département, latitude, longitude, population. */
export function formatGazetteer(towns: Town[]): string {
  const domesticTowns = towns.filter(({ properties }) => properties.department);
  return sort(domesticTowns, ({ properties }) => -properties.population)
    .map(({ geometry, properties: { name, department, population } }) => {
      const [lon, lat] = geometry.coordinates;
      return `${[name, department, lat.toFixed(4), lon.toFixed(4), population].join('\t')}\n`;
    })
    .join('');
}
