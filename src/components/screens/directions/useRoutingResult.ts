import { useEffect, useState } from 'react';

import type { Position } from '@/api/types';
import { useServices } from '@/context/ServicesContext';
import type { RoutingResult } from '@/services/routing';

/** Sends one request per `origin` object. Returns null without one, or until its result arrives. */
export function useRoutingResult(
  origin: Position | null,
  { lat, lon }: Position,
): RoutingResult | null {
  const { routing } = useServices();
  const [response, setResponse] = useState<{ origin: Position; result: RoutingResult }>();

  useEffect(() => {
    if (origin === null) return;
    let isCurrent = true;
    void routing.findRoute({ lat: origin.lat, lon: origin.lon }, { lat, lon }).then((result) => {
      if (isCurrent) setResponse({ origin, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [routing, origin, lat, lon]);

  return response?.origin === origin ? response.result : null;
}
