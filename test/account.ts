import type { Services } from '@/services/services';
import { signIn } from '@/sync/account/accountActions';
import { syncAccount } from '@/sync/account/syncAccount';

import { VALID_CODE } from './fakes/fakeAccountApi';
import { createFakeServices } from './fakes/fakeServices';

/** Signs in and waits for the first sync. Returns the fake services. */
export async function signInAndSync(overrides: Partial<Services> = {}) {
  const services = createFakeServices(overrides);
  await signIn(services, VALID_CODE);
  await syncAccount(services);
  return services;
}
