import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { favouriteEntrySchema } from '@/api/accountApi';
import {
  applyChanges,
  buildAdditions,
  enqueueChange,
  MAX_FAVOURITES,
  type FavouriteChange,
  type FavouriteEntry,
  type FavouritesMerge,
} from '@/domain/favourites';

import { getCurrentTime } from './clockStore';
import { createPersistedStore } from './createPersistedStore';
import { launchStores } from './launchStores';

/** The changes of one write. A retry has the same key, so the server applies them only once. */
export interface ChangeBatch {
  idempotencyKey: string;
  changes: FavouriteChange[];
}

interface FavouritesState {
  /** In the user's order, with `unconfirmedBatch` and `pendingChanges` already applied. */
  favourites: FavouriteEntry[];
  /** The changes that were sent with no response so far. The server may have applied them. */
  unconfirmedBatch: ChangeBatch | null;
  /** The changes that have not been sent. */
  pendingChanges: FavouriteChange[];
  /** The user whom the changes are for. It outlives the session. */
  ownerId: string | null;
  /** The additions that a merge dropped, until the user dismisses the notice about them. */
  overflowSiteIds: string[];
}

const changesSchema = z.array(
  z.discriminatedUnion('type', [
    favouriteEntrySchema.extend({ type: z.literal('ADD') }),
    z.object({ type: z.literal('REMOVE'), siteId: z.string() }),
    z.object({ type: z.literal('REORDER'), siteIds: z.array(z.string()) }),
  ]),
);
const batchSchema = z.object({ idempotencyKey: z.string(), changes: changesSchema });

export const useFavouritesStore = createPersistedStore<FavouritesState>({
  name: 'favourites',
  version: 1,
  // With `catch`, an invalid sync field does not discard the favourites.
  schema: z.object({
    favourites: z.array(favouriteEntrySchema),
    unconfirmedBatch: batchSchema.nullable().catch(null),
    pendingChanges: changesSchema.catch([]),
    ownerId: z.string().nullable().catch(null),
    overflowSiteIds: z.array(z.string()).catch([]),
  }),
  initialState: {
    favourites: [],
    unconfirmedBatch: null,
    pendingChanges: [],
    ownerId: null,
    overflowSiteIds: [],
  },
});

function selectFavouriteSiteIds({ favourites }: FavouritesState): string[] {
  return favourites.map(({ siteId }) => siteId);
}

/** Returns the favourite site ids in the user's order. A deleted site's id may be among them. */
export function useFavouriteSiteIds(): string[] {
  return useFavouritesStore(useShallow(selectFavouriteSiteIds));
}

export function getFavouriteSiteIds(): string[] {
  return selectFavouriteSiteIds(useFavouritesStore.getState());
}

/** Valid for a site that was starred on this device, and so was in its cache at that time. */
export function isSiteDeleted(siteId: string): boolean {
  const { items, fetchedAt } = launchStores.sites.getState();
  return fetchedAt !== null && !items.some(({ id }) => id === siteId);
}

/** Returns false, and changes nothing, if the list already has `MAX_FAVOURITES` sites. */
export function addFavourite(siteId: string): boolean {
  const siteIds = getFavouriteSiteIds();
  if (siteIds.includes(siteId)) return true;
  const favouriteCount = siteIds.filter((id) => !isSiteDeleted(id)).length;
  if (favouriteCount >= MAX_FAVOURITES) return false;
  recordChange({ type: 'ADD', siteId, addedAt: new Date(getCurrentTime()).toISOString() });
  return true;
}

export function removeFavourite(siteId: string): void {
  recordChange({ type: 'REMOVE', siteId });
}

export function reorderFavourites(siteIds: string[]): void {
  recordChange({ type: 'REORDER', siteIds });
}

/**
 * Prepares the merge at sign-in. A returning user keeps their pending changes. For any other
 * user, the local favourites become additions, and the previous user's removals are discarded.
 */
export function setFavouritesOwner(userId: string): void {
  const { ownerId, favourites } = useFavouritesStore.getState();
  if (ownerId === userId) return;
  useFavouritesStore.setState({
    ownerId: userId,
    unconfirmedBatch: null,
    pendingChanges: buildAdditions(favourites),
  });
}

/** Returns the unconfirmed batch, or else a new one of the pending changes, or else null. */
export async function prepareBatch(): Promise<ChangeBatch | null> {
  const { unconfirmedBatch, pendingChanges } = useFavouritesStore.getState();
  if (unconfirmedBatch !== null || pendingChanges.length === 0) return unconfirmedBatch;
  // The key is no secret, and has to be unique only among one user's writes.
  const batch = { idempotencyKey: `${Date.now()}-${Math.random()}`, changes: pendingChanges };
  // Awaits the write to storage, so that the key survives if the app ends during the request.
  await useFavouritesStore.setState({ unconfirmedBatch: batch, pendingChanges: [] });
  return batch;
}

/** Adopts the server's list, which includes the batch. Later changes stay pending. */
export function adoptServerFavourites(merge: FavouritesMerge): void {
  useFavouritesStore.setState(({ pendingChanges, overflowSiteIds }) => ({
    favourites: applyChanges(merge.favourites, pendingChanges),
    unconfirmedBatch: null,
    overflowSiteIds: [...new Set([...overflowSiteIds, ...merge.overflowSiteIds])],
  }));
}

export function dismissOverflow(): void {
  useFavouritesStore.setState({ overflowSiteIds: [] });
}

function recordChange(change: FavouriteChange): void {
  useFavouritesStore.setState(({ favourites, pendingChanges }) => ({
    favourites: applyChanges(favourites, [change]),
    pendingChanges: enqueueChange(pendingChanges, change),
  }));
}
