import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActivityCode, Site } from '@/api/types';
import { IconBadge } from '@/components/badges/IconBadge';
import { RatingChip } from '@/components/badges/RatingChip';
import { useRatingQualifiers, type RatingQualifier } from '@/components/badges/useRatingQualifiers';
import { Touchable } from '@/components/buttons/Touchable';
import { BandBar } from '@/components/charts/BandBar';
import { Icon } from '@/components/icons/Icon';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { ACTIVITY_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSiteAssessment } from '@/hooks/useSiteAssessment';

import { useSiteLayout } from '../useSiteLayout';

interface ActivityCardProps {
  site: Site;
  activity: ActivityCode;
}

const CARD_PADDING = SPACING.md;

/** One activity's rating. A tap opens the rating guide. */
export function ActivityCard({ site, activity }: ActivityCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatBandRange, formatRating, formatRatingDetail } = useFormatters();
  const palette = usePalette();
  const navigation = useNavigation();
  const { contentWidth, isCompact } = useSiteLayout();
  const assessment = useSiteAssessment(site, activity);
  const qualifiers = useRatingQualifiers(assessment);
  const { result, threshold, reading } = assessment;

  const activityName = t(`conditions.activity.${activity}`);
  const detail = formatRatingDetail(result);
  const bandRange =
    result.reason === 'BAND' && threshold ? formatBandRange(result.band, threshold.measure) : null;
  const labelParts = [
    activityName,
    formatRating(result),
    detail,
    bandRange,
    ...qualifiers.map(({ label }) => label),
  ];
  // A dot on a green band would contradict an alert, or give an expired reading a verdict.
  const isRatedByBands = result.reason === 'BAND' || result.reason === 'NO_MATCHING_BAND';

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={t('site.now.ratingHint')}
      onPress={() => navigation.navigate('RatingGuide')}
    >
      <Card style={styles.card}>
        <View style={[styles.heading, { gap: isCompact ? SPACING.sm : SPACING.md }]}>
          <IconBadge
            icon={ACTIVITY_ICONS[activity]}
            tone={palette.rating[result.rating]}
            size={isCompact ? 36 : 44}
          />
          <View style={styles.lines}>
            <View style={styles.line}>
              <AppText variant="bodyStrong">{activityName}</AppText>
              <RatingChip result={result} />
            </View>
            <View style={styles.line}>
              {detail !== null && (
                <AppText variant="bodySmall" secondary>
                  {detail}
                </AppText>
              )}
              <View style={styles.qualifiers}>
                {qualifiers.map((qualifier) => (
                  <QualifierText key={qualifier.label} {...qualifier} />
                ))}
              </View>
            </View>
          </View>
        </View>
        {isRatedByBands && threshold && reading && (
          <BandBar
            bands={threshold.bands}
            value={reading.value}
            caption={bandRange}
            width={contentWidth - 2 * CARD_PADDING}
          />
        )}
      </Card>
    </Touchable>
  );
}

function QualifierText({ icon, label, tone }: RatingQualifier): ReactElement {
  return (
    <View style={styles.qualifier}>
      <Icon inline name={icon} size={14} color={tone.text} />
      <AppText variant="captionStrong" color={tone.text} style={styles.qualifierLabel}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    rowGap: 2,
  },
  qualifiers: { maxWidth: '100%' },
  qualifier: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  qualifierLabel: { flexShrink: 1 },
});
