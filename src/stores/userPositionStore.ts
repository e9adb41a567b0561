import { create } from 'zustand';

import type { Position } from '@/api/types';

// Never persisted: the position is personal data, and would be wrong at the next launch.
const useUserPositionStore = create<{ position: Position | null }>(() => ({ position: null }));

export function setUserPosition(position: Position): void {
  useUserPositionStore.setState({ position });
}

/** Returns the last position that the user requested since launch. */
export function useUserPosition(): Position | null {
  return useUserPositionStore(({ position }) => position);
}
