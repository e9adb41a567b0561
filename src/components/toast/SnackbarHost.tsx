import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING, TAB_BAR_HEIGHT, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { hideSnackbar, useSnackbarLayoutStore, useSnackbarStore } from '@/stores/snackbarStore';

const DISPLAY_DURATION_MS = 8000;

export function SnackbarHost(): ReactElement | null {
  const { toast, shadow } = usePalette();
  const insets = useSafeAreaInsets();
  const snackbar = useSnackbarStore((state) => state.snackbar);

  useEffect(() => {
    if (snackbar === null) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(() => hideSnackbar(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (snackbar === null) return null;

  const { message, action } = snackbar;
  const bottom = insets.bottom + TAB_BAR_HEIGHT + SPACING.md;
  return (
    <Animated.View
      role="alert"
      entering={FadeInDown}
      exiting={FadeOut}
      onLayout={({ nativeEvent: { layout } }) =>
        useSnackbarLayoutStore.setState({ height: layout.height })
      }
      style={[styles.snackbar, { bottom, backgroundColor: toast.background, boxShadow: shadow }]}
    >
      <AppText variant="bodySmall" color={toast.text} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        >
          <AppText variant="label" color={toast.action}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
