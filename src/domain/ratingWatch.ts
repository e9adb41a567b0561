import type { ActivityCode } from '@/api/types';

import { isPracticableNow, type SiteAssessment } from './assessment';
import { isReadingStale } from './readings';
import { DAY_MS } from './time';

/** What this device last knew about the rating of one favourite site. */
export interface RatingWatch {
  siteId: string;
  activity: ActivityCode;
  /** The last conclusive verdict for `activity`; null if there has been none. */
  wasGood: boolean | null;
  notifiedAt: number | null;
}

/** Returns the watch after `assessment`. An inconclusive assessment keeps the previous verdict. */
export function recordRating(
  watch: RatingWatch | undefined,
  assessment: SiteAssessment,
  now: number,
): RatingWatch {
  return {
    siteId: assessment.site.id,
    activity: assessment.activity,
    wasGood: getVerdict(assessment, now) ?? getPreviousVerdict(watch, assessment),
    notifiedAt: shouldAnnounceGood(watch, assessment, now) ? now : (watch?.notifiedAt ?? null),
  };
}

export function shouldAnnounceGood(
  watch: RatingWatch | undefined,
  assessment: SiteAssessment,
  now: number,
): boolean {
  const hasBecomeGood =
    getPreviousVerdict(watch, assessment) === false && getVerdict(assessment, now) === true;
  return hasBecomeGood && now - (watch?.notifiedAt ?? -Infinity) >= DAY_MS;
}

function getPreviousVerdict(
  watch: RatingWatch | undefined,
  { activity }: SiteAssessment,
): boolean | null {
  return watch?.activity === activity ? watch.wasGood : null;
}

/** Returns null for UNKNOWN, and for GOOD with a warning or a stale reading. */
function getVerdict(assessment: SiteAssessment, now: number): boolean | null {
  const { result, reading } = assessment;
  if (result.rating === 'CAUTION' || result.rating === 'NOT_PRACTICABLE') return false;
  const isFresh = reading !== null && !isReadingStale(reading, now);
  return isFresh && isPracticableNow(assessment) ? true : null;
}
