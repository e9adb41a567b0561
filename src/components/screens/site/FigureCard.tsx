import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';

/** Bold figures side by side, each over its label. */
export function FigureCard({
  figures,
}: {
  figures: { label: string; value: ReactNode }[];
}): ReactElement {
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="figureSmall">{value}</AppText>
          <AppText variant="caption" secondary>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
});
