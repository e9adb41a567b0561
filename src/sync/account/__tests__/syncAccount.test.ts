import { getProfile } from '@/stores/accountStore';
import { addFavourite, getFavouriteSiteIds, removeFavourite } from '@/stores/favouritesStore';
import { signInAndSync } from '@test/account';
import { buildProfile, createFakeAccountApi, TOKEN } from '@test/fakes/fakeAccountApi';
import { cacheLaunchData } from '@test/launchData';
import { buildApiError } from '@test/siteFactories';

import { signOut } from '../accountActions';
import { syncAccount } from '../syncAccount';

let accountApi;
let services;

beforeEach(async () => {
  accountApi = createFakeAccountApi({ siteIds: ['y'] });
  services = await signInAndSync({ accountApi });
});

function expectSiteIdsEverywhere(expected: string[]) {
  expect(getFavouriteSiteIds()).toEqual(expected);
  expect(accountApi.server.siteIds).toEqual(expected);
}

function syncWithError(error: Error) {
  accountApi.fetchFavourites.mockRejectedValueOnce(error);
  return syncAccount(services);
}

/** Runs `action` while the next call of `request` is in flight. */
function interleaveAction(request: jest.Mock, action: () => void) {
  const sendRequest = request.getMockImplementation();
  request.mockImplementationOnce((...parameters) => {
    action();
    return sendRequest(...parameters);
  });
}

it('combines an offline addition with a removal on another device', async () => {
  addFavourite('x');
  await syncWithError(new Error('Network Error'));
  accountApi.server.siteIds = [];

  await syncAccount(services);

  expectSiteIdsEverywhere(['x']);
});

it('reapplies its changes after a 412', async () => {
  addFavourite('x');
  interleaveAction(accountApi.replaceFavourites, () => accountApi.server.siteIds.push('z'));

  await syncAccount(services);

  expectSiteIdsEverywhere(['y', 'z', 'x']);
});

it('keeps a change made while a sync is in flight', async () => {
  addFavourite('x');
  interleaveAction(accountApi.replaceFavourites, () => removeFavourite('x'));
  await syncAccount(services);

  await syncAccount(services);

  expectSiteIdsEverywhere(['y']);
});

describe('when the server applied a write whose response was lost', () => {
  async function syncWithLostResponse() {
    const sendRequest = accountApi.replaceFavourites.getMockImplementation();
    accountApi.replaceFavourites.mockImplementationOnce(async (...parameters) => {
      await sendRequest(...parameters);
      throw new Error('timeout of 15000ms exceeded');
    });
    await syncAccount(services);
  }

  it('does not bring back an addition that another device then removed', async () => {
    addFavourite('x');
    await syncWithLostResponse();
    accountApi.server.siteIds = ['y'];

    await syncAccount(services);

    expectSiteIdsEverywhere(['y']);
  });

  it('does not repeat a removal that another device then undid', async () => {
    removeFavourite('y');
    await syncWithLostResponse();
    accountApi.server.siteIds = ['y'];

    await syncAccount(services);

    expectSiteIdsEverywhere(['y']);
  });

  it('still sends a later change', async () => {
    addFavourite('x');
    await syncWithLostResponse();
    addFavourite('z');

    await syncAccount(services);

    expectSiteIdsEverywhere(['y', 'x', 'z']);
  });
});

it('retries a write that never reached the server', async () => {
  addFavourite('x');
  accountApi.replaceFavourites.mockRejectedValueOnce(new Error('Network Error'));
  await syncAccount(services);

  await syncAccount(services);

  expectSiteIdsEverywhere(['y', 'x']);
});

it('ignores a duplicate addition, which would undo a removal on another device', async () => {
  addFavourite('y');
  accountApi.server.siteIds = [];

  await syncAccount(services);

  expectSiteIdsEverywhere([]);
});

it('writes nothing when no change is pending', async () => {
  await syncAccount(services);

  expect(accountApi.replaceFavourites).not.toHaveBeenCalled();
});

it('signs out on a 401 and keeps the favourites', async () => {
  await syncWithError(buildApiError('UNAUTHORIZED'));

  expect(getProfile()).toBeNull();
  expect(await services.tokenStorage.readToken()).toBeNull();
  expect(getFavouriteSiteIds()).toEqual(['y']);
});

it('stays signed in after a server error', async () => {
  await syncWithError(buildApiError('DATABASE_UNAVAILABLE'));

  expect(getProfile()).toEqual(buildProfile());
});

it('keeps an offline removal when the same user signs in again after a 401', async () => {
  removeFavourite('y');
  await syncWithError(buildApiError('UNAUTHORIZED'));

  await signInAndSync({ accountApi });

  expectSiteIdsEverywhere([]);
});

it('merges the local list, without its removals, when another user signs in', async () => {
  addFavourite('x');
  await syncAccount(services);
  await signOut(services);
  removeFavourite('y');
  accountApi = createFakeAccountApi({ siteIds: ['y'], profile: buildProfile({ userId: 'other' }) });

  await signInAndSync({ accountApi });

  expectSiteIdsEverywhere(['y', 'x']);
});

it('drops a deleted site and syncs the rest', async () => {
  addFavourite('deleted');
  addFavourite('site-1');
  cacheLaunchData();

  await syncAccount(services);

  expectSiteIdsEverywhere(['y', 'site-1']);
});

it('revokes the token of an offline sign-out at the next sync', async () => {
  accountApi.revokeToken.mockRejectedValueOnce(new Error('Network Error'));
  await signOut(services);

  await syncAccount(services);

  expect(accountApi.revokeToken.mock.calls).toEqual([[TOKEN], [TOKEN]]);
  expect(await services.tokenStorage.readToken()).toBeNull();
});

it('stays signed out when a profile arrives after the sign-out', async () => {
  interleaveAction(accountApi.fetchProfile, () => signOut(services));

  await syncAccount(services);

  expect(getProfile()).toBeNull();
});
