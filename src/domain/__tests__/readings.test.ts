import { buildReading, buildTimestamp, NOW } from '@test/factories';

import { isReadingStale } from '../readings';

it.each([
  [3, false],
  [3.001, true],
  [6, true],
])('isReadingStale at an age of %d hours is %s', (ageHours, expected) => {
  const reading = buildReading({ observedAt: buildTimestamp(-ageHours) });

  expect(isReadingStale(reading, NOW)).toBe(expected);
});
