import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocationResult } from '@/services/location';
import { setUserPosition } from '@/stores/userPositionStore';

interface LocationRequest {
  isLocating: boolean;
  /** Call it from a press only, since it can open the permission dialog. Never rejects. */
  requestPosition: () => Promise<LocationResult>;
}

export function useLocationRequest(): LocationRequest {
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition(): Promise<LocationResult> {
    setIsLocating(true);
    const result = await location.requestPosition();
    if (result.status === 'FOUND') setUserPosition(result.position);
    setIsLocating(false);
    return result;
  }

  return { isLocating, requestPosition };
}
