import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildFavourites, buildProfile, TOKEN } from '@test/fakes/fakeAccountApi';
import { createFakeServices } from '@test/fakes/fakeServices';
import { restartProcess } from '@test/restartProcess';

const FAVOURITES_STATE = { favourites: buildFavourites(['a']) };

let app;

beforeEach(() => {
  restartProcess();
  app = {
    ...jest.requireActual('../favouritesStore'),
    ...jest.requireActual('../hydrateStores'),
    ...jest.requireActual('../settingsStore'),
    ...jest.requireActual('@/sync/account/syncAccount'),
  };
});

function writeState(name, state) {
  return AsyncStorage.setItem(`limni.${name}`, JSON.stringify({ state, version: 1 }));
}

async function readState(name) {
  return JSON.parse(await AsyncStorage.getItem(`limni.${name}`)).state;
}

function hydrateWithFailingReads() {
  const failRead = () => Promise.reject(new Error('database is locked'));
  return AsyncStorage.getItem.withImplementation(failRead, app.hydrateStores);
}

it('resolves with the stores loaded when the app and the background check start together', async () => {
  await writeState('favourites', FAVOURITES_STATE);
  const readItem = AsyncStorage.getItem.getMockImplementation();
  const readItemSlowly = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(readItem(key)), 10));
  const siteIdsSeenByFirstCaller = app.hydrateStores().then(app.getFavouriteSiteIds);

  AsyncStorage.getItem.withImplementation(readItemSlowly, () => void app.hydrateStores());
  await jest.advanceTimersByTimeAsync(10);

  expect(await siteIdsSeenByFirstCaller).toEqual(['a']);
});

describe('after a failed read', () => {
  it('does not write over the stored favourites', async () => {
    await writeState('favourites', FAVOURITES_STATE);
    await hydrateWithFailingReads();

    app.addFavourite('b');

    expect(await readState('favourites')).toEqual(FAVOURITES_STATE);
  });

  it('loads the favourites at the next call', async () => {
    await writeState('favourites', FAVOURITES_STATE);
    await hydrateWithFailingReads();

    await app.hydrateStores();

    expect(app.getFavouriteSiteIds()).toEqual(['a']);
  });

  it('does not take the missing profile for a sign-out', async () => {
    const services = createFakeServices();
    await services.tokenStorage.writeToken(TOKEN);
    await writeState('account', { profile: buildProfile() });
    await hydrateWithFailingReads();

    await app.syncAccount(services);

    expect(services.accountApi.revokeToken).not.toHaveBeenCalled();
  });
});

it('keeps the favourites when their queue of changes is invalid', async () => {
  await writeState('favourites', { ...FAVOURITES_STATE, pendingChanges: [{ type: 'RENAME' }] });

  await app.hydrateStores();

  expect(app.getFavouriteSiteIds()).toEqual(['a']);
});

it('keeps the other settings when one is invalid', async () => {
  const settings = app.useSettingsStore.getInitialState();
  await writeState('settings', { ...settings, theme: 'sepia', language: 'fr' });

  await app.hydrateStores();

  expect(app.useSettingsStore.getState()).toMatchObject({ theme: 'system', language: 'fr' });
});
