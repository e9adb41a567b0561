import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { i18n } from '@/locales/i18n';
import { launchStores } from '@/stores/launchStores';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { buildAlert, buildReading, buildTimestamp, NOW } from '@test/factories';
import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import { createFakeServices } from '@test/fakes/fakeServices';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, launchApp, pressButton, renderApp } from '@test/render';

import { buildSiteLink } from '../deepLinks';

function queryMarker(ratingText) {
  return screen.queryByLabelText(new RegExp(`^La Dordogne à Argentat, ${ratingText}`));
}

async function setAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  cacheLaunchData();
});

describe('safety notice', () => {
  it('stores the accepted version', async () => {
    await launchApp({ buildInfo: { appVersion: '1.0.0', disclaimerVersion: 4 } });

    await pressButton('Accept');

    expect(useSettingsStore.getState().disclaimerVersionAccepted).toBe(4);
  });

  it('asks again when the version changes', async () => {
    updateSettings({ disclaimerVersionAccepted: 1 });

    await launchApp({ buildInfo: { appVersion: '1.1.0', disclaimerVersion: 2 } });

    expect(screen.getByText(/This safety notice has changed/)).toBeOnTheScreen();
  });

  it('cannot be bypassed by a link', async () => {
    const { links } = await launchApp();

    act(() => links.emit(buildSiteLink('site-1')));

    expect(screen.queryByText('La Dordogne à Argentat')).toBeNull();
  });

  it('opens a pending link after Accept', async () => {
    const { links } = await launchApp();
    act(() => links.emit(buildSiteLink('site-1')));

    await pressButton('Accept');

    expect(screen.getByRole('heading', { name: 'La Dordogne à Argentat' })).toBeOnTheScreen();
  });

  it('uses the chosen language', async () => {
    updateSettings({ language: 'fr' });

    await launchApp();

    expect(screen.getByRole('button', { name: 'Accepter' })).toBeOnTheScreen();
  });
});

describe('cached data', () => {
  it('is drawn while every request is still pending', async () => {
    await renderApp({ launchApi: { fetchResource: () => new Promise(() => {}) } });

    expect(queryMarker('Good')).toBeOnTheScreen();
  });

  it('is dated by its oldest part, with the day when that is not today', async () => {
    launchStores.thresholds.setState({ fetchedAt: NOW - 12 * HOUR_MS });

    await renderApp({ launchApi: createFailingLaunchApi() });

    expect(screen.getByText('Offline – data from yesterday 21:41')).toBeOnTheScreen();
  });

  it('loses its rating within a minute of the reading passing 6 hours', async () => {
    cacheLaunchData({ latestReadings: [buildReading({ observedAt: buildTimestamp(-6) })] });
    await renderApp({ launchApi: createFailingLaunchApi() });

    await advanceTime(MINUTE_MS);

    expect(queryMarker('No recent data')).toBeOnTheScreen();
  });

  it('regains its rating within a minute of the end of a closure', async () => {
    cacheLaunchData({ alerts: [buildAlert({ type: 'CLOSURE', endsAt: buildTimestamp(0.001) })] });
    await renderApp({ launchApi: createFailingLaunchApi() });

    await advanceTime(MINUTE_MS);

    expect(queryMarker('Good')).toBeOnTheScreen();
  });

  it('gives no GOOD rating once the alerts entry is dropped', async () => {
    launchStores.alerts.setState(launchStores.alerts.getInitialState());

    await renderApp({ launchApi: createFailingLaunchApi() });

    expect(queryMarker(i18n.t('conditions.reason.ALERTS_UNAVAILABLE'))).toBeOnTheScreen();
  });

  it('is rated again at once on return to the foreground', async () => {
    cacheLaunchData({ alerts: [buildAlert({ type: 'CLOSURE', startsAt: buildTimestamp(1) })] });
    await renderApp({ launchApi: createFailingLaunchApi() });
    await setAppState('background');
    jest.setSystemTime(NOW + 2 * HOUR_MS);

    await setAppState('active');

    expect(queryMarker('Not practicable')).toBeOnTheScreen();
  });
});

describe('device clock', () => {
  function createDatedLaunchApi() {
    return {
      fetchResource: jest.fn(async (_name, etag) => ({ items: null, etag, serverTime: NOW })),
    };
  }

  it('does not end a closure early when it is ahead', async () => {
    cacheLaunchData({ alerts: [buildAlert({ type: 'CLOSURE', endsAt: buildTimestamp(1) })] });
    jest.setSystemTime(NOW + 2 * HOUR_MS);

    await renderApp({ launchApi: createDatedLaunchApi() });

    expect(queryMarker('Not practicable')).toBeOnTheScreen();
  });

  it('does not stop a reading from ageing when it is set back offline', async () => {
    cacheLaunchData({ latestReadings: [buildReading({ observedAt: buildTimestamp(-5.98) })] });
    const { launchApi } = await renderApp({ launchApi: createDatedLaunchApi() });
    launchApi.fetchResource.mockRejectedValue(new Error('Network Error'));
    jest.setSystemTime(NOW - 5 * HOUR_MS);

    await advanceTime(3 * MINUTE_MS);

    expect(queryMarker('No recent data')).toBeOnTheScreen();
  });
});

it('closes the socket in the background', async () => {
  const { liveUpdates } = await renderApp();

  await setAppState('background');

  expect(liveUpdates.listener).toBeNull();
});

describe('after a render error', () => {
  async function crashAndReopen() {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    act(() => void launchStores.alerts.setState({ items: [null] }));
    act(() => void launchStores.alerts.setState({ items: [] }));
    consoleError.mockRestore();
    await pressButton('Reopen Limni');
  }

  it('reopens on the map', async () => {
    await renderApp();

    await crashAndReopen();

    expect(queryMarker('Good')).toBeOnTheScreen();
  });

  it('does not follow the launch link again, whose screen may be the one that fails', async () => {
    const { links } = createFakeServices();
    links.getInitialUrl.mockResolvedValue(buildSiteLink('site-1'));
    await renderApp({ links });

    await crashAndReopen();

    expect(screen.queryByRole('heading', { name: 'La Dordogne à Argentat' })).toBeNull();
  });
});
