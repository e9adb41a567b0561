import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaleTag } from '@/components/badges/StaleTag';
import { WarningBadge } from '@/components/badges/WarningBadge';
import { SPACING } from '@/constants/layout';
import type { SiteAssessment } from '@/domain/assessment';
import { isReadingStale } from '@/domain/readings';
import { useNow } from '@/hooks/useNow';

/** What qualifies a rating, for layouts that show its chip on another line. */
export function WarningBadges({ assessment }: { assessment: SiteAssessment }): ReactElement | null {
  const now = useNow();
  const { result, warnings, reading } = assessment;
  const isStale = reading !== null && result.reason === 'BAND' && isReadingStale(reading, now);

  if (warnings.length === 0 && !isStale) return null;
  return (
    <View style={styles.badges}>
      {warnings.map((warning) => (
        <WarningBadge key={warning.kind} warning={warning} />
      ))}
      {isStale && <StaleTag reading={reading} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
