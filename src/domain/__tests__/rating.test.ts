import {
  buildAlert,
  buildBand,
  buildReading,
  buildThreshold,
  buildTimestamp,
  NOW,
} from '@test/factories';

import { computeRating } from '../rating';
import { HOUR_MS } from '../time';

function buildInput(overrides = {}) {
  return {
    threshold: buildThreshold(),
    reading: buildReading(),
    alerts: [],
    alertsConfirmedAt: NOW,
    now: NOW,
    ...overrides,
  };
}

describe('bands', () => {
  it.each([
    [-3, 'NOT_PRACTICABLE'],
    [5, 'GOOD'],
    [19.96, 'GOOD'],
    [20, 'CAUTION'],
    [35, 'NOT_PRACTICABLE'],
    [9000, 'NOT_PRACTICABLE'],
  ])('rates a flow of %d as %s', (value, expectedRating) => {
    const result = computeRating(buildInput({ reading: buildReading({ value }) }));

    expect(result.rating).toBe(expectedRating);
  });

  it.each([
    [0, 'BAND'],
    [-0.1, 'NO_MATCHING_BAND'],
  ])('treats zero as a bound: %d in [0, 1) gives %s', (value, expectedReason) => {
    const threshold = buildThreshold({ bands: [buildBand({ min: 0, max: 1 })] });

    const result = computeRating(buildInput({ threshold, reading: buildReading({ value }) }));

    expect(result.reason).toBe(expectedReason);
  });

  it('names the missing threshold when the reading is fresh', () => {
    const result = computeRating(buildInput({ threshold: null }));

    expect(result).toMatchObject({ rating: 'UNKNOWN', reason: 'NO_THRESHOLD' });
  });
});

describe('reading age', () => {
  it('still rates a reading that is exactly 6 hours old', () => {
    const reading = buildReading({ observedAt: buildTimestamp(-6) });

    expect(computeRating(buildInput({ reading })).rating).toBe('GOOD');
  });

  it.each([
    ['older than 6 hours', buildReading({ observedAt: buildTimestamp(-6.001) })],
    ['missing', null],
  ])('returns UNKNOWN when the reading is %s', (_description, reading) => {
    const result = computeRating(buildInput({ reading }));

    expect(result).toEqual({ rating: 'UNKNOWN', reason: 'NO_RECENT_DATA', band: null });
  });
});

describe('alerts', () => {
  const closure = buildAlert({ type: 'CLOSURE' });
  const release = buildAlert({ type: 'RELEASE' });

  it.each([
    ['a GOOD reading', { alerts: [closure] }],
    ['no reading', { alerts: [closure], reading: null }],
    ['a release', { alerts: [release, closure] }],
  ])('returns NOT_PRACTICABLE for a closure with %s', (_description, overrides) => {
    const result = computeRating(buildInput(overrides));

    expect(result).toMatchObject({ rating: 'NOT_PRACTICABLE', reason: 'ALERT' });
  });

  it.each([
    ['GOOD', buildReading({ value: 12 })],
    ['CAUTION', buildReading({ value: 25 })],
    ['UNKNOWN', null],
  ])('returns CAUTION for a release when the reading gives %s', (_rating, reading) => {
    const result = computeRating(buildInput({ alerts: [release], reading }));

    expect(result).toMatchObject({ rating: 'CAUTION', reason: 'ALERT' });
  });

  it('keeps a flooded river NOT_PRACTICABLE during a release', () => {
    const reading = buildReading({ value: 200 });

    const result = computeRating(buildInput({ alerts: [release], reading }));

    expect(result).toMatchObject({ rating: 'NOT_PRACTICABLE', reason: 'ALERT' });
  });

  it.each([
    ['starts now', { startsAt: buildTimestamp(0) }, 'NOT_PRACTICABLE'],
    ['starts later', { startsAt: buildTimestamp(0.01) }, 'GOOD'],
    ['ends later', { endsAt: buildTimestamp(0.01) }, 'NOT_PRACTICABLE'],
    ['ends now', { endsAt: buildTimestamp(0) }, 'GOOD'],
  ])('applies the validity period of a closure that %s', (_description, period, expectedRating) => {
    const result = computeRating(buildInput({ alerts: [{ ...closure, ...period }] }));

    expect(result.rating).toBe(expectedRating);
  });

  it.each(['WORKS', 'POLLUTION', 'OTHER'])('ignores an active %s alert', (type) => {
    expect(computeRating(buildInput({ alerts: [buildAlert({ type })] })).rating).toBe('GOOD');
  });

  it.each([
    ['never loaded', null],
    ['last loaded over 6 hours ago', NOW - 7 * HOUR_MS],
  ])('never returns GOOD when alerts were %s', (_description, alertsConfirmedAt) => {
    const result = computeRating(buildInput({ alertsConfirmedAt }));

    expect(result).toMatchObject({ rating: 'UNKNOWN', reason: 'ALERTS_UNAVAILABLE' });
  });

  it('still returns NOT_PRACTICABLE when alerts were never loaded', () => {
    const input = buildInput({ alertsConfirmedAt: null, reading: buildReading({ value: 200 }) });

    expect(computeRating(input).rating).toBe('NOT_PRACTICABLE');
  });
});
