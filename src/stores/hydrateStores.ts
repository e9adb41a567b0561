import { useAccountStore } from './accountStore';
import { updateClock, useClockSampleStore } from './clockStore';
import { useFavouritesStore } from './favouritesStore';
import { launchStores } from './launchStores';
import { useSettingsStore } from './settingsStore';
import { useWatchStore } from './watchStore';

const PERSISTED_STORES = [
  ...Object.values(launchStores),
  useAccountStore,
  useClockSampleStore,
  useFavouritesStore,
  useSettingsStore,
  useWatchStore,
];

/** Loads every persisted store that is not loaded yet. Call it before reading or writing one. */
export async function hydrateStores(): Promise<void> {
  const pendingStores = PERSISTED_STORES.filter((store) => !store.persist.hasHydrated());
  await Promise.all(pendingStores.map((store) => store.persist.rehydrate()));
  updateClock();
}
