import { create } from 'zustand';

import type { LaunchResource } from '@/api/launchSchemas';

interface ConnectionState {
  /** The resources whose latest refresh failed. */
  failedResources: readonly LaunchResource[];
}

export const useConnectionStore = create<ConnectionState>(() => ({ failedResources: [] }));

export function selectIsOffline({ failedResources }: ConnectionState): boolean {
  return failedResources.length > 0;
}

export function setResourceFailed(name: LaunchResource, hasFailed: boolean): void {
  useConnectionStore.setState(({ failedResources }) => {
    const otherResources = failedResources.filter((resource) => resource !== name);
    return { failedResources: hasFailed ? [...otherResources, name] : otherResources };
  });
}
