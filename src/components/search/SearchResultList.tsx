import { useDeferredValue, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Site } from '@/api/types';
import { LIST_RENDER_LIMITS } from '@/constants/lists';
import type { Town } from '@/domain/map/gazetteer';
import { useLoadStatus } from '@/hooks/useLaunchData';
import { useSearch } from '@/hooks/useSearch';

import { SearchEmptyState } from './SearchEmptyState';
import { SearchFailures } from './SearchFailures';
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

/** In screens. Each keystroke replaces the rows, so few are mounted ahead. */
const RESULTS_WINDOW_SIZE = 2;

/** The sites, then the towns, that match `query`. It scrolls, so its parent must not. */
export function SearchResultList({
  query,
  onSelectSite,
  onSelectTown,
}: SearchResultListProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The field shows each keystroke before the rows are rendered.
  const deferredQuery = useDeferredValue(query.trim());
  const { sites, towns, townStatus } = useSearch(deferredQuery);
  const siteStatus = useLoadStatus('sites');
  const isLoading = siteStatus === 'loading' || townStatus === 'loading';
  const sections: ResultSection[] = [
    { key: 'sites', data: sites },
    { key: 'towns', data: towns },
  ];

  return (
    <SectionList
      {...LIST_RENDER_LIMITS}
      windowSize={RESULTS_WINDOW_SIZE}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(item) => ('id' in item ? item.id : `${item.name}:${item.lat}:${item.lon}`)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      renderSectionHeader={({ section }) => <SearchSectionHeader section={section.key} />}
      renderItem={({ item }) =>
        'id' in item ? (
          <SiteResultRow site={item} onPress={() => onSelectSite(item)} />
        ) : (
          <TownRow town={item} onPress={() => onSelectTown(item)} />
        )
      }
      ListEmptyComponent={<SearchEmptyState query={deferredQuery} isLoading={isLoading} />}
      ListFooterComponent={<SearchFailures siteStatus={siteStatus} townStatus={townStatus} />}
    />
  );
}
