import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildAlert, buildReading, buildSite, buildTimestamp } from '@test/factories';
import { cacheLaunchData } from '@test/launchData';
import { pressControl } from '@test/render';
import { openSiteScreen, openSiteTab } from '@test/siteScreen';

function queryVerdict() {
  return screen.queryByRole('status', { name: /^(Canoe-kayak|River fishing)/ });
}

it.each(['Ranges', 'History', 'Info', 'Access', 'Weather'])(
  'shows a closure on the %s tab',
  async (tab) => {
    cacheLaunchData({ alerts: [buildAlert({ type: 'CLOSURE' })] });

    await openSiteTab(tab);

    expect(queryVerdict()).toHaveTextContent(/Not practicable/);
  },
);

it('leaves the verdict to the cards of the Now tab', async () => {
  cacheLaunchData();

  await openSiteScreen();

  expect(queryVerdict()).toBeNull();
});

describe('on a short screen', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, height: 568 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('shows the verdict on the Now tab too', async () => {
    cacheLaunchData();

    await openSiteScreen();

    expect(queryVerdict()).toHaveAccessibleName('Canoe-kayak, Good');
  });
});

it.each([
  ['Rising fast', { value: 18, hourlyChange: 12 }],
  ['stale', { observedAt: buildTimestamp(-4) }],
])('announces "%s" with a good rating', async (qualifier, readingOverrides) => {
  cacheLaunchData({ latestReadings: [buildReading(readingOverrides)] });

  await openSiteTab('Info');

  expect(queryVerdict()).toHaveAccessibleName(`Canoe-kayak, Good, ${qualifier}`);
});

it('follows the activity chosen for the charts', async () => {
  cacheLaunchData({ sites: [buildSite({ activities: ['CANOE_KAYAK', 'FISHING'] })] });
  await openSiteTab('Ranges');

  await pressControl('radio', 'River fishing');

  expect(queryVerdict()).toHaveAccessibleName('River fishing, No ranges set');
});

it('shows the kind of a site that offers no enabled activity', async () => {
  cacheLaunchData({ sites: [buildSite({ activities: ['RAFTING'] })] });

  await openSiteTab('Info');

  expect(screen.getByText('River')).toBeOnTheScreen();
});
