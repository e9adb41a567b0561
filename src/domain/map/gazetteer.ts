import type { Position } from '@/api/types';

export interface Town extends Position {
  name: string;
  department: string;
}

/** Each line holds name, département, latitude, longitude and population, largest town first. */
export function parseGazetteer(text: string): Town[] {
  return text
    .split('\n')
    .filter((line) => line !== '')
    .map((line) => {
      const [name = '', department = '', lat, lon] = line.split('\t');
      return { name, department, lat: Number(lat), lon: Number(lon) };
    });
}
