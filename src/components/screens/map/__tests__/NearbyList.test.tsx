import { act, fireEvent, screen } from '@testing-library/react-native';

import { REGION_CENTER } from '@/constants/basemap';
import { buildAlert, buildReading, buildSite, buildThreshold } from '@test/factories';
import { cacheLaunchData } from '@test/launchData';
import { pressButton, renderApp } from '@test/render';

// The map's centre is nearest to Laroquebrou, and the user to Brive.
const SITES = [
  buildSite({ id: 'argentat', name: 'Site Argentat' }),
  buildSite({ id: 'brive', name: 'Site Brive', lat: 45.164, lon: 1.541 }),
  buildSite({ id: 'laroquebrou', name: 'Site Laroquebrou', lat: 44.96, lon: 2.201 }),
];

async function openNearbyList(launchData = {}) {
  const thresholds = SITES.map(({ id }) => buildThreshold({ siteId: id }));
  cacheLaunchData({ sites: SITES, thresholds, ...launchData });
  const { map } = await renderApp();
  act(() => map.setCamera({ center: REGION_CENTER, zoom: 8 }));
  await pressButton('Show nearby sites');
}

function listSiteNames() {
  return screen.queryAllByText(/^Site /).map(({ props }) => props.children);
}

it("sorts by distance from the map's centre while the user's position is unknown", async () => {
  await openNearbyList();

  expect(listSiteNames()).toEqual(['Site Laroquebrou', 'Site Argentat', 'Site Brive']);
});

it('sorts by distance from the user once located', async () => {
  await openNearbyList();

  await pressButton('Sort from my position');

  expect(listSiteNames()).toEqual(['Site Brive', 'Site Argentat', 'Site Laroquebrou']);
});

it('gives the rating, value, trend and distance of a site', async () => {
  await openNearbyList({ latestReadings: [buildReading({ hourlyChange: -0.5 })] });

  await pressButton('Sort from my position');

  const name = 'Site Argentat, Good, Ideal, 12.3 m³/s, Falling, 30 min ago, 23 km';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it.each(['CLOSURE', 'POLLUTION'])(
  'leaves a site with a %s alert out of "Practicable now"',
  async (type) => {
    await openNearbyList({ alerts: [buildAlert({ type, siteIds: ['argentat'] })] });

    fireEvent.press(screen.getByRole('radio', { name: 'Practicable now' }));

    expect(listSiteNames()).toEqual(['Site Laroquebrou', 'Site Brive']);
  },
);

it('offers all sites again when none is practicable', async () => {
  await openNearbyList({ latestReadings: [] });
  fireEvent.press(screen.getByRole('radio', { name: 'Practicable now' }));

  await pressButton('Show all sites');

  expect(listSiteNames()).toHaveLength(3);
});

it('hides the markers under it from screen readers', async () => {
  await openNearbyList();

  expect(screen.queryByRole('button', { name: 'Site Argentat, Good, Ideal' })).toBeNull();
});

it('returns to the map', async () => {
  await openNearbyList();

  await pressButton('Show the map');

  expect(screen.getByRole('button', { name: 'Site Argentat, Good, Ideal' })).toBeOnTheScreen();
});
