import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import type { Site } from '@/api/types';
import { PullToRefresh } from '@/components/states/PullToRefresh';
import { SPACING } from '@/constants/layout';
import { LIST_RENDER_LIMITS } from '@/constants/lists';
import { MAX_FAVOURITES } from '@/domain/favourites';
import { useManualRefresh } from '@/hooks/useManualRefresh';
import { reorderFavourites } from '@/stores/favouritesStore';

import { FavouriteRow } from './FavouriteRow';
import { OverflowNotice } from './OverflowNotice';
import { useDragGesture } from './useDragGesture';

const OPAQUE_DRAGGED_ROW = { opacity: 1 };

export function FavouritesList({ sites }: { sites: Site[] }): ReactElement {
  const { t } = useTranslation();
  const { isRefreshing, refreshData } = useManualRefresh();
  const { isTouching, isDragging, listProps } = useDragGesture();

  function moveSite(fromIndex: number, toIndex: number): void {
    reorderFavourites(reorderItems(sites, fromIndex, toIndex).map(({ id }) => id));
    AccessibilityInfo.announceForAccessibility(
      t('favourites.moved', {
        name: sites[fromIndex]?.name,
        position: toIndex + 1,
        total: sites.length,
      }),
    );
  }

  return (
    <ReorderableList
      {...LIST_RENDER_LIMITS}
      // A dragged row would disappear if scrolling unmounted its cell.
      windowSize={isDragging ? MAX_FAVOURITES : LIST_RENDER_LIMITS.windowSize}
      data={sites}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <FavouriteRow
          site={item}
          index={index}
          rowCount={sites.length}
          isTouching={isTouching}
          onMove={moveSite}
        />
      )}
      ListHeaderComponent={<OverflowNotice style={styles.notice} />}
      refreshControl={
        <PullToRefresh
          // On Android, dragging a row down would also pull the control.
          enabled={!isDragging || isRefreshing}
          refreshing={isRefreshing}
          onRefresh={refreshData}
        />
      }
      contentContainerStyle={styles.list}
      cellAnimations={OPAQUE_DRAGGED_ROW}
      shouldUpdateActiveItem
      {...listProps}
      onReorder={({ from, to }) => moveSite(from, to)}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
