import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { SPACING } from '@/constants/layout';
import { useLaunchItems, useLoadStatus } from '@/hooks/useLaunchData';
import { useManualRefresh } from '@/hooks/useManualRefresh';

import { SourceRow } from './SourceRow';

const ORGANISATION_ICONS = { OPERATOR: 'hydro-power', PARTNER: 'handshake-outline' } as const;

export function DataSources(): ReactElement {
  const { t } = useTranslation();
  const organisations = useLaunchItems('organisations');
  const status = useLoadStatus('organisations');
  const { isRefreshing, refreshData } = useManualRefresh();
  const hasFailed = status === 'failed' && !isRefreshing;

  return (
    <RowGroup>
      <SourceRow
        icon="waves"
        title="Vigicrues"
        description={t('about.sources.floodService')}
        websiteUrl="https://www.vigicrues.gouv.fr"
      />
      {organisations.map(({ id, name, kind, websiteUrl }) => (
        <SourceRow
          key={id}
          icon={ORGANISATION_ICONS[kind]}
          title={name}
          description={t(`conditions.source.${kind}`)}
          websiteUrl={websiteUrl}
        />
      ))}
      {status !== 'ready' && !hasFailed && (
        <Skeleton style={styles.placeholder}>
          <SkeletonBlock width="70%" height={16} />
          <SkeletonBlock width="30%" height={12} />
        </Skeleton>
      )}
      {hasFailed && (
        <SettingsRow
          icon="refresh"
          title={t('common.retry')}
          description={t('about.sources.loadFailed')}
          onPress={refreshData}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ placeholder: { gap: SPACING.sm, paddingVertical: SPACING.lg } });
