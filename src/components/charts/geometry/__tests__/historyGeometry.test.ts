import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { buildBand, buildThreshold, NOW } from '@test/factories';
import { buildPoint, buildPointSeries } from '@test/siteFactories';

import { buildHistoryGeometry } from '../historyGeometry';

const PLOT_SIZE = { width: 350, height: 250, labelHeight: 18 };
const LAKE_POINTS = [buildPoint(-2, 647.08), buildPoint(-1, 647.09), buildPoint(0, 647.08)];

function buildGeometry({ points, dayCount = 1, measure = 'FLOW', bands = [], endTime = NOW }) {
  const series = { points, measure, bands, startTime: endTime - dayCount * DAY_MS, endTime };
  return buildHistoryGeometry(series, PLOT_SIZE);
}

function countSubpaths(path: string) {
  return path.split('M').length - 1;
}

function listVertexYs(path: string) {
  return [...path.matchAll(/,(-?[\d.]+)/g)].map(([, y]) => Number(y));
}

describe('gaps', () => {
  it('joins readings that are exactly 2 hours apart', () => {
    const { path } = buildGeometry({ points: [-4, -3, -1, 0].map((hour) => buildPoint(hour)) });

    expect(countSubpaths(path)).toBe(1);
  });

  it('breaks the line at a gap longer than 2 hours', () => {
    const { path } = buildGeometry({ points: [-4, -3.01, -1, 0].map((hour) => buildPoint(hour)) });

    expect(countSubpaths(path)).toBe(2);
  });

  it('closes the fill on each side of a gap', () => {
    const { areaPath } = buildGeometry({
      points: [-24, -23, -12, -11].map((hour) => buildPoint(hour)),
    });

    expect(areaPath).toMatch(/^M[^M]+V250H0\.0ZM[^M]+V250H175\.0Z$/);
  });

  it('draws a lone reading as a dot', () => {
    const { dots } = buildGeometry({ points: [-12, -1, 0].map((hour) => buildPoint(hour)) });

    expect(dots).toEqual([{ x: 175, y: 125 }]);
  });

  it('marks the time since an old last reading as a gap', () => {
    const { gaps } = buildGeometry({ points: buildPointSeries(1).slice(0, -144) });

    expect(gaps).toEqual([{ left: 175, width: 175 }]);
  });
});

describe('30 days', () => {
  it('draws at most two vertices per point of width', () => {
    const { path } = buildGeometry({ points: buildPointSeries(30), dayCount: 30 });

    expect(listVertexYs(path).length).toBeLessThanOrEqual(2 * PLOT_SIZE.width);
  });

  it.each([
    ['peak', 300],
    ['trough', 1],
  ])('keeps a %s of one reading', (_name, value) => {
    const points = buildPointSeries(30);
    points[4321].value = value;

    const { path, yScale } = buildGeometry({ points, dayCount: 30 });

    expect(listVertexYs(path)).toContain(Number(yScale(value).toFixed(1)));
  });

  it('keeps the one real gap and adds none by downsampling', () => {
    const points = buildPointSeries(30);
    points.splice(4000, 25);

    expect(countSubpaths(buildGeometry({ points, dayCount: 30 }).path)).toBe(2);
  });

  it('ends the line within one point of the latest reading', () => {
    const { path } = buildGeometry({ points: buildPointSeries(30), dayCount: 30 });

    expect(parseFloat(path.split('L').at(-1))).toBeGreaterThanOrEqual(PLOT_SIZE.width - 1);
  });
});

describe('value axis', () => {
  it('contains negative values', () => {
    const points = [buildPoint(-1, -0.82), buildPoint(0, -0.4)];

    const [minValue, maxValue] = buildGeometry({ points, measure: 'LEVEL' }).yScale.domain();

    expect(minValue).toBeLessThan(-0.82);
    expect(maxValue).toBeGreaterThan(-0.4);
  });

  it('ignores bounds that are far from a lake’s level', () => {
    const bands = [buildBand({ min: 0, max: 1300 })];

    const { yScale } = buildGeometry({ points: LAKE_POINTS, measure: 'LEVEL', bands });

    expect(yScale.domain().map(Math.round)).toEqual([647, 647]);
  });

  it('draws a centimetre of sensor noise nearly flat', () => {
    const { yScale } = buildGeometry({ points: LAKE_POINTS, measure: 'LEVEL' });

    expect(yScale(647.08) - yScale(647.09)).toBeLessThan(0.05 * PLOT_SIZE.height);
  });

  it('extends to the next bound on each side, and no further', () => {
    const { bands } = buildThreshold();

    const { thresholdYs, yScale } = buildGeometry({ points: [buildPoint(0, 12.3)], bands });

    expect(thresholdYs).toEqual([yScale(5), yScale(20)]);
  });

  it('labels the bound nearer to the latest value when two labels would overlap', () => {
    const points = [buildPoint(-2, 2), buildPoint(-1, 300), buildPoint(0, 12)];

    const { valueTicks } = buildGeometry({ points, bands: [buildBand({ min: 5, max: 6 })] });

    expect(valueTicks.map(({ value }) => value)).toEqual([6, 100, 200, 300]);
  });

  it('has a height for a river that stays at zero', () => {
    const { dots } = buildGeometry({ points: [buildPoint(0, 0)] });

    expect(dots).toEqual([{ x: 350, y: 125 }]);
  });
});

it('keeps a reading from a slightly fast gauge clock inside the plot', () => {
  const { dots } = buildGeometry({ points: [{ time: NOW + 9 * MINUTE_MS, value: 12 }] });

  expect(dots[0].x).toBe(PLOT_SIZE.width);
});
