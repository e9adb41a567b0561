import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Alert, Site } from '@/api/types';
import { AlertCard } from '@/components/alerts/AlertCard';
import { SPACING } from '@/constants/layout';
import { useSitesById } from '@/hooks/useLaunchData';
import { useFavouriteSiteIds } from '@/stores/favouritesStore';

import { LinkChip } from './LinkChip';

const COLLAPSED_SITE_COUNT = 4;

/** An alert with a link to each of its sites, favourites first. */
export function AlertListItem({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sitesById = useSitesById();
  const favouriteSiteIds = useFavouriteSiteIds();
  const [isExpanded, setIsExpanded] = useState(false);

  const affectedFavouriteIds = favouriteSiteIds.filter((id) => alert.siteIds.includes(id));
  const orderedSiteIds = [...new Set([...affectedFavouriteIds, ...alert.siteIds])];
  const sites = orderedSiteIds.flatMap((id) => sitesById.get(id) ?? []);
  const visibleSites = isExpanded ? sites : sites.slice(0, COLLAPSED_SITE_COUNT);
  const [firstSite] = sites;
  const openSite = (site: Site) => navigation.navigate('Site', { siteId: site.id });

  return (
    // The card is a larger target for its first link, so screen readers skip it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={firstSite && (() => openSite(firstSite))}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      <AlertCard alert={alert}>
        <View style={styles.links}>
          {visibleSites.map((site) => (
            <LinkChip
              key={site.id}
              label={site.name}
              icon="chevron-right"
              onPress={() => openSite(site)}
            />
          ))}
          {visibleSites.length < sites.length && (
            <LinkChip
              label={t('alerts.showAllSites', { total: sites.length })}
              icon="chevron-down"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </View>
      </AlertCard>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.md },
  pressed: { opacity: 0.7 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});
