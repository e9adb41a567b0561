import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { retryLaunchData } from '@/sync/refreshLaunchData';

interface ManualRefresh {
  isRefreshing: boolean;
  refreshData: () => Promise<void>;
}

/** Backs a pull-to-refresh control or a retry button for the launch data and `reloadOtherData`. */
export function useManualRefresh(reloadOtherData?: () => Promise<void>): ManualRefresh {
  const { launchApi } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([retryLaunchData(launchApi), reloadOtherData?.()]);
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshData };
}
