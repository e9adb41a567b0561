import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { animateToRegion } from '@test/fakes/fakeReactNativeMaps';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, pressButton, renderApp } from '@test/render';

import { NativeMapSurface } from '../NativeMapSurface';
import { UNMOUNT_DELAY_MS } from '../useIsMapMounted';

jest.mock('react-native-maps', () => jest.requireActual('@test/fakes/fakeReactNativeMaps'));
jest.mock('../NativeOverlays', () => ({ NativeOverlays: () => null }));

function queryMap() {
  return screen.queryByTestId('map', { includeHiddenElements: true });
}

async function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(UNMOUNT_DELAY_MS);
}

beforeEach(async () => {
  animateToRegion.mockClear();
  cacheLaunchData();
  await renderApp({ map: { Surface: NativeMapSurface } });
  const layout = { width: 390, height: 754 };
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
  fireEvent(queryMap(), 'mapReady');
});

it('unmounts a covered map only on Android', async () => {
  await openTab('Account');

  expect(queryMap() === null).toBe(Platform.OS === 'android');
});

it('keeps the map during the transition that covers it', async () => {
  fireEvent.press(screen.getByLabelText('Account'));
  await advanceTime(UNMOUNT_DELAY_MS - 1);

  expect(queryMap()).not.toBeNull();
});

it('returns to the region where the camera last stopped', async () => {
  const region = { latitude: 47, longitude: 4, latitudeDelta: 0, longitudeDelta: 2 };
  fireEvent(queryMap(), 'regionChangeComplete', region);

  await openTab('Account');
  await openTab('Map');

  expect(queryMap().props.initialRegion).toMatchObject({
    latitude: expect.closeTo(47),
    longitude: 4,
    longitudeDelta: expect.closeTo(2),
  });
});

it('moves to a town that was chosen while the map was covered', async () => {
  await pressButton(/^Search/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'tulle');
  await advanceTime(UNMOUNT_DELAY_MS);

  await pressButton(/^Tulle/);
  fireEvent(queryMap(), 'mapReady');

  expect(animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(1.77, 1);
});
