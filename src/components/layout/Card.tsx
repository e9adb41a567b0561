import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  return <View style={[styles.card, { backgroundColor: palette.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.sm, borderRadius: RADIUS.card },
});
