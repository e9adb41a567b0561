import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import {
  COMPACT_MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET_SIZE,
} from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { hideSnackbar, useSnackbarLayoutStore, useSnackbarStore } from '@/stores/snackbarStore';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 8000;

export function SnackbarHost(): ReactElement | null {
  const { t } = useTranslation();
  const { toast, shadow } = usePalette();
  const insets = useSafeAreaInsets();
  const snackbar = useSnackbarStore((state) => state.snackbar);

  useEffect(() => {
    if (snackbar === null) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const durationMs = snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => hideSnackbar(), durationMs);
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
      <AppText
        variant="bodySmall"
        color={toast.text}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          style={styles.button}
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        >
          <AppText
            variant="label"
            color={toast.action}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
      <Touchable
        label={t('common.dismissMessage')}
        style={styles.button}
        onPress={() => hideSnackbar()}
      >
        <Icon name="close" size={20} color={toast.text} />
      </Touchable>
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
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  message: { flex: 1, paddingVertical: 14, paddingEnd: SPACING.sm },
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
