import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getErrorCode } from '@/api/httpClient';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/states/EmptyState';
import { useServices } from '@/context/ServicesContext';
import { usePalette } from '@/context/ThemeContext';
import { showSnackbar } from '@/stores/snackbarStore';
import { signIn, type SignInResult } from '@/sync/account/accountActions';

import { describeSignInError } from './describeSignInError';
import { SignInLayout } from './SignInLayout';

export function VerifyLinkScreen({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const palette = usePalette();
  const [error, setError] = useState<unknown>(null);
  const isVerifying = error === null;
  const isLinkInvalid = getErrorCode(error) === 'INVALID_CODE';

  const handleSignedIn = useEffectEvent(({ profile, wasAlreadySignedIn }: SignInResult) => {
    const messageKey = wasAlreadySignedIn ? 'signIn.alreadySignedIn' : 'signIn.signedIn';
    showSnackbar({ message: t(messageKey, { email: profile.email }) });
    if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Account' }, { pop: true });
  });

  useEffect(() => {
    if (isVerifying) signIn(services, code).then((result) => handleSignedIn(result), setError);
  }, [code, isVerifying, services]);

  return (
    <SignInLayout title={t('signIn.title')}>
      {isVerifying && (
        <EmptyState icon="email-open-outline" title={t('signIn.verifying')}>
          <ActivityIndicator color={palette.accent} aria-label={t('common.loading')} />
        </EmptyState>
      )}
      {isLinkInvalid && (
        <EmptyState
          icon="link-variant-off"
          title={t('signIn.invalidLink.title')}
          message={t('signIn.invalidLink.message')}
        >
          <Button
            label={t('signIn.invalidLink.action')}
            onPress={() => navigation.dispatch(StackActions.popTo('SignIn'))}
          />
        </EmptyState>
      )}
      {!isVerifying && !isLinkInvalid && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('signIn.failedTitle')}
          message={describeSignInError(error, t)}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => setError(null)} />
        </EmptyState>
      )}
    </SignInLayout>
  );
}
