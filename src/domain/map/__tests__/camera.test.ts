import { buildPadding, fitCamera, getViewportBounds } from '../camera';
import { projectPosition } from '../geography';

const SIZE = { width: 400, height: 800 };
const LIMITS = {
  minZoom: 5,
  maxZoom: 11,
  centerBounds: { west: -5, south: 41, east: 10, north: 51 },
};
const POSITION = { lat: 45, lon: 2 };

it('centres a single position at the zoom of the target', () => {
  expect(fitCamera({ positions: [POSITION], maxZoom: 9 }, SIZE, LIMITS)).toEqual({
    center: { lat: expect.closeTo(45), lon: expect.closeTo(2) },
    zoom: 9,
  });
});

it('centres a position in the area that the padding leaves', () => {
  const padding = { ...buildPadding(0), bottom: 200 };

  const { center, zoom } = fitCamera({ positions: [POSITION], padding }, SIZE, LIMITS);

  expect(projectPosition(center, zoom).y - projectPosition(POSITION, zoom).y).toBeCloseTo(100);
});

it('fits the outermost positions to the padding', () => {
  const padding = buildPadding(40);

  const camera = fitCamera({ positions: [POSITION, { lat: 45, lon: 3 }], padding }, SIZE, LIMITS);

  expect(getViewportBounds({ ...camera, ...SIZE }, padding)).toMatchObject({
    west: expect.closeTo(2),
    east: expect.closeTo(3),
  });
});

it('never zooms beyond the limit', () => {
  expect(fitCamera({ positions: [POSITION], maxZoom: 15 }, SIZE, LIMITS).zoom).toBe(11);
});

it('keeps the centre inside the limits', () => {
  const { center } = fitCamera({ positions: [{ lat: 60, lon: -74 }] }, SIZE, LIMITS);

  expect(center).toEqual({ lat: 51, lon: -5 });
});
