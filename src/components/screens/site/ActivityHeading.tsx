import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/badges/IconBadge';
import { RatingChip } from '@/components/badges/RatingChip';
import { AppText } from '@/components/text/AppText';
import { ACTIVITY_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import type { SiteAssessment } from '@/domain/assessment';

interface ActivityHeadingProps {
  assessment: SiteAssessment;
  detail: string | null;
}

/** An activity's icon, name and rating, over one line of detail. */
export function ActivityHeading({ assessment, detail }: ActivityHeadingProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { activity, result } = assessment;

  return (
    <View style={styles.heading}>
      <IconBadge icon={ACTIVITY_ICONS[activity]} tone={palette.rating[result.rating]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{t(`conditions.activity.${activity}`)}</AppText>
          <RatingChip result={result} />
        </View>
        {detail !== null && (
          <AppText variant="caption" secondary>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
