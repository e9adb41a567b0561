import { useTranslation } from 'react-i18next';

import { getWarningIcon } from '@/components/badges/WarningBadge';
import type { IconName } from '@/constants/icons';
import { usePalette } from '@/context/ThemeContext';
import type { SiteAssessment } from '@/domain/assessment';
import { isReadingStale } from '@/domain/readings';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

export interface RatingQualifier {
  icon: IconName;
  label: string;
  color: string;
}

/** Returns what must accompany a rating: its warnings, then the staleness of its reading. */
export function useRatingQualifiers({
  result,
  warnings,
  reading,
}: SiteAssessment): RatingQualifier[] {
  const { t } = useTranslation();
  const { formatWarning } = useFormatters();
  const { CAUTION, UNKNOWN } = usePalette().rating;
  const now = useNow();

  const qualifiers = warnings.map((warning) => ({
    icon: getWarningIcon(warning),
    label: formatWarning(warning, now),
    color: CAUTION.text,
  }));
  if (reading && result.reason !== 'NO_RECENT_DATA' && isReadingStale(reading, now)) {
    qualifiers.push({
      icon: 'clock-alert-outline',
      label: t('conditions.stale'),
      color: UNKNOWN.text,
    });
  }
  return qualifiers;
}
