import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Site } from '@/api/types';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import type { Town } from '@/domain/gazetteer';
import { useSearch } from '@/hooks/useSearch';

import { SearchEmptyState } from './SearchEmptyState';
import { SearchSectionHeader } from './SearchSectionHeader';
import { SiteResultRow } from './SiteResultRow';
import { TownRow } from './TownRow';

interface SearchResultListProps {
  query: string;
  onSelectSite: (site: Site) => void;
  onSelectTown: (town: Town) => void;
}

interface ResultSection {
  key: 'sites' | 'towns';
  data: (Site | Town)[];
}

/** The sites, then the towns, that match `query`. It scrolls, so its parent must not. */
export function SearchResultList({
  query,
  onSelectSite,
  onSelectTown,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The field shows each keystroke before the rows are rendered.
  const deferredQuery = useDeferredValue(query.trim());
  const { sites, towns, townStatus } = useSearch(deferredQuery);
  const sections: ResultSection[] = [
    { key: 'sites', data: sites },
    { key: 'towns', data: towns },
  ];

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(item) => ('id' in item ? item.id : `${item.name}:${item.lat}:${item.lon}`)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      renderSectionHeader={({ section }) => <SearchSectionHeader section={section.key} />}
      renderItem={({ item }) =>
        'id' in item ? (
          <SiteResultRow site={item} onPress={() => onSelectSite(item)} />
        ) : (
          <TownRow town={item} onPress={() => onSelectTown(item)} />
        )
      }
      ListEmptyComponent={
        <SearchEmptyState query={deferredQuery} isLoading={townStatus === 'loading'} />
      }
      ListFooterComponent={
        townStatus === 'failed' ? (
          <AppText variant="caption" secondary style={styles.failure}>
            {t('search.townsFailed')}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ failure: { padding: SPACING.lg, textAlign: 'center' } });
