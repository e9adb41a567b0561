import { act, screen } from '@testing-library/react-native';

import { launchStores } from '@/stores/launchStores';
import { buildSite } from '@test/factories';
import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, pressControl } from '@test/render';
import { followSiteLink, openSiteScreen, openSiteTab } from '@test/siteScreen';

const SECOND_SITE = buildSite({ id: 'site-2', name: 'Le Lot à Espalion' });

it('opens a second linked site on its Now tab', async () => {
  cacheLaunchData({ sites: [buildSite(), SECOND_SITE] });
  const services = await openSiteTab('Weather');

  await followSiteLink(services, SECOND_SITE.id);

  expect(screen.getByRole('heading', { name: SECOND_SITE.name })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Now' })).toBeSelected();
});

it('says that an unknown site was not found', async () => {
  cacheLaunchData({ sites: [SECOND_SITE] });

  await openSiteScreen();

  expect(screen.getByText('Site not found')).toBeOnTheScreen();
});

it('says that a site deleted while open was not found', async () => {
  cacheLaunchData();
  await openSiteScreen();

  await act(async () => launchStores.sites.setState({ items: [] }));
  await advanceTime();

  expect(screen.getByText('Site not found')).toBeOnTheScreen();
});

it('shows a placeholder until the server has answered for an uncached site', async () => {
  cacheLaunchData({ sites: [SECOND_SITE] });

  await openSiteScreen({ launchApi: { fetchResource: () => new Promise(() => {}) } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('does not call an uncached site missing when the server is unreachable', async () => {
  await openSiteScreen({ launchApi: createFailingLaunchApi() });

  expect(screen.getByText('This site couldn’t be loaded')).toBeOnTheScreen();
});

it('shares the link of the site’s page on the server', async () => {
  cacheLaunchData();
  const { sharing } = await openSiteScreen();

  await pressControl('button', 'Share this site');

  expect(sharing.shareLink).toHaveBeenCalledWith({
    title: 'La Dordogne à Argentat',
    url: 'https://limni.example.org/share/site-1',
  });
});

it('reports a share sheet that fails to open', async () => {
  cacheLaunchData();
  await openSiteScreen({ sharing: { shareLink: jest.fn().mockRejectedValue(new Error()) } });

  await pressControl('button', 'Share this site');

  expect(screen.getByText('Couldn’t share this site')).toBeOnTheScreen();
});

it('stores the weather of an opened site before its tab is shown', async () => {
  cacheLaunchData();
  const { siteApi } = await openSiteScreen();

  await advanceTime(1000);

  expect(siteApi.fetchWeather).toHaveBeenCalledWith('site-1');
});

it('goes back out of the site from a tab other than Now', async () => {
  cacheLaunchData();
  await openSiteTab('Info');

  await pressControl('button', 'Back');

  expect(screen.queryByRole('tab', { name: 'Now' })).toBeNull();
});
