import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { extractSignInCode } from '@/domain/signInLink';

import { SignInLayout } from './SignInLayout';

export function PasteLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { link: '' } });

  const submitForm = handleSubmit(({ link }) => {
    const code = extractSignInCode(link);
    if (code === null) {
      setError('link', { message: t('signIn.paste.invalid') });
    } else {
      Keyboard.dismiss();
      navigation.navigate('VerifyLink', { code });
    }
  });

  return (
    <SignInLayout title={t('signIn.paste.title')}>
      <TextField
        control={control}
        name="link"
        label={t('signIn.paste.label')}
        placeholder={t('signIn.paste.placeholder')}
        inputMode="url"
        autoComplete="off"
        enterKeyHint="go"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Button label={t('signIn.title')} onPress={submitForm} />
      <Card>
        <IconParagraph
          icon="link-variant"
          title={t('signIn.paste.introTitle')}
          body={t('signIn.paste.intro')}
        />
      </Card>
    </SignInLayout>
  );
}
