import {
  buildAlert,
  buildReading,
  buildSite,
  buildThreshold,
  buildTimestamp,
  NOW,
} from '@test/factories';

import { assessSite, buildConditionsIndex, isPracticableNow } from '../assessment';

function assessCanoeSite({ site = buildSite(), readings = [buildReading()], alerts = [] } = {}) {
  const index = buildConditionsIndex([buildThreshold()], readings, alerts, NOW);
  return assessSite(site, 'CANOE_KAYAK', index, NOW);
}

it('is practicable now when the rating is GOOD with no warning', () => {
  expect(isPracticableNow(assessCanoeSite())).toBe(true);
});

it('does not let a fresh level stand in for an old flow', () => {
  const readings = [
    buildReading({ measure: 'LEVEL', value: 12 }),
    buildReading({ measure: 'FLOW', observedAt: buildTimestamp(-8) }),
  ];

  expect(assessCanoeSite({ readings }).result.reason).toBe('NO_RECENT_DATA');
});

it('takes the flow from the flow gauge when the level gauge also reports one', () => {
  const site = buildSite({ levelGaugeId: 'upstream', flowGaugeId: 'downstream' });
  const readings = [
    buildReading({ gaugeId: 'upstream', value: 12 }),
    buildReading({ gaugeId: 'downstream', value: 80 }),
  ];

  expect(assessCanoeSite({ site, readings }).result.rating).toBe('NOT_PRACTICABLE');
});

it('ignores a closure on another site', () => {
  const alerts = [buildAlert({ type: 'CLOSURE', siteIds: ['other-site'] })];

  expect(assessCanoeSite({ alerts }).result.rating).toBe('GOOD');
});

describe.each([
  ['RISING_FAST', { readings: [buildReading({ value: 18, hourlyChange: 12 })] }],
  ['POLLUTION', { alerts: [buildAlert({ type: 'POLLUTION' })] }],
  ['IMMINENT_ALERT', { alerts: [buildAlert({ type: 'RELEASE', startsAt: buildTimestamp(12) })] }],
])('a %s warning', (kind, conditions) => {
  it('stands beside the GOOD rating', () => {
    expect(assessCanoeSite(conditions)).toMatchObject({
      result: { rating: 'GOOD' },
      warnings: [{ kind }],
    });
  });

  it('excludes the site from "Practicable now"', () => {
    expect(isPracticableNow(assessCanoeSite(conditions))).toBe(false);
  });
});

it.each([
  ['a closure that starts in 13 hours', { type: 'CLOSURE', startsAt: buildTimestamp(13) }],
  ['works that start in an hour', { type: 'WORKS', startsAt: buildTimestamp(1) }],
])('has no warning for %s', (_description, alert) => {
  expect(assessCanoeSite({ alerts: [buildAlert(alert)] }).warnings).toEqual([]);
});

it('has no "Rising fast" warning on a lake', () => {
  const readings = [buildReading({ measure: 'LEVEL', hourlyChange: 0.3 })];

  expect(assessCanoeSite({ site: buildSite({ kind: 'lake' }), readings }).warnings).toEqual([]);
});
