import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { MAX_FAVOURITES } from '@/domain/favourites';
import { useSitesById } from '@/hooks/useLaunchData';
import { dismissOverflow, useFavouritesStore } from '@/stores/favouritesStore';

/** Names the favourites that a merge left out, until it is dismissed. */
export function OverflowNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const sitesById = useSitesById();
  const siteIds = useFavouritesStore(({ overflowSiteIds }) => overflowSiteIds);
  const siteNames = siteIds.flatMap((id) => sitesById.get(id)?.name ?? []);
  if (siteNames.length === 0) return null;

  return (
    <Card role="alert" style={style}>
      <IconParagraph
        icon="star-off-outline"
        title={t('favourites.overflow.title', { count: siteNames.length })}
        body={[t('favourites.overflow.message', { max: MAX_FAVOURITES }), ...siteNames].join(
          '\n• ',
        )}
      />
      <Button
        variant="secondary"
        label={t('favourites.overflow.dismiss')}
        onPress={dismissOverflow}
      />
    </Card>
  );
}
