import type { MarkerIcon } from '@/constants/markerImages';

import type { SiteAssessment } from '../assessment';

const RATING_MARKER_ICONS = {
  GOOD: 'good',
  CAUTION: 'caution',
  NOT_PRACTICABLE: 'not-practicable',
  UNKNOWN: 'unknown',
} as const;

const CLUSTER_COUNT_STEPS = [100, 50, 10] as const;
const EXACT_CLUSTER_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9] as const;

export function getSiteIcon({ result, warnings }: SiteAssessment, isSelected: boolean): MarkerIcon {
  const isGoodWithWarning = result.rating === 'GOOD' && warnings.length > 0;
  const icon = isGoodWithWarning ? 'good-warning' : RATING_MARKER_ICONS[result.rating];
  return isSelected ? `${icon}-selected` : icon;
}

/** A cluster shows a count and no rating, since its sites can differ. */
export function getClusterIcon(siteCount: number): MarkerIcon {
  const step = CLUSTER_COUNT_STEPS.find((count) => siteCount >= count);
  if (step !== undefined) return `cluster-${step}-plus`;
  return `cluster-${EXACT_CLUSTER_COUNTS.find((count) => count === siteCount) ?? 2}`;
}
