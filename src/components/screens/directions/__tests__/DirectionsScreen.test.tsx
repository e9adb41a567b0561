import { act, fireEvent, screen } from '@testing-library/react-native';

import { BASEMAP } from '@/constants/basemap';
import { buildSite } from '@test/factories';
import { createFakeLocation, USER_POSITION } from '@test/fakes/fakeLocation';
import { createFakeRouting, FAKE_ROUTE } from '@test/fakes/fakeRouting';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, pressControl } from '@test/render';
import { disconnectNetwork, openSiteTab } from '@test/siteScreen';

const PARKING = { lat: 45.0934, lon: 1.9424 };
const MAP_POINT = { lat: 45.2, lon: 2.1 };
const ROUTE_TEXT = '34 min · 31 km';

async function requestRoute(overrides = {}) {
  cacheLaunchData({ sites: [buildSite({ parkingLat: PARKING.lat, parkingLon: PARKING.lon })] });
  const services = await openSiteTab('Access', overrides);
  await pressControl('button', 'Route from me');
  return services;
}

function requestRouteWithoutPosition(status = 'DENIED') {
  return requestRoute({ location: createFakeLocation({ status }) });
}

function tapMap(map) {
  return act(async () => map.props.onPress(MAP_POINT));
}

it('routes from the user’s position to the parking point', async () => {
  const { routing } = await requestRoute();

  expect(routing.findRoute.mock.calls).toEqual([[USER_POSITION, PARKING]]);
});

it('shows the route’s duration, distance and line', async () => {
  const { map } = await requestRoute();

  expect(screen.getByText(ROUTE_TEXT)).toBeOnTheScreen();
  expect(map.props.route).toEqual(FAKE_ROUTE.coordinates);
});

it('fits a short route without enlarging the map tiles', async () => {
  const { map } = await requestRoute({
    location: createFakeLocation({ status: 'FOUND', position: PARKING }),
    routing: createFakeRouting({
      status: 'FOUND',
      route: { ...FAKE_ROUTE, coordinates: [PARKING] },
    }),
  });

  expect(map.viewport.zoom).toBe(BASEMAP.regionMaxZoom);
});

it('routes from the user’s position on a second attempt', async () => {
  const { location } = await requestRouteWithoutPosition('TIMED_OUT');
  location.requestPosition.mockResolvedValue({ status: 'FOUND', position: USER_POSITION });

  await pressControl('button', 'Route from me');

  expect(screen.getByText('By car, from your position')).toBeOnTheScreen();
});

it('disables a change of start point offline', async () => {
  await disconnectNetwork(await requestRoute());

  expect(screen.getByRole('button', { name: 'Change start point' })).toBeDisabled();
});

it('keeps a found route when the map is tapped', async () => {
  const { map, routing } = await requestRoute();

  await tapMap(map);

  expect(routing.findRoute).toHaveBeenCalledTimes(1);
});

it.each(['DENIED', 'SWITCHED_OFF', 'TIMED_OUT'])(
  'asks for a start point after %s',
  async (status) => {
    await requestRouteWithoutPosition(status);

    expect(screen.getByText('Choose a start point')).toBeOnTheScreen();
  },
);

it('routes from a point tapped on the map', async () => {
  const { map, routing } = await requestRouteWithoutPosition();

  await tapMap(map);

  expect(routing.findRoute).toHaveBeenCalledWith(MAP_POINT, PARKING);
});

it('routes from a town found by search', async () => {
  await requestRouteWithoutPosition();
  await pressControl('button', 'Search for a start point');
  fireEvent.changeText(screen.getByRole('searchbox'), 'tulle');
  await advanceTime();

  await pressControl('button', /^Tulle/);

  expect(screen.getByText('By car, from Tulle')).toBeOnTheScreen();
});

it.each([
  ['NO_ROUTE', 'No route found'],
  ['UNAVAILABLE', 'Routing is unavailable'],
  ['DISABLED', 'No routing in this region'],
])('reports %s as "%s", with no line', async (status, expectedTitle) => {
  const { map } = await requestRoute({ routing: createFakeRouting({ status }) });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(map.props.route).toBeUndefined();
});

it('retries after routing was unavailable', async () => {
  const routing = createFakeRouting();
  routing.findRoute.mockResolvedValueOnce({ status: 'UNAVAILABLE' });
  await requestRoute({ routing });

  await pressControl('button', 'Retry');

  expect(screen.getByText(ROUTE_TEXT)).toBeOnTheScreen();
});

it('does not show the previous route for a new start point', async () => {
  const { map, routing } = await requestRoute();
  routing.findRoute.mockReturnValue(new Promise(() => {}));
  await pressControl('button', 'Change start point');

  await tapMap(map);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(map.props.route).toBeUndefined();
});
