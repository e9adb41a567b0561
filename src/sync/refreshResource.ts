import type { LaunchApi } from '@/api/launchApi';
import type { LaunchResource } from '@/api/launchSchemas';
import { getCurrentTime, recordServerTime } from '@/stores/clockStore';
import { setResourceFailed } from '@/stores/connectionStore';
import { launchStores } from '@/stores/launchStores';

let requestCount = 0;
const lastSettledRequestIds = new Map<LaunchResource, number>();

/**
 * Revalidates one cached list. Never rejects: a failure keeps the cache and is recorded in the
 * connection store. The outcome is discarded if a later request has already settled.
 */
export async function refreshResource<Name extends LaunchResource>(
  launchApi: LaunchApi,
  name: Name,
): Promise<void> {
  const store = launchStores[name];
  const cached = store.getState();
  const requestId = ++requestCount;

  const response = await launchApi.fetchResource(name, cached.etag).catch(() => null);

  if (requestId < (lastSettledRequestIds.get(name) ?? 0)) return;
  lastSettledRequestIds.set(name, requestId);

  setResourceFailed(name, response === null);
  if (response === null) return;

  if (response.serverTime !== null) recordServerTime(response.serverTime);
  store.setState({
    items: response.items ?? cached.items,
    etag: response.etag,
    fetchedAt: getCurrentTime(),
  });
}
