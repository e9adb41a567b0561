import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/states/EmptyState';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';

export function InboxNotice({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="email-check-outline"
      title={t('signIn.inbox.title')}
      message={t('signIn.inbox.sentTo')}
    >
      <Card style={styles.address}>
        <AppText variant="bodyStrong" style={styles.text}>
          {email}
        </AppText>
      </Card>
      <AppText variant="bodySmall" secondary style={styles.text}>
        {t('signIn.inbox.hint')}
      </AppText>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  address: { maxWidth: '100%', marginTop: -SPACING.sm, paddingVertical: SPACING.sm },
  text: { textAlign: 'center' },
});
