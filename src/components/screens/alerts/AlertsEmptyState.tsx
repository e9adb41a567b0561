import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states/EmptyState';
import { LoadFailedState } from '@/components/states/LoadFailedState';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { SPACING } from '@/constants/layout';
import { useLoadStatus } from '@/hooks/useLaunchData';
import { useFavouriteSiteIds } from '@/stores/favouritesStore';

const PLACEHOLDER_CARD_HEIGHT = 168;

/** Explains why no active alert is listed. Unloaded alerts are never presented as "none". */
export function AlertsEmptyState({
  isFavouritesOnly,
}: {
  isFavouritesOnly: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const status = useLoadStatus('alerts');
  const hasFavourites = useFavouriteSiteIds().length > 0;

  if (status === 'loading') {
    return (
      <Skeleton style={{ gap: SPACING.md }}>
        <SkeletonBlock height={PLACEHOLDER_CARD_HEIGHT} />
        <SkeletonBlock height={PLACEHOLDER_CARD_HEIGHT} />
      </Skeleton>
    );
  }
  if (status === 'failed') {
    return (
      <LoadFailedState
        title={t('alerts.loadFailed.title')}
        message={t('alerts.loadFailed.message')}
      />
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
