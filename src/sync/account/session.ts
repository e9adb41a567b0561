import { getErrorCode } from '@/api/httpClient';
import type { UserProfile } from '@/api/types';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';
import { getProfile, setProfile } from '@/stores/accountStore';
import { showSnackbar } from '@/stores/snackbarStore';

export type AccountServices = Pick<Services, 'accountApi' | 'tokenStorage'>;

/**
 * Runs `operation` with the stored token. If the token is missing or refused, signs out locally
 * and returns false. Any other failure rejects.
 */
export async function runWithToken(
  { tokenStorage }: AccountServices,
  operation: (token: string) => Promise<void>,
): Promise<boolean> {
  const token = await tokenStorage.readToken();
  if (token !== null) {
    try {
      await operation(token);
      return true;
    } catch (error) {
      if (getErrorCode(error) !== 'UNAUTHORIZED') throw error;
      await tokenStorage.deleteToken();
    }
  }
  if (getProfile() !== null) {
    setProfile(null);
    showSnackbar({ message: i18n.t('account.sessionEnded') });
  }
  return false;
}

/** The token stays stored until the server has revoked it, so a failure can be retried. */
export async function revokeStoredToken(services: AccountServices): Promise<void> {
  await runWithToken(services, async (token) => {
    await services.accountApi.revokeToken(token);
    await services.tokenStorage.deleteToken();
  });
}

/** Stores `profile`, unless the user signed out while it was being fetched. */
export function applyFetchedProfile(profile: UserProfile): void {
  if (getProfile() !== null) setProfile(profile);
}
