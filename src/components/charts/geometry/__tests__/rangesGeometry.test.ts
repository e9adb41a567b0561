import { buildBand, buildThreshold } from '@test/factories';

import { buildRangesGeometry } from '../rangesGeometry';

const { bands: BANDS } = buildThreshold();

function listRowLabels({ rows }) {
  return rows.map(({ band }) => band?.label ?? null);
}

it('positions the marker in proportion within its band', () => {
  const { rows, marker } = buildRangesGeometry(BANDS, 10, 400);

  expect(marker.y).toBeCloseTo(rows[1].top + (rows[1].height * 2) / 3);
});

it('has a tick at each bound, rising up the chart', () => {
  const { rows, ticks } = buildRangesGeometry(BANDS, null, 400);

  expect(ticks).toEqual([5, 20, 35].map((value, index) => ({ value, y: rows[index].top })));
});

it('treats zero as a bound', () => {
  const { ticks } = buildRangesGeometry([buildBand({ min: 0, max: 1 })], 0.5, 400);

  expect(ticks.map(({ value }) => value)).toEqual([0, 1]);
});

it('gives a thin band the height of its label', () => {
  const bands = [buildBand({ min: 5, max: 5.01 }), buildBand({ min: 5.01, max: 900 })];

  const [thinRow] = buildRangesGeometry(bands, 100, 400).rows;

  expect(thinRow.height).toBeGreaterThanOrEqual(thinRow.labelBox.height);
});

it('gives a gap between bands a row', () => {
  const bands = [buildBand(), buildBand({ min: 30, max: null, label: 'Too high' })];

  expect(listRowLabels(buildRangesGeometry(bands, 12, 400))).toEqual(['Ideal', null, 'Too high']);
});

it.each([
  [2, [null, 'Ideal']],
  [20, ['Ideal', null]],
])('adds a row for the value %d, outside all bands', (value, expectedLabels) => {
  expect(listRowLabels(buildRangesGeometry([buildBand()], value, 400))).toEqual(expectedLabels);
});

it('centres the marker in a band with no bounds', () => {
  const bands = [buildBand({ min: null, max: null })];

  expect(buildRangesGeometry(bands, 12, 400).marker.y).toBe(200);
});

describe.each([-900, 4.99, 5, 12.5, 19.99, 35, 9000])('with the value %d', (value) => {
  const { rows, marker, height } = buildRangesGeometry(BANDS, value, 200);

  it('keeps the marker inside the chart', () => {
    expect(marker.y).toBeGreaterThan(0);
    expect(marker.y).toBeLessThan(height);
  });

  it('keeps the marker’s label off every band’s label', () => {
    const { top: markerTop, height: markerHeight } = marker.labelBox;

    const coveredRows = rows.filter(
      ({ labelBox }) =>
        labelBox.top < markerTop + markerHeight && markerTop < labelBox.top + labelBox.height,
    );

    expect(coveredRows).toEqual([]);
  });
});
