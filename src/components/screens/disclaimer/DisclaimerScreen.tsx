import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/Button';
import { Icon } from '@/components/icons/Icon';
import { Landscape } from '@/components/illustrations/Landscape';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { SafetyNotice } from './SafetyNotice';

interface DisclaimerScreenProps {
  /** True when the user accepted another version of the notice. */
  isUpdate: boolean;
  onAccept: () => void;
}

/** Accept follows the notice in the scroll view, so it cannot be reached with the text unseen. */
export function DisclaimerScreen({ isUpdate, onAccept }: DisclaimerScreenProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const paddingBottom = insets.bottom + SPACING.lg;

  return (
    <ScrollView
      ref={scrollViewRef}
      bounces={false}
      // The scroll bar shows that Accept lies further down. Only Android can keep it on.
      persistentScrollbar
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      style={isCompact && { marginTop: insets.top }}
      contentContainerStyle={styles.fullHeight}
    >
      {!isCompact && (
        <View style={styles.banner}>
          <Landscape kind="river" />
        </View>
      )}
      <View
        style={[
          styles.sheet,
          isCompact && styles.fullHeight,
          { backgroundColor: palette.background, paddingBottom },
        ]}
      >
        <View style={styles.titles}>
          <View style={styles.brand}>
            <Icon name="waves" size={20} color={palette.accent} />
            <AppText variant="bodyStrong" color={palette.accent}>
              {t('common.appName')}
            </AppText>
          </View>
          <AppText
            variant={isCompact ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('disclaimer.title')}
          </AppText>
        </View>
        {isUpdate && (
          <Card style={[styles.update, { backgroundColor: palette.accentTone.background }]}>
            <AppText variant="label" color={palette.accentTone.text}>
              {t('disclaimer.updated')}
            </AppText>
          </Card>
        )}
        <SafetyNotice />
        <Button label={t('disclaimer.accept')} onPress={onAccept} style={styles.accept} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
  banner: { flexGrow: 1, minHeight: 110, marginBottom: -RADIUS.sheet },
  sheet: {
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  titles: { gap: SPACING.xs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  update: { marginTop: -SPACING.sm, paddingVertical: SPACING.md },
  accept: { marginTop: 'auto' },
});
