import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/layout';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Shown under the title, such as `DataAge`. */
  subtitle?: ReactNode;
  /** Adds a back button. */
  onBack?: () => void;
}

/** A fixed title above the content. Outside the tabs, the content handles the bottom inset. */
export function Screen({ title, subtitle, onBack, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        {onBack && (
          <RoundButton flat icon="chevron-left" label={t('common.back')} onPress={onBack} />
        )}
        <View style={styles.titles}>
          <AppText
            variant={onBack ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
});
