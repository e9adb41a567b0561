import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { RoutingService } from '@/services/routing';

import { getErrorCode } from './httpClient';
import type { Route } from './types';

const routeSchema: z.ZodType<Route> = z.object({
  distanceMeters: z.number(),
  durationSeconds: z.number(),
  coordinates: z.array(z.object({ lat: z.number(), lon: z.number() })),
});

export function createRoutingApi(httpClient: AxiosInstance): RoutingService {
  return {
    async findRoute(origin, destination) {
      try {
        const { data } = await httpClient.post<unknown>('/route', { origin, destination });
        return { status: 'FOUND', route: routeSchema.parse(data) };
      } catch (error) {
        const code = getErrorCode(error);
        if (code === 'NO_ROUTE') return { status: 'NO_ROUTE' };
        return { status: code === 'FEATURE_DISABLED' ? 'DISABLED' : 'UNAVAILABLE' };
      }
    },
  };
}
