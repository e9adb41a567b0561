import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { SiteAssessment } from '@/domain/assessment';

import { Pill } from './Pill';
import { RatingChip } from './RatingChip';
import { useRatingQualifiers } from './useRatingQualifiers';

/** The rating with everything that qualifies it. Cards and rows never show the rating alone. */
export function AssessmentBadges({ assessment }: { assessment: SiteAssessment }): ReactElement {
  const qualifiers = useRatingQualifiers(assessment);
  return (
    <View style={styles.row}>
      <RatingChip result={assessment.result} />
      {qualifiers.map((qualifier) => (
        <Pill key={qualifier.label} {...qualifier} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
