import { buildReading, buildTimestamp, NOW } from '@test/factories';

import { getTrend, isRisingFast } from '../trend';

describe('getTrend', () => {
  it.each([
    [1.8, 'RISING'],
    [0.04, 'STEADY'],
    [-0.3, 'FALLING'],
  ])('reads an hourly flow change of %d as %s', (hourlyChange, expectedDirection) => {
    expect(getTrend(buildReading({ hourlyChange }), NOW).direction).toBe(expectedDirection);
  });

  it('returns null without an hourly change', () => {
    expect(getTrend(buildReading({ hourlyChange: null }), NOW)).toBeNull();
  });

  it('returns null for a stale reading', () => {
    const reading = buildReading({ hourlyChange: 2, observedAt: buildTimestamp(-4) });

    expect(getTrend(reading, NOW)).toBeNull();
  });
});

describe('isRisingFast', () => {
  it.each([
    ['LEVEL', 0.5, 0.6, true],
    ['LEVEL', 0.5, 0.59, false],
    ['LEVEL', 0.9, 0.5, false],
    ['FLOW', 6, 18, true],
    ['FLOW', 4, 5, true],
    ['FLOW', 0, 1, true],
    ['FLOW', 0.5, 1.4, false],
    ['FLOW', 100, 124, false],
  ])('for %s going from %d to %d in an hour is %s', (measure, previousValue, value, expected) => {
    const reading = buildReading({ measure, value, hourlyChange: value - previousValue });

    expect(isRisingFast(reading, NOW)).toBe(expected);
  });
});
