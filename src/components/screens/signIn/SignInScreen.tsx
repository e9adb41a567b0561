import { useNavigation } from '@react-navigation/native';
import { useLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { resolveLanguage } from '@/locales/resolveLanguage';
import { useSettingsStore } from '@/stores/settingsStore';

import { EmailForm } from './EmailForm';
import { InboxNotice } from './InboxNotice';
import { ResendButton } from './ResendButton';
import { SignInLayout } from './SignInLayout';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accountApi } = useServices();
  const language = resolveLanguage(useSettingsStore().language, useLocales());
  const [email, setEmail] = useState('');
  const [sentAt, setSentAt] = useState<number | null>(null);

  async function requestLink(recipient: string): Promise<void> {
    await accountApi.requestLink(recipient, language);
    setEmail(recipient);
    setSentAt(Date.now());
    AccessibilityInfo.announceForAccessibility(t('signIn.inbox.title'));
  }

  return (
    <SignInLayout title={t('signIn.title')}>
      {sentAt === null ? (
        <EmailForm defaultEmail={email} onSubmit={requestLink} />
      ) : (
        <>
          <InboxNotice email={email} />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              icon="content-paste"
              label={t('signIn.paste.title')}
              onPress={() => navigation.navigate('PasteLink')}
            />
            <ResendButton key={sentAt} sentAt={sentAt} onResend={() => requestLink(email)} />
            <Button
              variant="plain"
              label={t('signIn.inbox.changeEmail')}
              onPress={() => setSentAt(null)}
            />
          </View>
        </>
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
