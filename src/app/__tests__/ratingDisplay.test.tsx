import { fireEvent, screen } from '@testing-library/react-native';

import { addFavourite } from '@/stores/favouritesStore';
import {
  buildAlert,
  buildBand,
  buildReading,
  buildThreshold,
  buildTimestamp,
} from '@test/factories';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, pressButton, pressByLabel, renderApp } from '@test/render';

function buildUpcomingAlerts(type) {
  return [buildAlert({ type, startsAt: buildTimestamp(2) })];
}

async function searchForSite() {
  await pressButton(/^Search/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'dordogne');
  await advanceTime();
}

describe.each([
  ['the preview card', () => pressButton(/^La Dordogne à Argentat/)],
  ['a nearby row', () => pressButton('Show nearby sites')],
  ['a favourite row', () => pressByLabel('Favourites')],
  ['a search result', searchForSite],
])('%s', (_name, openView) => {
  async function renderView(launchData) {
    cacheLaunchData(launchData);
    addFavourite('site-1');
    await renderApp();
    await openView();
  }

  it.each([
    ['Rising fast', { latestReadings: [buildReading({ value: 18, hourlyChange: 12 })] }],
    ['Pollution', { alerts: [buildAlert({ type: 'POLLUTION' })] }],
    ['Release 11:41', { alerts: buildUpcomingAlerts('RELEASE') }],
    ['Closure 11:41', { alerts: buildUpcomingAlerts('CLOSURE') }],
  ])('shows the warning "%s" beside a GOOD rating', async (warningText, launchData) => {
    await renderView(launchData);

    expect(screen.getByText('Good')).toBeOnTheScreen();
    expect(screen.getByText(warningText)).toBeOnTheScreen();
  });

  it.each([
    ['No ranges set', []],
    ['Outside known ranges', [buildThreshold({ bands: [buildBand({ min: 15 })] })]],
  ])('says "%s" for a fresh reading with no band', async (expectedText, thresholds) => {
    await renderView({ thresholds });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that a site is too low, not only that it is not practicable', async () => {
    await renderView({ latestReadings: [buildReading({ value: 2 })] });

    expect(screen.getByText(/^Too low/)).toBeOnTheScreen();
  });
});
