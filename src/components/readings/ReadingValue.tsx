import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatestReading } from '@/api/types';
import { Icon } from '@/components/icons/Icon';
import { TREND_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { getTrend } from '@/domain/trend';
import { useNow } from '@/hooks/useNow';

import { Quantity } from './Quantity';

/** A reading's value with its trend arrow. `formatReading` is the spoken equivalent. */
export function ReadingValue({ reading }: { reading: LatestReading }): ReactElement {
  const palette = usePalette();
  const trend = getTrend(reading, useNow());
  return (
    <View style={styles.row}>
      <Quantity value={reading.value} measure={reading.measure} />
      {trend && (
        <Icon inline name={TREND_ICONS[trend.direction]} size={18} color={palette.textSecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
