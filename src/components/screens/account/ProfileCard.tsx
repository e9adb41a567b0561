import { useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserProfile } from '@/api/types';
import { IconBadge } from '@/components/badges/IconBadge';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { usePalette } from '@/context/ThemeContext';
import { useAccountSyncStore } from '@/stores/accountStore';
import { useFavouritesStore } from '@/stores/favouritesStore';
import { syncAccount } from '@/sync/account/syncAccount';

const STATUS_ICONS = {
  synced: 'cloud-check-outline',
  pending: 'cloud-sync-outline',
  failed: 'cloud-off-outline',
} as const;

export function ProfileCard({ profile }: { profile: UserProfile }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { accent, onAccent } = usePalette();
  const hasFailed = useAccountSyncStore((sync) => sync.hasFailed);
  const hasPendingChanges = useFavouritesStore(({ pendingChanges }) => pendingChanges.length > 0);
  const [isRetrying, startRetry] = useTransition();
  const progressStatus = hasPendingChanges ? 'pending' : 'synced';
  const status = hasFailed ? 'failed' : progressStatus;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <IconBadge icon="account" size={52} tone={{ background: accent, text: onAccent }} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{profile.email}</AppText>
          <IconText icon={STATUS_ICONS[status]}>{t(`account.sync.${status}`)}</IconText>
        </View>
      </View>
      {hasFailed && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          busy={isRetrying}
          onPress={() => startRetry(() => syncAccount(services))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
