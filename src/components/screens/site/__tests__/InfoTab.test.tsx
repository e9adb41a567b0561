import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { launchStores } from '@/stores/launchStores';
import { buildAlert, buildSite, buildTimestamp, NOW } from '@test/factories';
import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';
import { pressControl } from '@test/render';
import { openSiteTab } from '@test/siteScreen';

function openInfoTab(launchData = {}) {
  cacheLaunchData(launchData);
  return openSiteTab('Info');
}

it.each([
  ['Put in below the quays.', 'Put in below the quays.'],
  ['', 'This site has no description yet.'],
])('shows the description "%s" as "%s"', async (description, expectedText) => {
  await openInfoTab({ sites: [buildSite({ description })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens a photo full screen', async () => {
  const photos = ['https://limni.example.org/a.jpg', 'https://limni.example.org/b.jpg'];
  await openInfoTab({ sites: [buildSite({ photos })] });

  await pressControl('button', 'Photo 1 of 2');

  expect(screen.getByRole('img', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
});

it('leaves out expired alerts and those of other sites', async () => {
  await openInfoTab({
    alerts: [
      buildAlert({ id: 'a', endsAt: buildTimestamp(-0.1) }),
      buildAlert({ id: 'b', siteIds: ['site-2'] }),
    ],
  });

  expect(screen.getByText('No alerts in force')).toBeOnTheScreen();
});

it('does not present alerts that never loaded as an empty list', async () => {
  cacheLaunchData();
  launchStores.alerts.setState({ fetchedAt: null });

  await openSiteTab('Info', { launchApi: createFailingLaunchApi() });

  expect(screen.getByText('Alerts couldn’t be loaded')).toBeOnTheScreen();
});

it('does not present alerts cached 7 hours ago as an empty list', async () => {
  cacheLaunchData();
  launchStores.alerts.setState({ fetchedAt: NOW - 7 * HOUR_MS });

  await openSiteTab('Info', { launchApi: createFailingLaunchApi() });

  expect(screen.getByText('Alerts couldn’t be loaded')).toBeOnTheScreen();
});
