import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { OverflowNotice } from '@/components/screens/favourites/OverflowNotice';
import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { OfflineBanner } from '@/components/toast/OfflineBanner';
import { SPACING } from '@/constants/layout';
import { useProfile } from '@/stores/accountStore';

import { DisplaySettings } from './DisplaySettings';
import { NotificationSettings } from './NotificationSettings';
import { ProfileCard } from './ProfileCard';
import { SessionActions } from './SessionActions';
import { SignInInvitation } from './SignInInvitation';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();

  return (
    <Screen title={t('account.title')} subtitle={<OfflineBanner />}>
      {/* The key resets the scroll position on sign-in and sign-out. */}
      <ScrollView key={profile?.userId} contentContainerStyle={styles.content}>
        {profile ? <ProfileCard profile={profile} /> : <SignInInvitation />}
        <OverflowNotice />
        {profile && <NotificationSettings profile={profile} />}
        <DisplaySettings />
        <RowGroup>
          <SettingsRow
            icon="information-outline"
            title={t('about.title')}
            description={t('about.summary')}
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        {profile && <SessionActions />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.sm },
});
