import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { SiteRowsPlaceholder } from '@/components/previews/SiteRowsPlaceholder';
import { EmptyState } from '@/components/states/EmptyState';
import { useLoadStatus } from '@/hooks/useLaunchData';

import { NoSitesState } from '../NoSitesState';

interface NearbyEmptyStateProps {
  /** True if the activity has sites, so that only the filter hides them. */
  hasSites: boolean;
  onClearFilter: () => void;
}

export function NearbyEmptyState({ hasSites, onClearFilter }: NearbyEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (useLoadStatus('sites') === 'loading') return <SiteRowsPlaceholder rowCount={4} />;
  if (!hasSites) return <NoSitesState />;
  return (
    <EmptyState
      icon="waves"
      title={t('nearby.nonePracticable.title')}
      message={t('nearby.nonePracticable.message')}
    >
      <Button
        variant="secondary"
        label={t('nearby.nonePracticable.action')}
        onPress={onClearFilter}
      />
    </EmptyState>
  );
}
