import {
  LOCATION_TIMEOUT_MS,
  MAX_POSITION_AGE_MS,
  type LocationFailure,
  type LocationService,
} from '@/services/location';

function getFailure({ code }: GeolocationPositionError): LocationFailure {
  if (code === GeolocationPositionError.PERMISSION_DENIED) return 'DENIED';
  return code === GeolocationPositionError.TIMEOUT ? 'TIMED_OUT' : 'SWITCHED_OFF';
}

export const previewLocation: LocationService = {
  requestPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'FOUND', position: { lat: coords.latitude, lon: coords.longitude } }),
        (error) => resolve({ status: getFailure(error) }),
        { timeout: LOCATION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
      );
    }),
};
