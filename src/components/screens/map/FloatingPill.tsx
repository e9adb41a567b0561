import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

export function FloatingPill({ children }: PropsWithChildren): ReactElement {
  const { floating, shadow } = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: floating, boxShadow: shadow }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: 18,
  },
});
