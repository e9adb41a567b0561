import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { REGION_CENTER } from '@/constants/basemap';
import { projectPosition } from '@/domain/map/geography';
import { launchStores } from '@/stores/launchStores';
import { buildAlert, buildReading, buildSite, buildTimestamp } from '@test/factories';
import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import { createFakeLocation, USER_POSITION } from '@test/fakes/fakeLocation';
import { cacheLaunchData } from '@test/launchData';
import { pressButton, renderApp } from '@test/render';

const LAKE = buildSite({
  id: 'lake',
  name: 'Lac de Neuvic',
  kind: 'lake',
  activities: ['LAUNCH_RAMP'],
});

const REGION_CAMERA = { center: REGION_CENTER, zoom: 8 };

describe('markers', () => {
  it.each([
    ['good', 'Good, Ideal', {}],
    ['good-warning', 'Good, Ideal, Pollution', { alerts: [buildAlert({ type: 'POLLUTION' })] }],
    ['caution', 'Caution, Strong current', { latestReadings: [buildReading({ value: 25 })] }],
    [
      'not-practicable',
      'Not practicable, Alert in force',
      { alerts: [buildAlert({ type: 'CLOSURE' })] },
    ],
    [
      'unknown',
      'No recent data',
      { latestReadings: [buildReading({ observedAt: buildTimestamp(-7) })] },
    ],
  ])('draws the %s icon with the label "%s"', async (icon, description, launchData) => {
    cacheLaunchData(launchData);

    const { map } = await renderApp();

    const label = `La Dordogne à Argentat, ${description}`;
    expect(map.props.markers).toMatchObject([{ icon, label }]);
  });

  it('marks only the sites that offer the selected activity', async () => {
    cacheLaunchData({ sites: [buildSite(), LAKE] });
    const { map } = await renderApp();

    fireEvent.press(screen.getByRole('radio', { name: 'Launch ramps' }));

    expect(map.props.markers).toMatchObject([{ id: 'lake' }]);
  });

  it('opens a cluster of two sites at one point into two markers', async () => {
    cacheLaunchData({ sites: [buildSite(), buildSite({ id: 'site-2' })] });
    const { map } = await renderApp();

    await pressButton('2 sites, zoom in');

    expect(map.props.markers.map(({ id }) => id).sort()).toEqual(['site-1', 'site-2']);
  });

  it('splits a cluster halfway between two zoom levels', async () => {
    cacheLaunchData({ sites: [buildSite({ lon: 2 }), buildSite({ id: 'site-2', lon: 2.3 })] });
    const { map } = await renderApp();

    act(() => map.setCamera({ center: map.viewport.center, zoom: 7.5 }));

    expect(map.props.markers.map(({ id }) => id).sort()).toEqual(['site-1', 'site-2']);
  });

  it('mounts at most 150 markers, the selected site and the user included', async () => {
    cacheLaunchData({ sites: range(400).map((index) => buildSite({ id: `site-${index}` })) });
    const { map } = await renderApp();
    await pressButton('Show my position');
    await pressButton('400 sites, zoom in');

    act(() => map.props.onMarkerPress(map.props.markers[0].id));

    expect(map.props.markers.length).toBeGreaterThan(140);
    expect(map.props.markers.length).toBeLessThanOrEqual(150);
  });

  it('keeps the selected marker when a cluster absorbs its site', async () => {
    cacheLaunchData({ sites: [buildSite(), buildSite({ id: 'site-2', name: 'Cère', lon: 2.3 })] });
    const { map } = await renderApp();
    await pressButton(/^La Dordogne/);

    act(() => map.setCamera({ center: map.viewport.center, zoom: 5 }));

    expect(map.props.markers.map(({ icon }) => icon)).toEqual(['cluster-2', 'good-selected']);
  });

  it('moves the selected marker into the area that the card leaves clear', async () => {
    const site = buildSite({ lat: 44.2 });
    cacheLaunchData({ sites: [site] });
    const { map } = await renderApp();
    act(() => map.setCamera(REGION_CAMERA));
    await pressButton(/^La Dordogne/);

    const layout = { y: 150, height: 300 };
    fireEvent(screen.getByTestId('clear-area'), 'layout', { nativeEvent: { layout } });

    const { center, zoom, height } = map.viewport;
    const markerY = height / 2 + projectPosition(site, zoom).y - projectPosition(center, zoom).y;
    expect(markerY).toBeCloseTo(300);
  });

  it('does not move the map for a selected marker that is in view', async () => {
    cacheLaunchData();
    const { map } = await renderApp();
    const initialViewport = map.viewport;

    await pressButton(/^La Dordogne/);

    expect(map.viewport).toEqual(initialViewport);
  });
});

describe('location', () => {
  beforeEach(() => cacheLaunchData());

  it('is not requested at launch', async () => {
    const { location } = await renderApp();

    expect(location.requestPosition).not.toHaveBeenCalled();
  });

  it('centres the map on a marker at the position', async () => {
    const { map } = await renderApp();

    await pressButton('Show my position');

    expect(map.viewport.center.lon).toBeCloseTo(USER_POSITION.lon);
    expect(map.props.markers.at(-1)).toMatchObject({ label: 'Your position', ...USER_POSITION });
  });

  it.each([
    [{ status: 'DENIED' }, /isn’t allowed to use your position/],
    [{ status: 'SWITCHED_OFF' }, /Location is switched off/],
    [{ status: 'TIMED_OUT' }, /Couldn’t find your position/],
    [{ status: 'FOUND', position: { lat: 37.3, lon: -122 } }, /outside the area/],
  ])('explains %j and keeps the region view', async (result, message) => {
    const { map } = await renderApp({ location: createFakeLocation(result) });
    const initialViewport = map.viewport;

    await pressButton('Show my position');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(map.viewport).toEqual(initialViewport);
  });

  it('links a refused permission to the system settings', async () => {
    const { links } = await renderApp({ location: createFakeLocation({ status: 'DENIED' }) });
    await pressButton('Show my position');

    await pressButton('Settings');

    expect(links.openSettings).toHaveBeenCalled();
  });
});

describe('states', () => {
  it('shows the age of the data', async () => {
    cacheLaunchData();

    await renderApp();

    expect(screen.getByText('Updated 09:41')).toBeOnTheScreen();
  });

  it('keeps cached markers under the offline banner', async () => {
    cacheLaunchData({}, Date.parse(buildTimestamp(-1)));

    await renderApp({ launchApi: createFailingLaunchApi() });

    expect(screen.getByText('Offline – data from 08:41')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Argentat, Good/ })).toBeOnTheScreen();
  });

  it('shows progress until the sites first load', async () => {
    await renderApp({ launchApi: { fetchResource: () => new Promise(() => {}) } });

    expect(screen.getByRole('progressbar', { name: 'Loading sites…' })).toBeOnTheScreen();
  });

  it('names the rated activity when only the activities failed to load', async () => {
    cacheLaunchData();
    launchStores.activities.setState(launchStores.activities.getInitialState());

    await renderApp({ launchApi: createFailingLaunchApi() });

    expect(screen.getByRole('radio', { name: 'Canoe-kayak' })).toBeChecked();
  });

  it('explains a first launch with no network', async () => {
    await renderApp({ launchApi: createFailingLaunchApi() });

    expect(screen.getByText('No water data yet')).toBeOnTheScreen();
  });

  it('says that the activity has no site', async () => {
    cacheLaunchData({ sites: [LAKE] });

    await renderApp();

    expect(screen.getByText('No sites for this activity yet')).toBeOnTheScreen();
  });

  it('leads from an area with no site to the nearest one', async () => {
    cacheLaunchData({
      sites: [buildSite({ id: 'far', lon: 8 }), buildSite({ id: 'near', lon: 6 })],
    });
    const { map } = await renderApp();
    act(() => map.setCamera(REGION_CAMERA));

    await pressButton('No sites in this area, Show the nearest');

    expect(map.props.markers).toMatchObject([{ id: 'near' }]);
  });
});

it('opens the rating guide', async () => {
  cacheLaunchData();
  await renderApp();

  await pressButton('What the colours mean');

  expect(screen.getByText('Not practicable')).toBeOnTheScreen();
});
