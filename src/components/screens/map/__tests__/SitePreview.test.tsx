import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildAlert, buildReading, buildTimestamp } from '@test/factories';
import { cacheLaunchData } from '@test/launchData';
import { pressButton, renderApp } from '@test/render';

async function openPreview(launchData = {}) {
  cacheLaunchData(launchData);
  const services = await renderApp();
  await pressButton(/^La Dordogne à Argentat/);
  return services;
}

function queryPreview() {
  return screen.queryByRole('button', { name: /^Open La Dordogne à Argentat/ });
}

afterEach(() => jest.restoreAllMocks());

it('shows the rating, band, flow, level and reading time', async () => {
  await openPreview({
    latestReadings: [buildReading(), buildReading({ measure: 'LEVEL', value: 0.44 })],
  });

  expect(queryPreview()).toHaveTextContent(
    /Good.*Ideal.*12\.3 m³\/s.*0\.44 m.*Measured 09:11 · 30 min ago/,
  );
});

it('replaces the band with "Alert in force" during a closure', async () => {
  await openPreview({ alerts: [buildAlert({ type: 'CLOSURE' })] });

  expect(queryPreview()).toHaveTextContent(/Not practicable.*Alert in force/);
  expect(queryPreview()).not.toHaveTextContent(/Ideal/);
});

it('gives each measure its own time when they differ', async () => {
  await openPreview({
    latestReadings: [
      buildReading({ observedAt: buildTimestamp(-8) }),
      buildReading({ measure: 'LEVEL' }),
    ],
  });

  expect(queryPreview()).toHaveTextContent(/Flow 01:41 · 8 h ago.*Level 09:11 · 30 min ago/);
});

it('says so when the site has no reading', async () => {
  await openPreview({ latestReadings: [] });

  expect(queryPreview()).toHaveTextContent(/No reading/);
});

it('opens the site', async () => {
  await openPreview();

  await pressButton(/^Open La Dordogne à Argentat/);

  expect(screen.getByRole('tab', { name: 'Now' })).toBeOnTheScreen();
});

it('closes with its button', async () => {
  await openPreview();

  await pressButton('Close the preview');

  expect(queryPreview()).toBeNull();
});

it('closes on a press on the map', async () => {
  const { map } = await openPreview();

  act(() => map.props.onPress({ lat: 45, lon: 2 }));

  expect(queryPreview()).toBeNull();
});

it("closes on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openPreview();

  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => void handleBackPress());

  expect(queryPreview()).toBeNull();
});
