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

interface FavouritesState {
  /** In the user's order, with `pendingChanges` already applied. */
  favourites: FavouriteEntry[];
  /** The changes that the server has not confirmed. */
  pendingChanges: FavouriteChange[];
  /** The user whom `pendingChanges` are for. It outlives the session. */
  ownerId: string | null;
  /** The additions that a merge dropped, until the user dismisses the notice about them. */
  overflowSiteIds: string[];
}

const changeSchema = z.discriminatedUnion('type', [
  favouriteEntrySchema.extend({ type: z.literal('ADD') }),
  z.object({ type: z.literal('REMOVE'), siteId: z.string() }),
  z.object({ type: z.literal('REORDER'), siteIds: z.array(z.string()) }),
]);

export const useFavouritesStore = createPersistedStore<FavouritesState>({
  name: 'favourites',
  version: 1,
  schema: z.object({
    favourites: z.array(favouriteEntrySchema),
    pendingChanges: z.array(changeSchema).default([]),
    ownerId: z.string().nullable().default(null),
    overflowSiteIds: z.array(z.string()).default([]),
  }),
  initialState: { favourites: [], pendingChanges: [], ownerId: null, overflowSiteIds: [] },
});

export function selectFavouriteSiteIds({ favourites }: FavouritesState): string[] {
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
  const favouriteCount = getFavouriteSiteIds().filter((id) => !isSiteDeleted(id)).length;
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
  useFavouritesStore.setState({ ownerId: userId, pendingChanges: buildAdditions(favourites) });
}

/** Adopts the server's list. Changes made since `sentChanges` was read stay pending. */
export function confirmChanges(
  sentChanges: readonly FavouriteChange[],
  merge: FavouritesMerge,
): void {
  useFavouritesStore.setState((state) => {
    const pendingChanges = state.pendingChanges.filter((change) => !sentChanges.includes(change));
    return {
      favourites: applyChanges(merge.favourites, pendingChanges),
      pendingChanges,
      overflowSiteIds: [...new Set([...state.overflowSiteIds, ...merge.overflowSiteIds])],
    };
  });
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
