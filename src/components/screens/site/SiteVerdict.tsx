import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssessmentBadges } from '@/components/badges/AssessmentBadges';
import { useRatingQualifiers } from '@/components/badges/useRatingQualifiers';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { ACTIVITY_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import type { SiteAssessment } from '@/domain/assessment';
import { useFormatters } from '@/hooks/useFormatters';

import { useSiteLayout } from './useSiteLayout';

/** An activity's rating and warnings in one row. */
export function SiteVerdict({ assessment }: { assessment: SiteAssessment }): ReactElement {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const palette = usePalette();
  const { isCompact } = useSiteLayout();
  const qualifierLabels = useRatingQualifiers(assessment).map(({ label }) => label);
  const activityName = t(`conditions.activity.${assessment.activity}`);
  const label = [activityName, formatRating(assessment.result), ...qualifierLabels].join(', ');

  return (
    <View accessible role="status" aria-label={label} style={styles.verdict}>
      <Icon
        inline
        name={ACTIVITY_ICONS[assessment.activity]}
        size={18}
        color={palette.textSecondary}
      />
      {!isCompact && (
        <AppText variant="bodySmall" secondary>
          {activityName}
        </AppText>
      )}
      <View style={styles.badges}>
        <AssessmentBadges assessment={assessment} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  badges: { flex: 1, marginLeft: SPACING.xs },
});
