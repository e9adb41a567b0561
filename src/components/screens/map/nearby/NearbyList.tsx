import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Position, Site } from '@/api/types';
import { FilterChips } from '@/components/buttons/FilterChips';
import { SiteRow } from '@/components/previews/SiteRow';
import { PullToRefresh } from '@/components/states/PullToRefresh';
import { REGION_CENTER } from '@/constants/basemap';
import { RATING_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { LIST_RENDER_LIMITS } from '@/constants/lists';
import { usePalette } from '@/context/ThemeContext';
import { assessSite, isPracticableNow } from '@/domain/assessment';
import type { Town } from '@/domain/map/gazetteer';
import { sortSitesByDistance } from '@/domain/map/nearby';
import { useConditionsIndex } from '@/hooks/useConditionsIndex';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useNow } from '@/hooks/useNow';
import { useSelectedActivity } from '@/hooks/useSelectedActivity';
import { useUserPosition } from '@/stores/userPositionStore';

import { NearbyEmptyState } from './NearbyEmptyState';
import { NearbyHeader } from './NearbyHeader';
import type { LocateControl } from '../useLocateUser';

interface NearbyListProps {
  sites: readonly Site[];
  town: Town | undefined;
  mapCenter: Position | undefined;
  locateControl: LocateControl;
  onOpenSite: (site: Site) => void;
}

/** Lists `sites` by distance from the searched town, else the user, else the map's centre. */
export function NearbyList({
  sites,
  town,
  mapCenter = REGION_CENTER,
  locateControl,
  onOpenSite,
}: NearbyListProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isRefreshing, refreshData } = useManualRefresh();
  const activity = useSelectedActivity();
  const conditions = useConditionsIndex();
  const now = useNow();
  const userPosition = useUserPosition();
  const [isPracticableOnly, setIsPracticableOnly] = useState(false);

  const origin = town ?? userPosition ?? mapCenter;
  const titleWithoutTown = userPosition ? t('nearby.nearUser') : t('nearby.nearMapCenter');
  const nearbySites = useMemo(() => sortSitesByDistance(sites, origin), [sites, origin]);
  const listedSites = nearbySites.filter(
    ({ site }) =>
      !isPracticableOnly || isPracticableNow(assessSite(site, activity, conditions, now)),
  );

  return (
    <FlatList
      // Another activity starts again from its nearest site.
      key={activity}
      {...LIST_RENDER_LIMITS}
      data={listedSites}
      keyExtractor={({ site }) => site.id}
      style={[styles.list, { borderColor: palette.separator }]}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refreshData} />}
      ListHeaderComponent={
        <>
          <NearbyHeader
            title={town ? t('nearby.nearTown', { town: town.name }) : titleWithoutTown}
            locateControl={locateControl}
          />
          {sites.length > 0 && (
            <FilterChips
              label={t('nearby.filterLabel')}
              allLabel={t('nearby.filterAll')}
              filterLabel={t('nearby.filterPracticable')}
              filterIcon={RATING_ICONS.GOOD}
              isFiltered={isPracticableOnly}
              onChange={setIsPracticableOnly}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <NearbyEmptyState
          hasSites={sites.length > 0}
          onClearFilter={() => setIsPracticableOnly(false)}
        />
      }
      renderItem={({ item: { site, distanceMeters } }) => (
        <SiteRow
          site={site}
          activity={activity}
          distanceMeters={distanceMeters}
          onPress={() => onOpenSite(site)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1, paddingBottom: SPACING.sm },
});
