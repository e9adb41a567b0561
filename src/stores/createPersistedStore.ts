import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { i18n } from '@/locales/i18n';

import { showSnackbar } from './snackbarStore';

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', unknown]]>
>;

interface PersistedStoreOptions<State> {
  /** The AsyncStorage key is `limni.<name>`. */
  name: string;
  /** Version of the stored format. A release that increments it must add a migration. */
  version: number;
  schema: z.ZodType<State>;
  initialState: State;
}

const deviceStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(() =>
      showSnackbar({ message: i18n.t('common.storageFailed') }),
    ),
};

/**
 * Creates a store with an AsyncStorage key of its own, so that a corrupt entry resets only
 * that store. Add the store to `hydrateStores`, which loads it.
 */
export function createPersistedStore<State>({
  name,
  version,
  schema,
  initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: `limni.${name}`,
      version,
      storage: createJSONStorage(() => deviceStorage),
      skipHydration: true,
      merge: (storedState, currentState) => schema.safeParse(storedState).data ?? currentState,
    }),
  );
}
