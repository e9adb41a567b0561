import type { Route } from '@/api/types';
import type { RoutingResult } from '@/services/routing';

/** From Tulle to Argentat. */
export const FAKE_ROUTE: Route = {
  distanceMeters: 31_400,
  durationSeconds: 2040,
  coordinates: [
    { lat: 45.26667, lon: 1.76667 },
    { lat: 45.17, lon: 1.87 },
    { lat: 45.09244, lon: 1.94243 },
  ],
};

export function createFakeRouting(result: RoutingResult = { status: 'FOUND', route: FAKE_ROUTE }) {
  return { findRoute: jest.fn(async () => result) };
}
