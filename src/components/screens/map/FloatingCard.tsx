import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  LinearTransition,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

const SLIDE_IN = SlideInDown.easing(Easing.bezier(0.2, 0.9, 0.3, 1));

/** Slides up over the bottom of the map. It scrolls when large text makes it too tall. */
export function FloatingCard({ children }: PropsWithChildren): ReactElement {
  const { floating, shadow } = usePalette();
  return (
    <Animated.View
      entering={SLIDE_IN}
      exiting={SlideOutDown}
      layout={LinearTransition}
      style={[styles.card, { backgroundColor: floating, boxShadow: shadow }]}
    >
      <ScrollView alwaysBounceVertical={false} style={styles.scroller}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  scroller: { flexGrow: 0, borderRadius: RADIUS.card },
});
