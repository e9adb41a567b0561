import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { selectIsOffline, setResourceFailed, useConnectionStore } from '@/stores/connectionStore';
import { LAUNCH_RESOURCES } from '@/stores/launchStores';
import { createFakeServices } from '@test/fakes/fakeServices';

import { startForegroundSync } from '../startForegroundSync';

let services;
let stopSync;

async function listRequestsWithin(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return services.launchApi.fetchResource.mock.calls.map(([name]) => name);
}

beforeEach(async () => {
  services = createFakeServices();
  stopSync = startForegroundSync(services);
  await jest.advanceTimersByTimeAsync(0);
  services.launchApi.fetchResource.mockClear();
});

afterEach(() => stopSync());

it('polls every launch resource after 5 minutes', async () => {
  expect(await listRequestsWithin(5 * MINUTE_MS)).toEqual(LAUNCH_RESOURCES);
});

it('retries only the failed resources after a minute', async () => {
  setResourceFailed('thresholds', true);

  expect(await listRequestsWithin(MINUTE_MS)).toEqual(['thresholds']);
});

it('fetches alerts at once on an alerts event', async () => {
  services.liveUpdates.listener.onChange('alerts');

  expect(await listRequestsWithin(0)).toEqual(['alerts']);
});

it('does not fetch in the same instant as a readings event', () => {
  services.liveUpdates.listener.onChange('readings');

  expect(services.launchApi.fetchResource).not.toHaveBeenCalled();
});

it('merges a burst of readings events into one request', async () => {
  services.liveUpdates.listener.onChange('readings');
  services.liveUpdates.listener.onChange('readings');

  expect(await listRequestsWithin(10 * SECOND_MS)).toEqual(['latestReadings']);
});

it('fetches everything when the socket reconnects', async () => {
  services.liveUpdates.listener.onConnect();

  expect(await listRequestsWithin(0)).toEqual(LAUNCH_RESOURCES);
});

it('fetches everything when the network returns', async () => {
  services.network.emit(false);

  services.network.emit(true);

  expect(await listRequestsWithin(0)).toEqual(LAUNCH_RESOURCES);
});

it('fetches nothing for a network event while it is online', async () => {
  services.network.emit(true);

  expect(await listRequestsWithin(0)).toEqual([]);
});

it('is offline as soon as the network is lost', () => {
  services.network.emit(false);

  expect(selectIsOffline(useConnectionStore.getState())).toBe(true);
});

it('sends no request after it is stopped', async () => {
  services.liveUpdates.listener.onChange('readings');

  stopSync();

  expect(await listRequestsWithin(10 * MINUTE_MS)).toEqual([]);
});
