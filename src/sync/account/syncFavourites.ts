import type { AccountApi } from '@/api/accountApi';
import { getErrorCode } from '@/api/httpClient';
import { mergeFavourites } from '@/domain/favourites';
import { confirmChanges, isSiteDeleted, useFavouritesStore } from '@/stores/favouritesStore';

const MAX_ATTEMPT_COUNT = 3;

/** Starts again from the server's list when another device changes it during the sync. */
export async function syncFavourites(accountApi: AccountApi, token: string): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await replayPendingChanges(accountApi, token);
    } catch (error) {
      const isConflict = getErrorCode(error) === 'PRECONDITION_FAILED';
      if (!isConflict || attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

async function replayPendingChanges(accountApi: AccountApi, token: string): Promise<void> {
  const current = await accountApi.fetchFavourites(token);
  const { pendingChanges } = useFavouritesStore.getState();
  // A deleted site must not count towards the limit.
  const changes = pendingChanges.filter(
    (change) => change.type !== 'ADD' || !isSiteDeleted(change.siteId),
  );
  const { favourites, overflowSiteIds } = mergeFavourites(current.favourites, changes);
  const saved =
    changes.length === 0
      ? current
      : await accountApi.replaceFavourites(token, { favourites, etag: current.etag });
  confirmChanges(pendingChanges, { favourites: saved.favourites, overflowSiteIds });
}
