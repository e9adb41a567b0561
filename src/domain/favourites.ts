export const MAX_FAVOURITES = 50;

export interface FavouriteEntry {
  siteId: string;
  addedAt: string;
}

export type FavouriteChange =
  | { type: 'ADD'; siteId: string; addedAt: string }
  | { type: 'REMOVE'; siteId: string }
  | { type: 'REORDER'; siteIds: string[] };

export interface FavouritesMerge {
  favourites: FavouriteEntry[];
  /** The additions that did not fit within `MAX_FAVOURITES`. */
  overflowSiteIds: string[];
}

export function applyChanges(
  favourites: FavouriteEntry[],
  changes: readonly FavouriteChange[],
): FavouriteEntry[] {
  return changes.reduce(applyChange, favourites);
}

/** Appends `change` and drops the change that it supersedes, which bounds the queue's length. */
export function enqueueChange(
  queue: readonly FavouriteChange[],
  change: FavouriteChange,
): FavouriteChange[] {
  return [...queue.filter((queued) => getChangeKey(queued) !== getChangeKey(change)), change];
}

/** Returns the changes that add `favourites` to another list, in order. */
export function buildAdditions(favourites: readonly FavouriteEntry[]): FavouriteChange[] {
  return favourites.map((favourite) => ({ type: 'ADD', ...favourite }));
}

/** Replays this device's `changes` on the server's list, whose entries have priority. */
export function mergeFavourites(
  serverFavourites: FavouriteEntry[],
  changes: readonly FavouriteChange[],
): FavouritesMerge {
  const favourites = applyChanges(serverFavourites, changes);
  return {
    favourites: favourites.slice(0, MAX_FAVOURITES),
    overflowSiteIds: favourites.slice(MAX_FAVOURITES).map(({ siteId }) => siteId),
  };
}

function getChangeKey(change: FavouriteChange): string {
  return change.type === 'REORDER' ? change.type : change.siteId;
}

function applyChange(favourites: FavouriteEntry[], change: FavouriteChange): FavouriteEntry[] {
  switch (change.type) {
    case 'ADD':
      return favourites.some(({ siteId }) => siteId === change.siteId)
        ? favourites
        : [...favourites, { siteId: change.siteId, addedAt: change.addedAt }];
    case 'REMOVE':
      return favourites.filter(({ siteId }) => siteId !== change.siteId);
    case 'REORDER':
      return [
        ...change.siteIds.flatMap((id) => favourites.filter(({ siteId }) => siteId === id)),
        ...favourites.filter(({ siteId }) => !change.siteIds.includes(siteId)),
      ];
  }
}
