import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

interface ChipScrollerProps extends PropsWithChildren {
  label: string;
  ref?: Ref<ScrollView>;
}

/** A full-width row of `ChoiceChip` that scrolls sideways. */
export function ChipScroller({ label, ref, children }: ChipScrollerProps): ReactElement {
  return (
    <ScrollView ref={ref} horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
