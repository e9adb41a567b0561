import { z } from 'zod';
import { create } from 'zustand';

import { profileSchema } from '@/api/accountApi';
import type { UserProfile } from '@/api/types';

import { createPersistedStore } from './createPersistedStore';

/** `profile` is null when signed out. The session token is in `TokenStorage`, never here. */
export const useAccountStore = createPersistedStore<{ profile: UserProfile | null }>({
  name: 'account',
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

export function setProfile(profile: UserProfile | null): void {
  useAccountStore.setState({ profile });
}

export function hasNotificationsEnabled(profile: UserProfile | null): boolean {
  return profile !== null && (profile.notifyFavourites || profile.notifyPracticable);
}
