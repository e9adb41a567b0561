import { getProfile, isSignedOut, useAccountSyncStore } from '@/stores/accountStore';
import { useFavouritesStore } from '@/stores/favouritesStore';
import { useConfirmationStore } from '@/stores/launchStores';

import { enqueueOperation } from './accountQueue';
import {
  applyFetchedProfile,
  revokeStoredToken,
  runWithToken,
  type AccountServices,
} from './session';
import { syncFavourites } from './syncFavourites';

let queuedSync: Promise<void> | null = null;

/**
 * Syncs the favourites and the profile; when signed out, completes a sign-out made offline.
 * Never rejects. Calls made before the sync starts share it.
 */
export function syncAccount(services: AccountServices): Promise<void> {
  queuedSync ??= enqueueOperation(async () => {
    queuedSync = null;
    try {
      if (getProfile() !== null) await syncUserData(services);
      else if (isSignedOut()) await revokeStoredToken(services);
      useAccountSyncStore.setState({ hasFailed: false });
    } catch {
      useAccountSyncStore.setState({ hasFailed: true });
    }
  });
  return queuedSync;
}

/** Syncs now, on each favourites change and on each refresh. Returns the function that stops. */
export function startAccountSync(services: AccountServices): () => void {
  void syncAccount(services);
  const unsubscribeFromFavourites = useFavouritesStore.subscribe(({ pendingChanges }) => {
    if (pendingChanges.length > 0 && getProfile() !== null) void syncAccount(services);
  });
  // The sites are refreshed on foregrounding, on reconnection, on request and every 5 minutes.
  const unsubscribeFromSites = useConfirmationStore.subscribe((current, previous) => {
    if (current.sites !== previous.sites) void syncAccount(services);
  });

  return () => {
    unsubscribeFromFavourites();
    unsubscribeFromSites();
  };
}

async function syncUserData(services: AccountServices): Promise<void> {
  await runWithToken(services, async (token) => {
    await syncFavourites(services.accountApi, token);
    applyFetchedProfile(await services.accountApi.fetchProfile(token));
  });
}
