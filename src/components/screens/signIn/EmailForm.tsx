import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/buttons/Button';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { IconText } from '@/components/text/IconText';

import { describeSignInError } from './describeSignInError';

interface EmailFormProps {
  defaultEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ defaultEmail, onSubmit }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The pattern only catches typing errors: the server decides which addresses are valid.
  const emailSchema = z.string().trim().regex(z.regexes.unicodeEmail, t('signIn.email.invalid'));
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ email: emailSchema })),
    defaultValues: { email: defaultEmail },
  });
  const { isSubmitting } = useFormState({ control });

  const submitForm = handleSubmit(({ email }) =>
    onSubmit(email).catch((error: unknown) =>
      setError('email', { message: describeSignInError(error, t) }),
    ),
  );

  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        autoFocus
        onSubmitEditing={isSubmitting ? undefined : submitForm}
      />
      <Button label={t('signIn.email.submit')} busy={isSubmitting} onPress={submitForm} />
      <Card>
        <IconParagraph
          icon="email-fast-outline"
          title={t('signIn.email.title')}
          body={t('signIn.email.intro')}
        />
      </Card>
      <Button
        variant="plain"
        icon="content-paste"
        label={t('signIn.paste.title')}
        onPress={() => navigation.navigate('PasteLink')}
      />
      <View style={styles.footnote}>
        <IconText icon="lock-outline">{t('signIn.email.privacy')}</IconText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: 'auto', alignItems: 'center' } });
