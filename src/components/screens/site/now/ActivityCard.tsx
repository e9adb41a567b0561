import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityCode, Site } from '@/api/types';
import { Touchable } from '@/components/buttons/Touchable';
import { BandBar } from '@/components/charts/BandBar';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useSiteAssessment } from '@/hooks/useSiteAssessment';

import { ActivityHeading } from '../ActivityHeading';
import { useSiteLayout } from '../useSiteLayout';
import { WarningBadges } from '../WarningBadges';

interface ActivityCardProps {
  site: Site;
  activity: ActivityCode;
}

/** One activity's rating. A tap opens the rating guide. */
export function ActivityCard({ site, activity }: ActivityCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatBandRange, formatRating, formatRatingDetail, formatWarning } = useFormatters();
  const navigation = useNavigation();
  const { contentWidth } = useSiteLayout();
  const now = useNow();
  const assessment = useSiteAssessment(site, activity);
  const { result, warnings, threshold, reading } = assessment;

  const details = [
    formatRatingDetail(result),
    result.reason === 'BAND' && threshold && formatBandRange(result.band, threshold.measure),
  ].filter(Boolean);
  const label = [
    t(`conditions.activity.${activity}`),
    formatRating(result),
    ...details,
    ...warnings.map((warning) => formatWarning(warning, now)),
  ].join(', ');
  // A dot on a green band would contradict an alert, or give an expired reading a verdict.
  const isRatedByBands = result.reason === 'BAND' || result.reason === 'NO_MATCHING_BAND';

  return (
    <Touchable
      label={label}
      accessibilityHint={t('site.now.ratingHint')}
      onPress={() => navigation.navigate('RatingGuide')}
    >
      <Card>
        <ActivityHeading assessment={assessment} detail={details.join(' · ') || null} />
        {isRatedByBands && threshold && reading && (
          <BandBar
            bands={threshold.bands}
            value={reading.value}
            width={contentWidth - 2 * SPACING.lg}
          />
        )}
        <WarningBadges assessment={assessment} />
      </Card>
    </Touchable>
  );
}
