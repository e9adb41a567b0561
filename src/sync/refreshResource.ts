import type { LaunchApi } from '@/api/launchApi';
import type { LaunchResource } from '@/api/launchSchemas';
import { getCurrentTime, recordServerTime, updateClock } from '@/stores/clockStore';
import { setResourceFailed } from '@/stores/connectionStore';
import { hasEtag, launchStores, useConfirmationStore } from '@/stores/launchStores';

type RequestIds = Map<LaunchResource, number>;

let requestCount = 0;
const newestSettledIds: RequestIds = new Map();
const newestAppliedIds: RequestIds = new Map();

/**
 * Revalidates one cached list. Never rejects: a failure keeps the cache and is recorded in the
 * connection store. A response is discarded if that of a later request has been applied.
 */
export async function refreshResource<Name extends LaunchResource>(
  launchApi: LaunchApi,
  name: Name,
): Promise<void> {
  const store = launchStores[name];
  const cached = store.getState();
  const requestId = ++requestCount;
  const sentAt = getCurrentTime();
  const deviceSentAt = Date.now();

  const response = await launchApi.fetchResource(name, cached.etag).catch(() => null);

  if (recordIfNewest(newestSettledIds, name, requestId)) setResourceFailed(name, response === null);
  if (response === null || !recordIfNewest(newestAppliedIds, name, requestId)) return;

  const { items, etag, serverTime } = response;
  if (serverTime !== null) recordServerTime(serverTime, Date.now() - deviceSentAt);
  // Not the current time: the system can suspend the app for hours during a request.
  const confirmedAt = serverTime ?? sentAt;
  // The ETag decides, because the platform's HTTP cache can turn a 304 into a 200.
  if (!hasEtag(store.getState(), etag)) {
    // A new alert may have started since the last tick.
    updateClock();
    store.setState({ items: items ?? cached.items, etag, fetchedAt: confirmedAt });
  }
  useConfirmationStore.setState({ [name]: { etag, confirmedAt } });
}

/** Returns false, and records nothing, if `requestIds` holds a later request for `name`. */
function recordIfNewest(requestIds: RequestIds, name: LaunchResource, requestId: number): boolean {
  if (requestId < (requestIds.get(name) ?? 0)) return false;
  requestIds.set(name, requestId);
  return true;
}
