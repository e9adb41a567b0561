import type { ProfileUpdate, UserProfile } from '@/api/types';
import { getProfile, setProfile } from '@/stores/accountStore';
import { setFavouritesOwner } from '@/stores/favouritesStore';

import { enqueueOperation } from './accountQueue';
import { applyFetchedProfile, runWithToken, type AccountServices } from './session';
import { syncAccount } from './syncAccount';

export interface SignInResult {
  profile: UserProfile;
  wasAlreadySignedIn: boolean;
}

/**
 * Exchanges `code` for a session and starts the merge of the favourites. An existing session is
 * kept, so that somebody else's link cannot move the user to another account.
 */
export function signIn(services: AccountServices, code: string): Promise<SignInResult> {
  // Ends a session that the server has revoked, which would otherwise block the link.
  void syncAccount(services);
  return enqueueOperation(async () => {
    const currentProfile = getProfile();
    if (currentProfile !== null) return { profile: currentProfile, wasAlreadySignedIn: true };

    const { token, profile } = await services.accountApi.verifyCode(code);
    await services.tokenStorage.writeToken(token);
    setFavouritesOwner(profile.userId);
    setProfile(profile);
    void syncAccount(services);
    return { profile, wasAlreadySignedIn: false };
  });
}

/** Takes effect at once, offline too. The token is revoked as soon as the server answers. */
export function signOut(services: AccountServices): Promise<void> {
  setProfile(null);
  return syncAccount(services);
}

export async function updateProfile(
  services: AccountServices,
  changes: ProfileUpdate,
): Promise<void> {
  await enqueueOperation(() =>
    runWithToken(services, async (token) => {
      applyFetchedProfile(await services.accountApi.updateProfile(token, changes));
    }),
  );
}

/** Returns false if the session had already ended, in which case nothing is deleted. */
export function deleteAccount(services: AccountServices): Promise<boolean> {
  return enqueueOperation(() =>
    runWithToken(services, async (token) => {
      await services.accountApi.deleteAccount(token);
      setProfile(null);
      await services.tokenStorage.deleteToken();
    }),
  );
}
