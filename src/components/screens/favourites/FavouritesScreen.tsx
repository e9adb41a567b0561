import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActivitySelector } from '@/components/buttons/ActivitySelector';
import { Screen } from '@/components/layout/Screen';
import { DataAge } from '@/components/states/DataAge';
import { useSitesById } from '@/hooks/useLaunchData';
import { useFavouriteSiteIds } from '@/stores/favouritesStore';

import { FavouritesEmptyState } from './FavouritesEmptyState';
import { FavouritesList } from './FavouritesList';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const sitesById = useSitesById();
  const sites = useFavouriteSiteIds().flatMap((id) => sitesById.get(id) ?? []);

  return (
    <Screen title={t('favourites.title')} subtitle={<DataAge />}>
      {sites.length > 0 ? (
        <>
          <ActivitySelector />
          <FavouritesList sites={sites} />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <FavouritesEmptyState />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
