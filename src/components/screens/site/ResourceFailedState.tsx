import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/states/EmptyState';

interface ResourceFailedStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

/** For a tab whose data is not cached and could not be fetched. */
export function ResourceFailedState({
  title,
  message,
  onRetry,
}: ResourceFailedStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={title}
      message={message ?? t('site.connectToRetry')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
