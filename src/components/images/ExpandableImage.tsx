import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

import { ExpandBadge } from './ExpandBadge';

interface ExpandableImageProps {
  url: string;
  label: string;
  contentFit?: ImageContentFit;
  /** False where the badge could cover something that matters, such as a hazard on a plan. */
  hasBadge?: boolean;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
  onExpand: () => void;
}

const FADE_IN_MS = 150;

/** An image that opens full screen. If it fails to load, it says so and a tap retries. */
export function ExpandableImage({
  url,
  label,
  contentFit = 'cover',
  hasBadge = true,
  style,
  onExpand,
}: ExpandableImageProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const frameStyle = [styles.frame, { backgroundColor: palette.surface }, style];

  if (failedUrl === url) {
    return (
      <Touchable
        label={t('images.unavailable')}
        accessibilityHint={t('images.retryHint')}
        onPress={() => setFailedUrl(null)}
        style={frameStyle}
      >
        <Icon name="image-off-outline" size={32} color={palette.textSecondary} />
        <AppText variant="bodyStrong">{t('images.unavailable')}</AppText>
        <AppText variant="caption" secondary>
          {t('images.retryHint')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <Touchable
      label={label}
      accessibilityHint={t('images.expandHint')}
      onPress={onExpand}
      style={frameStyle}
    >
      <Image
        source={url}
        accessibilityLabel=""
        contentFit={contentFit}
        transition={FADE_IN_MS}
        onError={() => setFailedUrl(url)}
        style={StyleSheet.absoluteFill}
      />
      {hasBadge && <ExpandBadge edge="bottom" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
