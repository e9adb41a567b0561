import * as Location from 'expo-location';

import { waitForDuration } from '@/utils/waitForDuration';

import {
  LOCATION_TIMEOUT_MS,
  MAX_POSITION_AGE_MS,
  type LocationResult,
  type LocationService,
} from '../location';

const TIMED_OUT: LocationResult = { status: 'TIMED_OUT' };

async function readPosition(): Promise<LocationResult> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      // Below High, Android relies on the network, which many valleys lack.
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }));
  return { status: 'FOUND', position: { lat: coords.latitude, lon: coords.longitude } };
}

async function requestPosition(): Promise<LocationResult> {
  // Checked first: with location switched off, iOS reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'SWITCHED_OFF' };
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'DENIED' };

  // expo-location has no timeout option.
  const timeout = waitForDuration(LOCATION_TIMEOUT_MS).then(() => TIMED_OUT);
  return Promise.race([readPosition(), timeout]);
}

export const nativeLocation: LocationService = {
  requestPosition: () => requestPosition().catch(() => TIMED_OUT),
};
