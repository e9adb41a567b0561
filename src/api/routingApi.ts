import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { RoutingService } from '@/services/routing';

import { getErrorCode } from './httpClient';
import type { Route } from './types';

const positionSchema = z.object({ lat: z.number(), lon: z.number() });
const requestSchema = z.object({ origin: positionSchema, destination: positionSchema });

const routeSchema: z.ZodType<Route> = z.object({
  distanceMeters: z.number(),
  durationSeconds: z.number(),
  coordinates: z.array(positionSchema),
});

export function createRoutingApi(httpClient: AxiosInstance): RoutingService {
  return {
    async findRoute(origin, destination) {
      try {
        // Parsing strips the other fields of a site or a town, which the API refuses.
        const body = requestSchema.parse({ origin, destination });
        const { data } = await httpClient.post<unknown>('/route', body);
        return { status: 'FOUND', route: routeSchema.parse(data) };
      } catch (error) {
        const code = getErrorCode(error);
        if (code === 'NO_ROUTE') return { status: 'NO_ROUTE' };
        return { status: code === 'FEATURE_DISABLED' ? 'DISABLED' : 'UNAVAILABLE' };
      }
    },
  };
}
