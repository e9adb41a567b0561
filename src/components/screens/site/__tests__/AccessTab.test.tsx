import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildSite } from '@test/factories';
import { cacheLaunchData } from '@test/launchData';
import { pressControl } from '@test/render';
import { disconnectNetwork, openSiteTab } from '@test/siteScreen';

const PARKING = { parkingLat: 45.0934, parkingLon: 1.9424 };

function openAccessTab(siteOverrides = {}) {
  cacheLaunchData({ sites: [buildSite(siteOverrides)] });
  return openSiteTab('Access');
}

it('opens the access plan full screen', async () => {
  await openAccessTab({ accessPlanUrl: 'https://limni.example.org/plan.jpg' });

  await pressControl('button', 'Access plan');

  expect(screen.getByRole('img', { name: 'Access plan' })).toBeOnTheScreen();
});

it('marks a parking point on the prime meridian', async () => {
  const { map } = await openAccessTab({ ...PARKING, parkingLon: 0 });

  expect(map.props.markers).toMatchObject([{ icon: 'parking', lat: 45.0934, lon: 0 }]);
});

it('says that a bare site has no plan and no parking', async () => {
  await openAccessTab();

  expect(screen.getByText('No access plan yet')).toBeOnTheScreen();
  expect(screen.getByText(/^No parking is listed/)).toBeOnTheScreen();
});

it('opens the parking point with the platform’s maps URL', async () => {
  const { links } = await openAccessTab({ ...PARKING, name: 'Cère (aval) & Lot' });

  await pressControl('button', 'Open in maps app');

  const label = 'C%C3%A8re%20%28aval%29%20%26%20Lot';
  expect(links.openUrl).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=45.0934,1.9424&q=${label}`
      : `geo:45.0934,1.9424?q=45.0934,1.9424(${label})`,
  );
});

it('reports a phone with no maps app', async () => {
  const { links } = await openAccessTab();
  links.openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await pressControl('button', 'Open in maps app');

  expect(screen.getByText('No maps app could be opened')).toBeOnTheScreen();
});

it('disables routing offline', async () => {
  await disconnectNetwork(await openAccessTab());

  expect(screen.getByRole('button', { name: 'Route from me' })).toBeDisabled();
});

it('expands the map without asking for the user’s position', async () => {
  const { location, map } = await openAccessTab();

  await pressControl('button', 'Expand the map');

  expect(map.props.interactive).toBe(true);
  expect(location.requestPosition).not.toHaveBeenCalled();
});
