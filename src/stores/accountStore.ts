import { z } from 'zod';
import { create } from 'zustand';

import { profileSchema } from '@/api/accountApi';
import type { UserProfile } from '@/api/types';

import { createPersistedStore, hasReadFailed } from './createPersistedStore';

const STORE_NAME = 'account';

/** `profile` is null when signed out. The session token is in `TokenStorage`, never here. */
export const useAccountStore = createPersistedStore<{ profile: UserProfile | null }>({
  name: STORE_NAME,
  version: 1,
  schema: z.object({ profile: profileSchema.nullable() }),
  initialState: { profile: null },
});

export const useAccountSyncStore = create(() => ({ hasFailed: false }));

export function useProfile(): UserProfile | null {
  return useAccountStore(({ profile }) => profile);
}

export function getProfile(): UserProfile | null {
  return useAccountStore.getState().profile;
}

/** False while the stored profile is unreadable, although `getProfile` then returns null. */
export function isSignedOut(): boolean {
  return getProfile() === null && !hasReadFailed(STORE_NAME);
}

export function setProfile(profile: UserProfile | null): void {
  useAccountStore.setState({ profile });
}

export function hasNotificationsEnabled(profile: UserProfile | null): boolean {
  return profile !== null && (profile.notifyFavourites || profile.notifyPracticable);
}
