import { impactAsync } from 'expo-haptics';

import { addFavourite, getFavouriteSiteIds } from '@/stores/favouritesStore';
import { useSnackbarStore } from '@/stores/snackbarStore';
import { buildSite } from '@test/factories';
import { buildSiteIds } from '@test/fakes/fakeAccountApi';
import { cacheLaunchData } from '@test/launchData';
import { pressButton, renderComponent } from '@test/render';

import { FavouriteButton } from '../FavouriteButton';

jest.mock('expo-haptics');

async function pressStar(label = 'Add to favourites') {
  await renderComponent(<FavouriteButton site={buildSite()} />);
  await pressButton(label);
}

it('adds the site, with haptic feedback', async () => {
  await pressStar();

  expect(getFavouriteSiteIds()).toEqual(['site-1']);
  expect(impactAsync).toHaveBeenCalled();
});

it('removes a favourite', async () => {
  addFavourite('site-1');

  await pressStar('Remove from favourites');

  expect(getFavouriteSiteIds()).toEqual([]);
});

it('refuses the 51st favourite with a message', async () => {
  cacheLaunchData({ sites: buildSiteIds(50).map((id) => buildSite({ id })) });
  buildSiteIds(50).forEach(addFavourite);

  await pressStar();

  expect(getFavouriteSiteIds()).not.toContain('site-1');
  expect(useSnackbarStore.getState().snackbar.message).toBe(
    'You already have 50 favourites. Remove one to add this site.',
  );
});

it('does not count deleted sites towards the limit', async () => {
  buildSiteIds(50).forEach(addFavourite);
  cacheLaunchData();

  await pressStar();

  expect(getFavouriteSiteIds()).toContain('site-1');
});
