import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteRowsPlaceholder } from '@/components/previews/SiteRowsPlaceholder';
import { EmptyState } from '@/components/states/EmptyState';

interface SearchEmptyStateProps {
  query: string;
  isLoading: boolean;
}

export function SearchEmptyState({ query, isLoading }: SearchEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (query === '') {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('search.prompt.title')}
        message={t('search.prompt.message')}
      />
    );
  }
  if (isLoading) return <SiteRowsPlaceholder />;
  return (
    <EmptyState
      icon="magnify-close"
      title={t('search.noResult.title', { query })}
      message={t('search.noResult.message')}
    />
  );
}
