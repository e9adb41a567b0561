import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { MINUTE_MS } from '@/domain/time';
import { updateClock } from '@/stores/clockStore';
import { buildSite, buildTimestamp, NOW } from '@test/factories';
import {
  createFailingSiteApi,
  createFakeSiteApi,
  createStalledSiteApi,
} from '@test/fakes/fakeSiteApi';
import { cacheLaunchData } from '@test/launchData';
import { pressControl } from '@test/render';
import { buildApiError, buildWebcam } from '@test/siteFactories';
import { disconnectNetwork, openSiteTab, pullToRefresh } from '@test/siteScreen';

function openWebcamTab(siteApi = createFakeSiteApi()) {
  cacheLaunchData({ sites: [buildSite({ webcamId: 'webcam-1' })] });
  return openSiteTab('Webcam', { siteApi });
}

it('shows when the image was captured', async () => {
  await openWebcamTab();

  expect(screen.getByText('Captured 09:35 · 6 min ago')).toBeOnTheScreen();
});

it('keeps the capture time on the full-screen image', async () => {
  await openWebcamTab();

  await pressControl('button', 'Latest webcam image');

  expect(screen.getByText('Captured today 09:35')).toBeOnTheScreen();
});

it('shows the latest reading under the image', async () => {
  await openWebcamTab();

  expect(screen.getByText('12.3 m³/s')).toBeOnTheScreen();
});

it('tags the image of a frozen camera as old', async () => {
  const webcam = buildWebcam({ capturedAt: buildTimestamp(-30) });

  await openWebcamTab(createFakeSiteApi({ webcam }));

  expect(screen.getByText('Old image')).toBeOnTheScreen();
});

it('fetches a new image on a pull', async () => {
  const { siteApi } = await openWebcamTab();
  siteApi.fetchWebcam.mockResolvedValue(buildWebcam({ capturedAt: buildTimestamp(0) }));

  await pullToRefresh(screen.getByText(/^Captured/));

  expect(screen.getByText('Captured 09:41 · just now')).toBeOnTheScreen();
});

it('disables every refresh offline', async () => {
  const services = await openWebcamTab();
  await disconnectNetwork(services);

  jest.setSystemTime(NOW + 2 * MINUTE_MS);
  act(updateClock);
  await pullToRefresh(screen.getByText(/^Captured/));

  expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();
  expect(services.siteApi.fetchWebcam).toHaveBeenCalledTimes(1);
});

it('shows a placeholder while loading', async () => {
  await openWebcamTab(createStalledSiteApi());

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('shows "Image unavailable" when the server has no image', async () => {
  await openWebcamTab(createFailingSiteApi(buildApiError('NOT_FOUND')));

  expect(screen.getByText('Image unavailable')).toBeOnTheScreen();
});

it('shows "Image unavailable" when the image fails to load', async () => {
  await openWebcamTab();
  const image = screen.getByRole('button', { name: 'Latest webcam image' }).findByType(Image);

  act(() => image.props.onError());

  expect(screen.getByText('Image unavailable')).toBeOnTheScreen();
});
