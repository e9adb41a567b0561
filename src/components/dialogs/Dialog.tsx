import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

interface DialogProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Called by Android's back button. */
  onClose: () => void;
}

/** A modal question, with its actions as children. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + SPACING.sm;

  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <ScrollView
        bounces={false}
        style={{ backgroundColor: palette.scrim }}
        contentContainerStyle={[styles.backdrop, { paddingVertical }]}
      >
        <Card
          style={[styles.dialog, { backgroundColor: palette.floating, boxShadow: palette.shadow }]}
        >
          <AppText variant="heading" role="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText secondary style={styles.message}>
            {message}
          </AppText>
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  dialog: { width: '100%', maxWidth: 340, padding: SPACING.xl, borderRadius: RADIUS.sheet },
  message: { marginBottom: SPACING.sm },
});
