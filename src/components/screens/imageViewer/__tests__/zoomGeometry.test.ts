import { constrainTransform, IDENTITY_TRANSFORM, zoomAround } from '../zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };
const CENTRE = { x: 200, y: 400 };

it('keeps the point under the fingers in position', () => {
  const transform = zoomAround(IDENTITY_TRANSFORM, 3, { x: 300, y: 400 }, VIEWPORT);

  expect(transform).toEqual({ scale: 3, x: -200, y: 0 });
});

it.each([
  [0.2, 1],
  [40, 6],
])('limits a pinch by %d to the scale %d', (factor, expectedScale) => {
  expect(zoomAround(IDENTITY_TRANSFORM, factor, CENTRE, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a drag at the image’s edge', () => {
  expect(constrainTransform({ scale: 2, x: 900, y: 0 }, 2, VIEWPORT).x).toBe(200);
});

it('keeps a wide image vertically centred while its height fits', () => {
  expect(constrainTransform({ scale: 2, x: 0, y: 150 }, 2, VIEWPORT).y).toBe(0);
});
