import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { RADIUS, SPACING } from '@/constants/layout';

const CARD_COUNT = 2;

export function AlertsPlaceholder(): ReactElement {
  return (
    <Skeleton style={styles.column}>
      {range(CARD_COUNT).map((index) => (
        <Card key={index} style={styles.column}>
          <View style={styles.header}>
            <SkeletonBlock width={36} height={36} style={styles.round} />
            <View style={styles.origin}>
              <SkeletonBlock width="25%" height={12} />
              <SkeletonBlock width="60%" height={12} />
            </View>
          </View>
          <SkeletonBlock width="80%" height={18} />
          <SkeletonBlock width="55%" height={12} />
          <SkeletonBlock height={12} />
          <SkeletonBlock width="90%" height={12} />
          <SkeletonBlock width="60%" height={34} style={styles.round} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  origin: { flex: 1, gap: 6 },
  round: { borderRadius: RADIUS.pill },
});
