import { act, fireEvent, screen } from '@testing-library/react-native';

import { addFavourite, getFavouriteSiteIds } from '@/stores/favouritesStore';
import { signInAndSync } from '@test/account';
import { buildReading, buildSite } from '@test/factories';
import { buildSiteIds, createFakeAccountApi } from '@test/fakes/fakeAccountApi';
import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, pressByLabel, renderApp } from '@test/render';

const RIVER = buildSite({ name: 'Argentat' });
const LAKE = buildSite({ id: 'lake', name: 'Neuvic', kind: 'lake', activities: ['LAUNCH_RAMP'] });

function cacheFavourites(...sites) {
  cacheLaunchData({ sites, latestReadings: [buildReading({ hourlyChange: 0.4 })] });
  sites.forEach(({ id }) => addFavourite(id));
}

async function openFavourites(services = {}) {
  await renderApp(services);
  await pressByLabel('Favourites');
}

function getRow(siteName: string) {
  return screen.getByRole('button', { name: new RegExp(`^${siteName},`) });
}

it('gives the rating, value and trend of a favourite', async () => {
  cacheFavourites(RIVER);

  await openFavourites();

  expect(getRow('Argentat')).toHaveAccessibleName(
    'Argentat, Good, Ideal, 12.3 m³/s, Rising, 30 min ago',
  );
});

it('draws a sparkline once the history is prefetched', async () => {
  cacheFavourites(RIVER);
  await openFavourites();

  await advanceTime(5000);

  expect(screen.getByTestId('sparkline')).toBeOnTheScreen();
});

it('keeps a favourite that does not offer the activity, and says so', async () => {
  cacheFavourites(LAKE);

  await openFavourites();

  expect(screen.getByText('Canoe-kayak: not offered here')).toBeOnTheScreen();
});

it('hides a favourite whose site was deleted', async () => {
  addFavourite('deleted');
  cacheLaunchData();

  await openFavourites();

  expect(screen.getByText('No favourites yet – tap the star on a site.')).toBeOnTheScreen();
});

it('shows the failure, not the empty text, when the sites could not be loaded', async () => {
  addFavourite('site-1');

  await openFavourites({ launchApi: createFailingLaunchApi() });

  expect(screen.getByText('No water data yet')).toBeOnTheScreen();
});

it.each([
  ['Argentat', 'moveDown'],
  ['Neuvic', 'moveUp'],
])('reorders with the only action of %s, %s', async (siteName, actionName) => {
  cacheFavourites(RIVER, LAKE);
  await openFavourites();
  expect(getRow(siteName).props.accessibilityActions).toMatchObject([{ name: actionName }]);

  fireEvent(getRow(siteName), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();

  expect(getFavouriteSiteIds()).toEqual([LAKE.id, RIVER.id]);
});

it('names the favourites that the merge left out', async () => {
  cacheFavourites(RIVER, LAKE);
  const accountApi = createFakeAccountApi({ siteIds: buildSiteIds(49) });

  await openFavourites(await signInAndSync({ accountApi }));

  expect(screen.getByText(/There was no room for: • Neuvic$/)).toBeOnTheScreen();
});

it('shows an addition from another device after a reconnection', async () => {
  cacheLaunchData({ sites: [LAKE] });
  const services = await signInAndSync();
  await openFavourites(services);
  act(() => services.network.emit(false));
  services.accountApi.server.siteIds = [LAKE.id];

  act(() => services.network.emit(true));
  await advanceTime();

  expect(getRow('Neuvic')).toBeOnTheScreen();
});
