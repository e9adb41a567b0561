import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { buildReading } from '@test/factories';
import { Marker } from '@test/fakes/fakeReactNativeMaps';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, renderApp } from '@test/render';

import { NativeMapSurface } from '../NativeMapSurface';

jest.mock('react-native-maps', () => jest.requireActual('@test/fakes/fakeReactNativeMaps'));
jest.mock('../NativeOverlays', () => ({ NativeOverlays: () => null }));

beforeEach(async () => {
  cacheLaunchData();
  await renderApp({ map: { Surface: NativeMapSurface } });
  const layout = { width: 390, height: 754 };
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
  expect(screen.getByTestId('marker')).toBeOnTheScreen();
  Marker.mockClear();
});

it('renders no marker again on a clock tick that changes no rating', async () => {
  await advanceTime(2 * MINUTE_MS);

  expect(Marker).not.toHaveBeenCalled();
});

it('renders no marker again on a refresh that changes no rating', () => {
  act(() => cacheLaunchData({ latestReadings: [buildReading({ value: 13 })] }));

  expect(Marker).not.toHaveBeenCalled();
});

it('renders a marker again when its reading expires', async () => {
  jest.setSystemTime(Date.now() + 6 * HOUR_MS);
  await advanceTime(MINUTE_MS);

  expect(Marker).toHaveBeenCalledTimes(1);
});
