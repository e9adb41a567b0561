import type { Position, Route } from '@/api/types';

export type RoutingFailure = 'NO_ROUTE' | 'DISABLED' | 'UNAVAILABLE';

export type RoutingResult = { status: 'FOUND'; route: Route } | { status: RoutingFailure };

export interface RoutingService {
  /** Finds a driving route. Never rejects. */
  findRoute(origin: Position, destination: Position): Promise<RoutingResult>;
}
