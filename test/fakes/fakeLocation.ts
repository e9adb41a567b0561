import type { LocationResult } from '@/services/location';

/** In Tulle, 23 km from the default site. */
export const USER_POSITION = { lat: 45.2658, lon: 1.7722 };

export function createFakeLocation(
  result: LocationResult = { status: 'FOUND', position: USER_POSITION },
) {
  return { requestPosition: jest.fn(async () => result) };
}
