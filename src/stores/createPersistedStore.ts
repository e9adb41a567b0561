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
  /** True if the server can send the state again, so that it may replace an unreadable entry. */
  isCache?: boolean;
}

/** The keys whose last read failed. Their entries may be intact. */
const unreadableKeys = new Set<string>();

/**
 * Creates a store with an AsyncStorage key of its own, so that a corrupt entry resets only
 * that store. Add the store to `hydrateStores`, which loads it.
 */
export function createPersistedStore<State>({
  name,
  version,
  schema,
  initialState,
  isCache = false,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: buildKey(name),
      version,
      storage: createJSONStorage(() => createDeviceStorage(isCache)),
      skipHydration: true,
      merge: (storedState, currentState) => schema.safeParse(storedState).data ?? currentState,
    }),
  );
}

/** True if the store called `name` holds its initial state only because the read failed. */
export function hasReadFailed(name: string): boolean {
  return unreadableKeys.has(buildKey(name));
}

function buildKey(name: string): string {
  return `limni.${name}`;
}

function createDeviceStorage(isCache: boolean): StateStorage {
  return {
    async getItem(key) {
      try {
        const value = await AsyncStorage.getItem(key);
        unreadableKeys.delete(key);
        return value;
      } catch (error) {
        unreadableKeys.add(key);
        throw error;
      }
    },
    async setItem(key, value) {
      if (unreadableKeys.has(key) && !isCache) reportFailedWrite();
      else await AsyncStorage.setItem(key, value).catch(reportFailedWrite);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

function reportFailedWrite(): void {
  showSnackbar({ message: i18n.t('common.storageFailed') });
}
