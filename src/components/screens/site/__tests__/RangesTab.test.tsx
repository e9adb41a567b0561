import { screen } from '@testing-library/react-native';

import { launchStores } from '@/stores/launchStores';
import {
  buildAlert,
  buildBand,
  buildReading,
  buildSite,
  buildThreshold,
  buildTimestamp,
} from '@test/factories';
import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';
import { pressControl } from '@test/render';
import { openSiteTab } from '@test/siteScreen';

function openRangesTab(launchData = {}) {
  cacheLaunchData(launchData);
  return openSiteTab('Ranges');
}

it('marks the current value', async () => {
  await openRangesTab();

  expect(screen.getByText('Now 12.3 m³/s')).toBeOnTheScreen();
});

it('gives the margin to the nearest limit', async () => {
  await openRangesTab({
    thresholds: [buildThreshold({ measure: 'LEVEL', bands: [buildBand({ min: 643, max: 650 })] })],
    latestReadings: [buildReading({ measure: 'LEVEL', value: 647.08 })],
  });

  expect(screen.getByText('2.92 m below the upper limit')).toBeOnTheScreen();
});

it('describes the bands to a screen reader', async () => {
  await openRangesTab({ thresholds: [buildThreshold({ bands: [buildBand()] })] });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Practice ranges. Now 12.3 m³/s. Ideal, 5.0 to 20.0 m³/s, Good',
  );
});

it('marks a stale reading with its age instead of "Now"', async () => {
  await openRangesTab({ latestReadings: [buildReading({ observedAt: buildTimestamp(-4) })] });

  expect(screen.getByText('12.3 m³/s · 4 h ago')).toBeOnTheScreen();
});

it('draws no marker and no margin for an expired reading', async () => {
  await openRangesTab({ latestReadings: [buildReading({ observedAt: buildTimestamp(-7) })] });

  expect(screen.getByText(/12\.3|limit/)).toHaveTextContent('Last reading 12.3 m³/s, 7 h ago');
});

it('says that an alert overrides the bands', async () => {
  await openRangesTab({ alerts: [buildAlert({ type: 'CLOSURE' })] });

  expect(screen.getByText('Not practicable')).toBeOnTheScreen();
  expect(screen.getByText('Alert in force')).toBeOnTheScreen();
});

it('highlights the band that decides the rating', async () => {
  await openRangesTab();

  expect(screen.getByTestId('highlighted-band')).toBeOnTheScreen();
});

it('highlights no band during a closure', async () => {
  await openRangesTab({ alerts: [buildAlert({ type: 'CLOSURE' })] });

  expect(screen.queryByTestId('highlighted-band')).toBeNull();
});

it('says that the bands are no rating while alerts are unchecked', async () => {
  cacheLaunchData();
  launchStores.alerts.setState({ fetchedAt: null });

  await openSiteTab('Ranges', { launchApi: createFailingLaunchApi() });

  expect(screen.getByText(/The chart below is not a rating/)).toBeOnTheScreen();
});

it('switches to another activity’s bands', async () => {
  const bands = [buildBand({ label: 'Easy wading' })];
  await openRangesTab({
    sites: [buildSite({ activities: ['CANOE_KAYAK', 'FISHING'] })],
    thresholds: [buildThreshold(), buildThreshold({ activity: 'FISHING', bands })],
  });

  await pressControl('radio', 'River fishing');

  expect(screen.getByText('Easy wading')).toBeOnTheScreen();
});

it('says that an activity has no ranges', async () => {
  await openRangesTab({ thresholds: [] });

  expect(screen.getByText('No practice ranges yet')).toBeOnTheScreen();
});
