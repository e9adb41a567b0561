import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WarningBadge } from '@/components/badges/WarningBadge';
import { SPACING } from '@/constants/layout';
import type { Warning } from '@/domain/warnings';

export function WarningBadges({ warnings }: { warnings: Warning[] }): ReactElement | null {
  if (warnings.length === 0) return null;
  return (
    <View style={styles.badges}>
      {warnings.map((warning) => (
        <WarningBadge key={warning.kind} warning={warning} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
