import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/colors/palette';
import { ALERT_ICONS, type IconName } from '@/constants/icons';
import { usePalette } from '@/context/ThemeContext';
import type { SiteAssessment } from '@/domain/assessment';
import { isReadingStale } from '@/domain/readings';
import type { Warning } from '@/domain/warnings';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

export interface RatingQualifier {
  icon: IconName;
  label: string;
  tone: Tone;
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
    tone: CAUTION,
  }));
  if (reading && result.reason !== 'NO_RECENT_DATA' && isReadingStale(reading, now)) {
    qualifiers.push({
      icon: 'clock-alert-outline',
      label: t('conditions.stale'),
      tone: UNKNOWN,
    });
  }
  return qualifiers;
}

function getWarningIcon(warning: Warning): IconName {
  if (warning.kind === 'RISING_FAST') return 'chevron-double-up';
  return ALERT_ICONS[warning.kind === 'POLLUTION' ? 'POLLUTION' : warning.alert.type];
}
