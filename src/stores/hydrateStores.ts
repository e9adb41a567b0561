import { useAccountStore } from './accountStore';
import { updateClock, useClockSampleStore } from './clockStore';
import { useFavouritesStore } from './favouritesStore';
import { launchStores, useConfirmationStore } from './launchStores';
import { useSettingsStore } from './settingsStore';
import { useWatchStore } from './watchStore';

const PERSISTED_STORES = [
  ...Object.values(launchStores),
  useAccountStore,
  useClockSampleStore,
  useConfirmationStore,
  useFavouritesStore,
  useSettingsStore,
  useWatchStore,
];

let pendingHydration: Promise<void> | null = null;

/**
 * Loads every persisted store that is not loaded yet. Call it before reading or writing one.
 * Concurrent calls share one load, because a second `rehydrate` would cancel the first.
 */
export function hydrateStores(): Promise<void> {
  pendingHydration ??= loadPendingStores().finally(() => {
    pendingHydration = null;
  });
  return pendingHydration;
}

async function loadPendingStores(): Promise<void> {
  const pendingStores = PERSISTED_STORES.filter((store) => !store.persist.hasHydrated());
  await Promise.all(pendingStores.map((store) => store.persist.rehydrate()));
  updateClock();
}
