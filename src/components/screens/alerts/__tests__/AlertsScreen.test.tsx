import { fireEvent, screen } from '@testing-library/react-native';

import { addFavourite } from '@/stores/favouritesStore';
import { buildAlert, buildSite, buildTimestamp } from '@test/factories';
import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, pressButton, pressByLabel, renderApp } from '@test/render';

const SITE_NAMES = ['Argentat', 'Beaulieu', 'Souillac', 'Espalion', 'Peyrissac'];
const SITES = SITE_NAMES.map((name) => buildSite({ id: name, name }));

async function openAlertsScreen(services = {}) {
  await renderApp(services);
  await pressByLabel(/^Alerts(, \d+ in force)?$/);
}

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

it('shows the source, type, validity and full text of an alert', async () => {
  cacheLaunchData({ alerts: [buildAlert({ endsAt: buildTimestamp(2) })] });

  await openAlertsScreen();

  expect(screen.getByText('Operator · Valley Hydro')).toBeOnTheScreen();
  expect(screen.getByText('Works')).toBeOnTheScreen();
  expect(screen.getByText('Today 08:41 to 11:41')).toBeOnTheScreen();
  expect(screen.getByText('Carry boats along the left bank.')).toBeOnTheScreen();
});

it('lists active alerts newest first, then upcoming ones, and hides expired ones', async () => {
  cacheLaunchData({
    alerts: [
      buildAlert({ id: 'a', title: 'Planned', startsAt: buildTimestamp(5) }),
      buildAlert({ id: 'b', title: 'Older', publishedAt: buildTimestamp(-9) }),
      buildAlert({ id: 'c', title: 'Expired', endsAt: buildTimestamp(-0.1) }),
      buildAlert({ id: 'd', title: 'Newer', publishedAt: buildTimestamp(-2) }),
    ],
  });

  await openAlertsScreen();

  expect(listHeadings()).toEqual(['Alerts', 'Newer', 'Older', 'Coming up', 'Planned']);
});

it('counts only active alerts on the tab', async () => {
  cacheLaunchData({
    alerts: [buildAlert({ id: 'a' }), buildAlert({ id: 'b', startsAt: buildTimestamp(5) })],
  });

  await renderApp();

  expect(screen.getByLabelText('Alerts, 1 in force')).toBeOnTheScreen();
});

it('says that no alert is in force when the list is empty', async () => {
  cacheLaunchData({ alerts: [] });

  await openAlertsScreen();

  expect(screen.getByText('No alerts in force')).toBeOnTheScreen();
});

it('does not present alerts that never loaded as an empty list', async () => {
  await openAlertsScreen({ launchApi: createFailingLaunchApi() });

  expect(listHeadings()).toEqual(['Alerts', 'Alerts couldn’t be loaded']);
});

it('does not present a list that is 7 hours old as an empty list', async () => {
  cacheLaunchData({ alerts: [] }, Date.parse(buildTimestamp(-7)));

  await openAlertsScreen({ launchApi: createFailingLaunchApi() });

  expect(listHeadings()).toEqual(['Alerts', 'Alerts couldn’t be loaded']);
});

it('shows placeholders until the alerts first load', async () => {
  await openAlertsScreen({ launchApi: { fetchResource: () => new Promise(() => {}) } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

describe('the favourites filter', () => {
  beforeEach(() =>
    cacheLaunchData({
      sites: SITES,
      alerts: [
        buildAlert({ id: 'a', title: 'Upstream works', siteIds: ['Argentat', 'Beaulieu'] }),
        buildAlert({ id: 'b', title: 'Downstream works', siteIds: ['Souillac'] }),
      ],
    }),
  );

  it('keeps only the alerts that affect a favourite', async () => {
    addFavourite('Beaulieu');
    await openAlertsScreen();

    await pressByLabel('Favourites only');

    expect(listHeadings()).toEqual(['Alerts', 'Upstream works']);
  });

  it('says that no alert affects the favourites', async () => {
    addFavourite('Espalion');
    await openAlertsScreen();

    await pressByLabel('Favourites only');

    expect(listHeadings()).toEqual(['Alerts', 'No alerts on your favourites']);
  });

  it('says that there is no favourite', async () => {
    await openAlertsScreen();

    await pressByLabel('Favourites only');

    expect(listHeadings()).toEqual(['Alerts', 'No favourites to follow']);
  });
});

describe('an alert on five sites', () => {
  beforeEach(() =>
    cacheLaunchData({ sites: SITES, alerts: [buildAlert({ siteIds: SITE_NAMES })] }),
  );

  it.each(SITE_NAMES)('leads to %s', async (siteName) => {
    await openAlertsScreen();
    await pressButton('Show all 5 sites');

    await pressButton(siteName);

    expect(screen.getByRole('heading', { name: siteName })).toBeOnTheScreen();
  });

  it('leads from a press on its card to the affected favourite', async () => {
    addFavourite('Peyrissac');
    await openAlertsScreen();

    fireEvent.press(screen.getByText('Work on the weir'));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Peyrissac' })).toBeOnTheScreen();
  });
});
