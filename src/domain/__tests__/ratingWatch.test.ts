import {
  buildAlert,
  buildReading,
  buildSite,
  buildThreshold,
  buildTimestamp,
  NOW,
} from '@test/factories';

import { assessSite, buildConditionsIndex, type SiteAssessment } from '../assessment';
import { recordRating, shouldAnnounceGood } from '../ratingWatch';
import { DAY_MS } from '../time';

function buildAssessment(readingOverrides = {}, alerts = []) {
  const index = buildConditionsIndex(
    [buildThreshold()],
    [buildReading(readingOverrides)],
    alerts,
    NOW,
  );
  return assessSite(buildSite(), 'CANOE_KAYAK', index, NOW);
}

const GOOD = buildAssessment();
const TOO_LOW = buildAssessment({ value: 2 });
const NO_DATA = buildAssessment({ observedAt: buildTimestamp(-7) });
const RISING_FAST = buildAssessment({ value: 18, hourlyChange: 12 });

/** Runs one check per assessment and returns the indexes of those that announce GOOD. */
function listAnnouncedIndexes(...assessments: SiteAssessment[]) {
  let watch;
  return assessments.flatMap((assessment, index) => {
    const isAnnounced = shouldAnnounceGood(watch, assessment, NOW);
    watch = recordRating(watch, assessment, NOW);
    return isAnnounced ? [index] : [];
  });
}

it('announces the change to GOOD', () => {
  expect(listAnnouncedIndexes(TOO_LOW, GOOD, GOOD)).toEqual([1]);
});

it('announces a site at most once a day', () => {
  expect(listAnnouncedIndexes(TOO_LOW, GOOD, TOO_LOW, GOOD)).toEqual([1]);
});

it('announces a site again after 24 hours', () => {
  const watch = { ...recordRating(undefined, TOO_LOW, NOW), notifiedAt: NOW - DAY_MS };

  expect(shouldAnnounceGood(watch, GOOD, NOW)).toBe(true);
});

it('announces nothing merely because data came back', () => {
  expect(listAnnouncedIndexes(NO_DATA, GOOD, NO_DATA, GOOD)).toEqual([]);
});

it('announces a change that happened while data was missing', () => {
  expect(listAnnouncedIndexes(TOO_LOW, NO_DATA, GOOD)).toEqual([2]);
});

it.each([
  ['is rising fast', RISING_FAST],
  ['is polluted', buildAssessment({}, [buildAlert({ type: 'POLLUTION' })])],
  [
    'has a release within 12 hours',
    buildAssessment({}, [buildAlert({ type: 'RELEASE', startsAt: buildTimestamp(11) })]),
  ],
  ['has a stale reading', buildAssessment({ observedAt: buildTimestamp(-4) })],
])('does not announce a GOOD site that %s', (_case, assessment) => {
  expect(assessment.result.rating).toBe('GOOD');
  expect(listAnnouncedIndexes(TOO_LOW, assessment)).toEqual([]);
});

it('announces once the river has stopped rising fast', () => {
  expect(listAnnouncedIndexes(TOO_LOW, RISING_FAST, GOOD)).toEqual([2]);
});

it('announces nothing when only the selected activity changed', () => {
  expect(listAnnouncedIndexes({ ...TOO_LOW, activity: 'FISHING' }, GOOD)).toEqual([]);
});
