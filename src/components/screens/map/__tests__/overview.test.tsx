import { act } from '@testing-library/react-native';

import { buildPadding, getViewportBounds } from '@/domain/map/camera';
import { containsPosition } from '@/domain/map/geography';
import { buildSite } from '@test/factories';
import { cacheLaunchData } from '@test/launchData';
import { pressButton, renderApp } from '@test/render';

/** Both lie outside the basemap's detailed region, and too far apart for one screen at zoom 8. */
const SITES = [
  buildSite({ id: 'west', lat: 48.3, lon: -4 }),
  buildSite({ id: 'east', lat: 47.6, lon: -0.5 }),
];
const STALLED_LAUNCH_API = { fetchResource: () => new Promise(() => {}) };
const MARKER_RADIUS = 22;

function listSitesInView({ viewport }) {
  const bounds = getViewportBounds(viewport, buildPadding(MARKER_RADIUS));
  return SITES.filter((site) => containsPosition(bounds, site));
}

it('opens with every cached site in view', async () => {
  cacheLaunchData({ sites: SITES });

  const { map } = await renderApp();

  expect(listSitesInView(map)).toEqual(SITES);
});

it('ignores a site that the basemap does not cover', async () => {
  cacheLaunchData({ sites: [...SITES, buildSite({ lat: -21.1, lon: 55.5 })] });

  const { map } = await renderApp();

  expect(listSitesInView(map)).toEqual(SITES);
});

it('moves to the sites when they load after the map', async () => {
  const { map } = await renderApp({ launchApi: STALLED_LAUNCH_API });

  act(() => cacheLaunchData({ sites: SITES }));

  expect(listSitesInView(map)).toEqual(SITES);
});

it("stays on the user's position when the sites load after it", async () => {
  const { map } = await renderApp({ launchApi: STALLED_LAUNCH_API });
  await pressButton('Show my position');
  const expectedViewport = map.viewport;

  act(() => cacheLaunchData({ sites: SITES }));

  expect(map.viewport).toEqual(expectedViewport);
});

it('does not move when a refresh adds a site', async () => {
  cacheLaunchData({ sites: SITES });
  const { map } = await renderApp();
  const expectedViewport = map.viewport;

  act(() => cacheLaunchData({ sites: [...SITES, buildSite()] }));

  expect(map.viewport).toEqual(expectedViewport);
});
