import { screen } from '@testing-library/react-native';

import { buildAlert, buildReading, buildSite, buildTimestamp } from '@test/factories';
import { cacheLaunchData } from '@test/launchData';
import { pressControl } from '@test/render';
import { disconnectNetwork, openSiteScreen } from '@test/siteScreen';

function openNowTab(launchData = {}) {
  cacheLaunchData(launchData);
  return openSiteScreen();
}

function getCanoeCard() {
  return screen.getByRole('button', { name: /^Canoe-kayak/ });
}

it('rates an activity with its band’s label and range', async () => {
  await openNowTab();

  expect(getCanoeCard()).toHaveAccessibleName('Canoe-kayak, Good, Ideal, 5.0 to 20.0 m³/s');
});

it('leaves out an activity that is coming soon', async () => {
  await openNowTab({ sites: [buildSite({ activities: ['CANOE_KAYAK', 'RAFTING'] })] });

  expect(screen.queryByRole('button', { name: /^Rafting/ })).toBeNull();
});

it('shows each measure with its own age', async () => {
  const level = buildReading({ measure: 'LEVEL', observedAt: buildTimestamp(-4) });

  await openNowTab({ latestReadings: [buildReading(), level] });

  expect(screen.getByText('09:11 · 30 min ago')).toBeOnTheScreen();
  expect(screen.getByText('05:41 · 4 h ago')).toBeOnTheScreen();
});

it('tags a reading older than 3 hours, and its rating, as stale', async () => {
  await openNowTab({ latestReadings: [buildReading({ observedAt: buildTimestamp(-4) })] });

  expect(screen.getAllByText('stale')).toHaveLength(2);
});

it('tells a screen reader that a rating is stale', async () => {
  await openNowTab({ latestReadings: [buildReading({ observedAt: buildTimestamp(-4) })] });

  expect(getCanoeCard()).toHaveAccessibleName(/Good.*, stale$/);
});

it.each([
  [1.8, '+1.8 in 1 h'],
  [-0.5, '−0.5 in 1 h'],
  [0.01, 'Steady'],
])('shows an hourly change of %d as "%s"', async (hourlyChange, expectedText) => {
  await openNowTab({ latestReadings: [buildReading({ hourlyChange })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows "Rising fast" beside a rating that stands', async () => {
  await openNowTab({ latestReadings: [buildReading({ value: 18, hourlyChange: 12 })] });

  expect(getCanoeCard()).toHaveTextContent(/Good.*Rising fast/u);
});

it('replaces the band with "Alert in force" during a closure', async () => {
  await openNowTab({ alerts: [buildAlert({ type: 'CLOSURE' })] });

  expect(getCanoeCard()).toHaveAccessibleName('Canoe-kayak, Not practicable, Alert in force');
});

it('lists the alerts in force, then only the next planned one', async () => {
  await openNowTab({
    alerts: [
      buildAlert({ id: 'a', title: 'Later works', startsAt: buildTimestamp(90) }),
      buildAlert({ id: 'b', title: 'Next works', startsAt: buildTimestamp(20) }),
      buildAlert({ id: 'c', title: 'Current works' }),
    ],
  });

  const titles = screen.getAllByText(/ works$/).map((title) => title.props.children);
  expect(titles).toEqual(['Current works', 'Coming up: Next works']);
});

it('opens an alert’s full text on a tap', async () => {
  await openNowTab({ alerts: [buildAlert()] });

  await pressControl('button', /^Work on the weir/);

  expect(screen.getByText('Carry boats along the left bank.')).toBeOnTheScreen();
});

it('explains the four ratings on a tap on one', async () => {
  await openNowTab();

  await pressControl('button', /^Canoe-kayak/);

  expect(screen.getAllByText(/^(Good|Caution|Not practicable|Unknown)$/)).toHaveLength(4);
});

it('links to the webcam of a site that has one', async () => {
  await openNowTab({ sites: [buildSite({ webcamId: 'webcam-1' })] });

  await pressControl('button', 'See the webcam');

  expect(screen.getByRole('tab', { name: 'Webcam' })).toBeSelected();
});

it('says that a site has no gauge', async () => {
  await openNowTab({ sites: [buildSite({ gaugeIds: [], levelGaugeId: null, flowGaugeId: null })] });

  expect(screen.getByText('No gauge here')).toBeOnTheScreen();
});

it('shows the cache’s age offline', async () => {
  await disconnectNetwork(await openNowTab());

  expect(screen.getByText('Offline – data from 09:41')).toBeOnTheScreen();
});
