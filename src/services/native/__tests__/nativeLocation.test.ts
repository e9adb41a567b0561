import * as Location from 'expo-location';

import { LOCATION_TIMEOUT_MS } from '../../location';
import { nativeLocation } from '../nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 45, longitude: 2 } });
});

it('returns the current position', async () => {
  expect(await nativeLocation.requestPosition()).toEqual({
    status: 'FOUND',
    position: { lat: 45, lon: 2 },
  });
});

it('prefers a recent position to waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 44, longitude: 1 } });

  expect(await nativeLocation.requestPosition()).toMatchObject({ position: { lat: 44, lon: 1 } });
});

it('reports a refused permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeLocation.requestPosition()).toEqual({ status: 'DENIED' });
});

it('reports switched-off location, although iOS then refuses the permission too', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeLocation.requestPosition()).toEqual({ status: 'SWITCHED_OFF' });
});

it('times out when no fix arrives', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = nativeLocation.requestPosition();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'TIMED_OUT' });
});

it('does not time out while the permission dialog is open', async () => {
  Location.requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 2 * LOCATION_TIMEOUT_MS, { granted: true })),
  );

  const result = nativeLocation.requestPosition();
  await jest.advanceTimersByTimeAsync(2 * LOCATION_TIMEOUT_MS);

  expect(await result).toMatchObject({ status: 'FOUND' });
});

it('reports a provider error as a timeout', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await nativeLocation.requestPosition()).toEqual({ status: 'TIMED_OUT' });
});
