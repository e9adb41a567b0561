import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states/EmptyState';
import { LoadFailedState } from '@/components/states/LoadFailedState';
import { useLoadStatus } from '@/hooks/useLaunchData';

/** Explains an empty map or list, once loading has ended. */
export function NoSitesState(): ReactElement {
  const { t } = useTranslation();
  if (useLoadStatus('sites') === 'failed') return <LoadFailedState />;
  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('map.noSites.title')}
      message={t('map.noSites.message')}
    />
  );
}
