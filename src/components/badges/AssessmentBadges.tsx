import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { SiteAssessment } from '@/domain/assessment';

import { RatingChip } from './RatingChip';
import { StaleTag } from './StaleTag';
import { WarningBadge } from './WarningBadge';

/** The rating with everything that qualifies it. Cards and rows never show the rating alone. */
export function AssessmentBadges({ assessment }: { assessment: SiteAssessment }): ReactElement {
  const { result, warnings, reading } = assessment;
  return (
    <View style={styles.row}>
      <RatingChip result={result} />
      {warnings.map((warning) => (
        <WarningBadge key={warning.kind} warning={warning} />
      ))}
      {reading && result.reason !== 'NO_RECENT_DATA' && <StaleTag reading={reading} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
