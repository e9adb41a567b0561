import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

import { siteRowStyles as styles } from './siteRowStyles';

export function SiteRowsPlaceholder({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {range(rowCount).map((index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock height={96} style={styles.thumbnail} />
          <View style={[styles.details, { justifyContent: 'space-evenly' }]}>
            <SkeletonBlock width="80%" height={18} />
            <SkeletonBlock width="40%" height={24} />
            <SkeletonBlock width="60%" height={14} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
