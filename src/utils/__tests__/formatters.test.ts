import { HOUR_MS } from '@/domain/time';
import { buildAlert, buildTimestamp, NOW } from '@test/factories';

import { getFormatters } from '../formatters';

it.each([
  ['en', 12.34, 'FLOW', '12.3 m³/s'],
  ['en', 0.4, 'LEVEL', '0.40 m'],
  ['en', -0.19, 'LEVEL', '-0.19 m'],
  ['en', -0.004, 'LEVEL', '0.00 m'],
  ['fr', 12.34, 'FLOW', '12,3 m³/s'],
])('formats in %s the value %d of %s as "%s"', (language, value, measure, expectedText) => {
  expect(getFormatters(language).formatQuantity(value, measure)).toBe(expectedText);
});

it.each([
  [847, '850 m'],
  [998, '1.0 km'],
  [4240, '4.2 km'],
  [81_400, '81 km'],
])('formats a distance of %d m as "%s"', (distanceMeters, expectedText) => {
  expect(getFormatters('en').formatDistance(distanceMeters)).toBe(expectedText);
});

it.each([
  [-1, '08:41'],
  [-10, 'yesterday 23:41'],
  [20, 'tomorrow 05:41'],
  [-72, 'Wed 2 Jun 09:41'],
  [-24 * 365, '5 Jun 2026 09:41'],
])('formats a timestamp %d hours from now as "%s"', (hourOffset, expectedText) => {
  expect(getFormatters('en').formatTimestamp(NOW + hourOffset * HOUR_MS, NOW)).toBe(expectedText);
});

it.each([
  [-0.1, 'just now'],
  [0.5, '30 min ago'],
  [7, '7 h ago'],
  [72, '3 d ago'],
])('formats an age of %d hours as "%s"', (ageHours, expectedText) => {
  expect(getFormatters('en').formatAge(NOW - ageHours * HOUR_MS, NOW)).toBe(expectedText);
});

it.each([
  [{ startsAt: buildTimestamp(-1) }, 'Since today 08:41, until further notice'],
  [{ startsAt: buildTimestamp(24) }, 'From tomorrow 09:41, until further notice'],
  [{ startsAt: buildTimestamp(1), endsAt: buildTimestamp(24) }, 'Today 10:41 to tomorrow 09:41'],
])('formats the validity period %j as "%s"', (period, expectedText) => {
  expect(getFormatters('en').formatAlertValidity(buildAlert(period), NOW)).toBe(expectedText);
});

it.each([
  [10, '1 min'],
  [3590, '1 h 0 min'],
  [3900, '1 h 5 min'],
])('formats %d seconds as "%s"', (durationSeconds, expectedText) => {
  expect(getFormatters('en').formatDuration(durationSeconds)).toBe(expectedText);
});

it('formats a temperature just below zero without a sign', () => {
  expect(getFormatters('en').formatTemperature(-0.3)).toBe('0°');
});
