import { buildActivities, buildSite } from '@test/factories';

import { listSiteActivities, offersActivity, resolveSelectedActivity } from '../activities';

it.each([
  ['lake', 'LAUNCH_RAMP', true],
  ['lake', 'FISHING', false],
  ['lake', 'CANOE_KAYAK', false],
  ['river', 'LAUNCH_RAMP', false],
  ['river', 'NAVIGATION', true],
])('offersActivity for a %s that lists %s is %s', (kind, activity, expected) => {
  expect(offersActivity(buildSite({ kind, activities: [activity] }), activity)).toBe(expected);
});

it('lists only the enabled activities that a site has', () => {
  const site = buildSite({ activities: ['RAFTING', 'FISHING'] });

  expect(listSiteActivities(site, buildActivities())).toEqual(['FISHING']);
});

it('selects the first enabled activity when the preferred one is disabled', () => {
  expect(resolveSelectedActivity('RAFTING', buildActivities())).toBe('CANOE_KAYAK');
});
