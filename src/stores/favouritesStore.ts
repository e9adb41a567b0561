import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { createPersistedStore } from './createPersistedStore';

export const useFavouritesStore = createPersistedStore({
  name: 'favourites',
  version: 1,
  schema: z.object({ favourites: z.array(z.object({ siteId: z.string(), addedAt: z.string() })) }),
  initialState: { favourites: [] },
});

/** Returns the favourite site ids in the user's order. */
export function useFavouriteSiteIds(): string[] {
  return useFavouritesStore(useShallow(({ favourites }) => favourites.map(({ siteId }) => siteId)));
}
