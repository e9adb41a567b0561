const TOWNS = [
  ['Aurillac', 'Cantal', 44.9254, 2.4398, 25_000],
  ['Tulle', 'Corrèze', 45.2658, 1.7722, 14_000],
  ['Neuvic', 'Dordogne', 45.1003, 0.469, 3500],
  ['Argentat', 'Corrèze', 45.0932, 1.9378, 3000],
  ['Neuvic', 'Corrèze', 45.3821, 2.272, 1700],
];

export function createFakeGazetteer() {
  return { readText: jest.fn(async () => TOWNS.map((town) => `${town.join('\t')}\n`).join('')) };
}
