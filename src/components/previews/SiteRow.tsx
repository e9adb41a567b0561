import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';

import type { ActivityCode, Site } from '@/api/types';
import { AssessmentBadges } from '@/components/badges/AssessmentBadges';
import { Touchable } from '@/components/buttons/Touchable';
import { ReadingValue } from '@/components/readings/ReadingValue';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { offersActivity } from '@/domain/activities';
import { useFormatters } from '@/hooks/useFormatters';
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
  /** Appended to the last line, such as a distance. */
  note?: string;
  /** Drawn beside the value, such as a sparkline. */
  chart?: ReactNode;
}

export function SiteRow({
  site,
  activity,
  note,
  chart,
  ...pressableProps
}: SiteRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatAssessment, formatRatingDetail, formatReading } = useFormatters();
  const now = useNow();
  const assessment = useSiteAssessment(site, activity);
  const { reading, result } = assessment;
  const isOffered = offersActivity(site, activity);
  const notOfferedText = t('conditions.activityNotOffered', {
    activity: t(`conditions.activity.${activity}`),
  });

  const captionParts = [
    isOffered && formatRatingDetail(result),
    reading && formatAge(Date.parse(reading.observedAt), now),
    note,
  ];
  const labelParts = [
    isOffered ? formatAssessment(assessment, now) : `${site.name}, ${notOfferedText}`,
    reading && formatReading(reading, now),
    note,
  ];

  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} style={styles.row} {...pressableProps}>
      <SiteImage site={site} size="thumbnail" style={styles.thumbnail} />
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {site.name}
        </AppText>
        {isOffered ? (
          <AssessmentBadges assessment={assessment} />
        ) : (
          <IconText icon="minus-circle-outline">{notOfferedText}</IconText>
        )}
        <View>
          {reading && (
            <View style={styles.figures}>
              <ReadingValue reading={reading} />
              {chart}
            </View>
          )}
          <AppText variant="caption" secondary>
            {captionParts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}
