import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/text/AppText';
import { SectionHeading } from '@/components/text/SectionHeading';
import { RATING_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import type { Rating } from '@/domain/rating';

const RATINGS: Rating[] = ['GOOD', 'CAUTION', 'NOT_PRACTICABLE', 'UNKNOWN'];

const MODIFIERS = [
  { key: 'alerts', icon: 'bell-outline' },
  { key: 'warnings', icon: 'chevron-double-up' },
  { key: 'stale', icon: 'clock-alert-outline' },
] as const;

export function RatingGuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { rating: ratingColors } = usePalette();
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xxl;

  return (
    <Screen title={t('ratingGuide.title')} onBack={navigation.goBack}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <AppText secondary>{t('ratingGuide.introduction')}</AppText>
        <Card style={styles.ratings}>
          {RATINGS.map((rating) => (
            <IconParagraph
              key={rating}
              icon={RATING_ICONS[rating]}
              tone={{ background: ratingColors[rating].solid, text: ratingColors[rating].onSolid }}
              title={t(`conditions.rating.${rating}`)}
              body={t(`ratingGuide.rating.${rating}`)}
            />
          ))}
        </Card>
        <SectionHeading>{t('ratingGuide.modifiersTitle')}</SectionHeading>
        {MODIFIERS.map(({ key, icon }) => (
          <IconParagraph
            key={key}
            icon={icon}
            title={t(`ratingGuide.${key}.title`)}
            body={t(`ratingGuide.${key}.body`)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  ratings: { gap: SPACING.lg },
});
