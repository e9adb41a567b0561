import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';

import type { ActivityCode, Site } from '@/api/types';
import { AssessmentBadges } from '@/components/badges/AssessmentBadges';
import { Touchable } from '@/components/buttons/Touchable';
import { ReadingValue } from '@/components/readings/ReadingValue';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { ACTIVITY_ICONS } from '@/constants/icons';
import { offersActivity } from '@/domain/activities';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useNow } from '@/hooks/useNow';
import { useSiteAssessment } from '@/hooks/useSiteAssessment';

import { SiteImage } from './SiteImage';
import { siteRowStyles as styles } from './siteRowStyles';

interface SiteRowProps extends Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  site: Site;
  activity: ActivityCode;
  onPress: () => void;
  /** Names `activity` above the rating, for a list that has no activity selector. */
  showsActivity?: boolean;
  distanceMeters?: number;
  /** Drawn beside the value, such as a sparkline. */
  chart?: ReactNode;
}

export function SiteRow({
  site,
  activity,
  showsActivity = false,
  distanceMeters,
  chart,
  ...pressableProps
}: SiteRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatAssessment, formatDistance, formatRatingDetail, formatReading } =
    useFormatters();
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const assessment = useSiteAssessment(site, activity);
  const { reading, result } = assessment;
  const isOffered = offersActivity(site, activity);
  const activityName = t(`conditions.activity.${activity}`);
  const notOfferedText = t('conditions.activityNotOffered', { activity: activityName });
  const distanceText = distanceMeters === undefined ? null : formatDistance(distanceMeters);

  const captionParts = [
    isOffered && formatRatingDetail(result),
    reading && formatAge(Date.parse(reading.observedAt), now),
  ];
  const labelParts = [
    isOffered ? formatAssessment(assessment, now) : `${site.name}, ${notOfferedText}`,
    reading && formatReading(reading, now),
    showsActivity && activityName,
    distanceText,
  ];

  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} style={styles.row} {...pressableProps}>
      {!hasLargeText && <SiteImage site={site} size="thumbnail" style={styles.thumbnail} />}
      <View style={styles.details}>
        <AppText variant="bodyStrong">{site.name}</AppText>
        {isOffered && showsActivity && (
          <IconText icon={ACTIVITY_ICONS[activity]}>{activityName}</IconText>
        )}
        {isOffered ? (
          <AssessmentBadges assessment={assessment} />
        ) : (
          <IconText icon="minus-circle-outline">{notOfferedText}</IconText>
        )}
        <View>
          <View style={styles.figures}>
            {reading ? (
              <ReadingValue reading={reading} />
            ) : (
              <AppText variant="label" secondary>
                {t('conditions.noReading')}
              </AppText>
            )}
            {chart}
            {distanceText !== null && (
              <IconText icon="navigation-variant-outline">{distanceText}</IconText>
            )}
          </View>
          <AppText variant="caption" secondary>
            {captionParts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}
