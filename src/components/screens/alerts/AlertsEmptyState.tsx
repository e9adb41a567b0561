import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states/EmptyState';
import { LoadFailedState } from '@/components/states/LoadFailedState';
import { areAlertsCurrent } from '@/domain/rating';
import { useConditionsIndex } from '@/hooks/useConditionsIndex';
import { useIsOffline } from '@/hooks/useLaunchData';
import { useNow } from '@/hooks/useNow';
import { useFavouriteSiteIds } from '@/stores/favouritesStore';

import { AlertsPlaceholder } from './AlertsPlaceholder';

/** Explains why no active alert is listed. A missing or outdated list never reads as "none". */
export function AlertsEmptyState({
  isFavouritesOnly,
}: {
  isFavouritesOnly: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { alertsConfirmedAt } = useConditionsIndex();
  const isCurrent = areAlertsCurrent({ alertsConfirmedAt, now: useNow() });
  const isOffline = useIsOffline();
  const hasFavourites = useFavouriteSiteIds().length > 0;

  if (!isCurrent) {
    return isOffline ? (
      <LoadFailedState
        title={t('alerts.loadFailed.title')}
        message={t('alerts.loadFailed.message')}
      />
    ) : (
      <AlertsPlaceholder />
    );
  }
  const favouritesKey = hasFavourites ? 'emptyFavourites' : 'noFavourites';
  const key = isFavouritesOnly ? favouritesKey : 'emptyAll';
  return (
    <EmptyState
      icon={isFavouritesOnly ? 'star-outline' : 'bell-outline'}
      title={t(`alerts.${key}.title`)}
      message={t(`alerts.${key}.message`)}
    />
  );
}
