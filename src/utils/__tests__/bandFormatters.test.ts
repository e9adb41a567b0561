import { buildBand, buildThreshold } from '@test/factories';

import { getFormatters } from '../formatters';

const { formatBandLabel, formatBandRange, formatLimitMargin } = getFormatters('en');

it.each([
  [17.1, '2.9 m³/s below the upper limit'],
  [6, '1.0 m³/s above the lower limit'],
  [3, '2.0 m³/s below the 5.0 m³/s limit'],
  [60, '25.0 m³/s above the 35.0 m³/s limit'],
  [19.96, 'At the 20.0 m³/s limit'],
])('formats the margin of %d as "%s"', (value, expectedText) => {
  expect(formatLimitMargin(buildThreshold(), value)).toBe(expectedText);
});

it.each([
  [0, 20, '0.0 to 20.0 m³/s'],
  [null, 0, 'under 0.0 m³/s'],
  [35, null, '35.0 m³/s and over'],
  [null, null, 'any value'],
])('formats the band from %s to %s as "%s"', (min, max, expectedText) => {
  expect(formatBandRange(buildBand({ min, max }), 'FLOW')).toBe(expectedText);
});

it('names an unlabelled band by its rating', () => {
  expect(formatBandLabel(buildBand({ label: '', rating: 'CAUTION' }))).toBe('Caution');
});
