import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { photoPalette } from '@/constants/colors/photoPalette';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';

interface ImageCaptionProps {
  text: string;
  /** Positions the caption over its parent view. */
  style: StyleProp<ViewStyle>;
}

export function ImageCaption({ text, style }: ImageCaptionProps): ReactElement {
  return (
    <View style={[styles.caption, style]}>
      <AppText
        variant="captionStrong"
        color={photoPalette.caption.text}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: photoPalette.caption.background,
    pointerEvents: 'none',
  },
});
