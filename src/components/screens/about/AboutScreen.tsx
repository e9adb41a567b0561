import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconParagraph } from '@/components/layout/IconParagraph';
import { LandscapeCard } from '@/components/layout/LandscapeCard';
import { Screen } from '@/components/layout/Screen';
import { SafetyNotice } from '@/components/screens/disclaimer/SafetyNotice';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { DataAge } from '@/components/states/DataAge';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';

import { Credits } from './Credits';
import { DataSources } from './DataSources';

const LEVEL_TOPICS = [
  { key: 'levels.natural', icon: 'weather-pouring' },
  { key: 'levels.artificial', icon: 'transmission-tower' },
] as const;
const PRIVACY_TOPICS = [
  { key: 'privacy.account', icon: 'account-lock-outline' },
  { key: 'privacy.position', icon: 'crosshairs-gps' },
  { key: 'privacy.google', icon: 'map-outline' },
] as const;

type Topic = (typeof LEVEL_TOPICS | typeof PRIVACY_TOPICS)[number];

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices().buildInfo;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  const renderTopic = ({ key, icon }: Topic) => (
    <IconParagraph
      key={key}
      icon={icon}
      title={t(`about.${key}.title`)}
      body={t(`about.${key}.body`)}
    />
  );

  return (
    <Screen title={t('about.title')} onBack={() => navigation.goBack()}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <LandscapeCard kind="lake">
          <View style={styles.identity}>
            <AppText variant="heading">{t('common.appName')}</AppText>
            <AppText variant="caption" secondary>
              {t('about.version', { version: appVersion })}
            </AppText>
          </View>
          <AppText variant="bodySmall" secondary>
            {t('about.tagline')}
          </AppText>
        </LandscapeCard>
        <SettingsSection title={t('about.sources.title')}>
          <DataSources />
          <DataAge />
        </SettingsSection>
        <SettingsSection title={t('about.levels.title')}>
          <View style={styles.topics}>{LEVEL_TOPICS.map(renderTopic)}</View>
        </SettingsSection>
        <SettingsSection title={t('about.safetyTitle')}>
          <SafetyNotice />
        </SettingsSection>
        <SettingsSection title={t('about.privacy.title')}>
          <View style={styles.topics}>{PRIVACY_TOPICS.map(renderTopic)}</View>
        </SettingsSection>
        <SettingsSection title={t('about.credits.title')}>
          <Credits />
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  topics: { gap: SPACING.lg },
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
