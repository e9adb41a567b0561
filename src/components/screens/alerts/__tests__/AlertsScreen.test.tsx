import { fireEvent, screen } from '@testing-library/react-native';

import { buildAlert, buildTimestamp } from '@test/factories';
import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, renderApp } from '@test/render';

async function openAlertsScreen(services = {}) {
  await renderApp(services);
  fireEvent.press(screen.getByLabelText(/^Alerts(, \d+ in force)?$/));
  await advanceTime();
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
