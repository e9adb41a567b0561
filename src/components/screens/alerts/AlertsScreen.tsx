import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { FilterChips } from '@/components/buttons/FilterChips';
import { Screen } from '@/components/layout/Screen';
import { DataAge } from '@/components/states/DataAge';
import { PullToRefresh } from '@/components/states/PullToRefresh';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { LIST_RENDER_LIMITS } from '@/constants/lists';
import { listActiveAlerts, listUpcomingAlerts } from '@/domain/alerts';
import { useLaunchItems } from '@/hooks/useLaunchData';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { useNow } from '@/hooks/useNow';
import { useFavouriteSiteIds } from '@/stores/favouritesStore';

import { AlertListItem } from './AlertListItem';
import { AlertsEmptyState } from './AlertsEmptyState';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const allAlerts = useLaunchItems('alerts');
  const favouriteSiteIds = useFavouriteSiteIds();
  const { isRefreshing, refreshData } = useManualRefresh();
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false);

  const alerts = isFavouritesOnly
    ? allAlerts.filter(({ siteIds }) => siteIds.some((id) => favouriteSiteIds.includes(id)))
    : allAlerts;
  const activeAlerts = listActiveAlerts(alerts, now);
  const sections = [
    { key: 'active', title: null, data: activeAlerts },
    { key: 'upcoming', title: t('alerts.upcoming'), data: listUpcomingAlerts(alerts, now) },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen title={t('alerts.title')} subtitle={<DataAge />}>
      <FilterChips
        label={t('alerts.filterLabel')}
        allLabel={t('alerts.filterAll')}
        filterLabel={t('alerts.filterFavourites')}
        filterIcon="star-outline"
        isFiltered={isFavouritesOnly}
        onChange={setIsFavouritesOnly}
      />
      <SectionList
        // Another filter starts again from its newest alert.
        key={String(isFavouritesOnly)}
        {...LIST_RENDER_LIMITS}
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refreshData} />}
        ListHeaderComponent={
          activeAlerts.length === 0 ? (
            <AlertsEmptyState isFavouritesOnly={isFavouritesOnly} />
          ) : null
        }
        ListHeaderComponentStyle={sections.length === 0 && styles.fullHeight}
        renderSectionHeader={({ section: { title } }) =>
          title === null ? null : (
            <AppText variant="subheading" role="heading" style={styles.sectionTitle}>
              {title}
            </AppText>
          )
        }
        renderItem={({ item }) => <AlertListItem alert={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  fullHeight: { flexGrow: 1 },
  sectionTitle: { marginVertical: SPACING.md },
});
