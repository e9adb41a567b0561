import { getDistanceMeters, projectPosition, unprojectPoint } from '../geography';

const PARIS = { lat: 48.8566, lon: 2.3522 };
const MARSEILLE = { lat: 43.2965, lon: 5.3698 };

it('measures 660 km from Paris to Marseille', () => {
  expect(Math.round(getDistanceMeters(PARIS, MARSEILLE) / 1000)).toBe(660);
});

it('projects Paris into tile 10/518/352 of the standard grid', () => {
  const { x, y } = projectPosition(PARIS, 10);

  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([518, 352]);
});

it('unprojects a projected position to itself', () => {
  expect(unprojectPoint(projectPosition(PARIS, 7.5), 7.5)).toEqual({
    lat: expect.closeTo(PARIS.lat, 8),
    lon: expect.closeTo(PARIS.lon, 8),
  });
});
