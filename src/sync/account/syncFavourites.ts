import type { AccountApi } from '@/api/accountApi';
import { getErrorCode } from '@/api/httpClient';
import { mergeFavourites, type FavouritesMerge } from '@/domain/favourites';
import {
  adoptServerFavourites,
  isSiteDeleted,
  prepareBatch,
  useFavouritesStore,
} from '@/stores/favouritesStore';

const MAX_ATTEMPT_COUNT = 3;

/** Sends this device's changes, one batch at a time, and adopts the server's list. */
export async function syncFavourites(accountApi: AccountApi, token: string): Promise<void> {
  do {
    adoptServerFavourites(await retryOnConflict(() => sendBatch(accountApi, token)));
  } while (useFavouritesStore.getState().pendingChanges.length > 0);
}

/** Starts `operation` again when another device changes the server's list during it. */
async function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    try {
      return await operation();
    } catch (error) {
      if (getErrorCode(error) !== 'PRECONDITION_FAILED') throw error;
    }
  }
  return operation();
}

async function sendBatch(accountApi: AccountApi, token: string): Promise<FavouritesMerge> {
  const current = await accountApi.fetchFavourites(token);
  const batch = await prepareBatch();
  if (batch === null) return { favourites: current.favourites, overflowSiteIds: [] };

  // A deleted site must not count towards the limit.
  const changes = batch.changes.filter(
    (change) => change.type !== 'ADD' || !isSiteDeleted(change.siteId),
  );
  const { favourites, overflowSiteIds } = mergeFavourites(current.favourites, changes);
  const list = { favourites, etag: current.etag };
  const saved = await accountApi.replaceFavourites(token, list, batch.idempotencyKey);
  return { favourites: saved.favourites, overflowSiteIds };
}
