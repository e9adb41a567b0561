import { z } from 'zod';
import { create, type StoreApi } from 'zustand';

import { getErrorCode } from '@/api/httpClient';
import type { SiteApi } from '@/api/siteApi';
import type { ErrorCode } from '@/api/types';

import { getCurrentTime } from '../clockStore';
import { readEntry, writeEntry } from './lruStorage';

/** UNREACHABLE: no response of the API arrived. */
export type ResourceError = ErrorCode | 'UNREACHABLE';

export interface ResourceEntry<Data> {
  data: Data | null;
  /** When the request that returned `data` was sent. */
  fetchedAt: number | null;
  /** The failure of the latest request. */
  error: ResourceError | null;
  pendingRequest: Promise<void> | null;
}

/** No method rejects: a failure keeps the entry's data and sets its `error`. */
export interface ResourceCache<Data> {
  store: StoreApi<Partial<Record<string, ResourceEntry<Data>>>>;
  getEntry(id: string): ResourceEntry<Data>;
  /** Copies the entry from device storage to memory, unless it is already there. */
  loadEntry(id: string): Promise<void>;
  /** Fetches the entry unless it is younger than `maxAgeMs`. Resolves with whether it fetched. */
  refreshEntry(siteApi: SiteApi, id: string, maxAgeMs: number): Promise<boolean>;
  /** Clears the entry's error and fetches all of its data, whatever its age. */
  reloadEntry(siteApi: SiteApi, id: string): Promise<void>;
}

interface ResourceCacheOptions<Data> {
  /** Without it, entries stay in memory only. `name` includes the version of the stored format. */
  storage?: { name: string; schema: z.ZodType<Data> };
  /** `cachedData` allows an incremental request. */
  fetchData(siteApi: SiteApi, id: string, cachedData: Data | null): Promise<Data>;
}

export const EMPTY_ENTRY = { data: null, fetchedAt: null, error: null, pendingRequest: null };

/** Creates a cache of one kind of per-site data. Entries load on demand, never at launch. */
export function createResourceCache<Data>({
  storage,
  fetchData,
}: ResourceCacheOptions<Data>): ResourceCache<Data> {
  const store = create<Partial<Record<string, ResourceEntry<Data>>>>(() => ({}));
  const storedSchema = storage && z.object({ data: storage.schema, fetchedAt: z.number() });

  function getEntry(id: string): ResourceEntry<Data> {
    return store.getState()[id] ?? EMPTY_ENTRY;
  }

  function updateEntry(id: string, changes: Partial<ResourceEntry<Data>>): void {
    store.setState({ [id]: { ...getEntry(id), ...changes } });
  }

  async function loadEntry(id: string): Promise<void> {
    if (!storedSchema || getEntry(id).data !== null) return;
    const storedEntry = await readEntry(`${storage.name}.${id}`, storedSchema);
    if (storedEntry && getEntry(id).data === null) updateEntry(id, storedEntry);
  }

  async function sendRequest(siteApi: SiteApi, id: string, cachedData: Data | null): Promise<void> {
    const fetchedAt = getCurrentTime();
    try {
      const data = await fetchData(siteApi, id, cachedData);
      updateEntry(id, { data, fetchedAt, error: null, pendingRequest: null });
      if (storedSchema)
        await writeEntry(`${storage.name}.${id}`, storedSchema, { data, fetchedAt });
    } catch (error) {
      updateEntry(id, { error: getErrorCode(error) ?? 'UNREACHABLE', pendingRequest: null });
    }
  }

  /** An entry has one request at a time, so a slow response cannot overwrite a newer one. */
  function fetchEntry(siteApi: SiteApi, id: string, cachedData: Data | null): Promise<void> {
    const pendingRequest = getEntry(id).pendingRequest ?? sendRequest(siteApi, id, cachedData);
    updateEntry(id, { pendingRequest });
    return pendingRequest;
  }

  async function refreshEntry(siteApi: SiteApi, id: string, maxAgeMs: number): Promise<boolean> {
    await loadEntry(id);
    const { data, fetchedAt } = getEntry(id);
    // The age is negative after the device clock is set back.
    if (fetchedAt !== null && Math.abs(getCurrentTime() - fetchedAt) < maxAgeMs) return false;
    await fetchEntry(siteApi, id, data);
    return true;
  }

  function reloadEntry(siteApi: SiteApi, id: string): Promise<void> {
    updateEntry(id, { error: null });
    return fetchEntry(siteApi, id, null);
  }

  return { store, getEntry, loadEntry, refreshEntry, reloadEntry };
}
