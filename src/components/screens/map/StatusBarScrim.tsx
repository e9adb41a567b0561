import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

/** Fades the map under the status bar, where place names would run into the clock. */
export function StatusBarScrim(): ReactElement {
  const { background } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[`${background}e6`, `${background}00`]}
      style={[styles.scrim, { height: insets.top + SPACING.xxxl }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
