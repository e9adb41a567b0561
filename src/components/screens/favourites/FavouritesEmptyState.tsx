import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { SiteRowsPlaceholder } from '@/components/previews/SiteRowsPlaceholder';
import { EmptyState } from '@/components/states/EmptyState';
import { LoadFailedState } from '@/components/states/LoadFailedState';
import { useLoadStatus } from '@/hooks/useLaunchData';
import { useFavouriteSiteIds } from '@/stores/favouritesStore';

/** Explains why no row is listed. Favourites whose sites have not loaded are not "none". */
export function FavouritesEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useLoadStatus('sites');
  const hasFavourites = useFavouriteSiteIds().length > 0;

  if (hasFavourites && status === 'loading') return <SiteRowsPlaceholder />;
  if (hasFavourites && status === 'failed') return <LoadFailedState />;
  return (
    <View style={styles.narrowColumn}>
      <EmptyState
        icon="star-outline"
        title={t('favourites.empty')}
        message={t('favourites.emptyDetail')}
      >
        <Button
          label={t('favourites.openMap')}
          icon="map-outline"
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  narrowColumn: { flexGrow: 1, maxWidth: 310, alignSelf: 'center' },
});
