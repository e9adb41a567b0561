import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { useManualRefresh } from '@/hooks/useManualRefresh';

import { EmptyState } from './EmptyState';

interface LoadFailedStateProps {
  title?: string;
  message?: string;
}

/** For launch data that is not cached and could not be fetched, as on a first launch offline. */
export function LoadFailedState({ title, message }: LoadFailedStateProps): ReactElement {
  const { t } = useTranslation();
  const { isRefreshing, refreshData } = useManualRefresh();
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={title ?? t('connection.firstLoadTitle')}
      message={message ?? t('connection.firstLoadMessage')}
    >
      <Button label={t('common.retry')} icon="refresh" busy={isRefreshing} onPress={refreshData} />
    </EmptyState>
  );
}
