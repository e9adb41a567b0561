import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { startWatchReconciliation } from '@/notifications/watches';
import { hasNotificationsEnabled, useAccountStore } from '@/stores/accountStore';
import { startAccountSync } from '@/sync/account/syncAccount';

/** Keeps the account in sync, and the background check scheduled while the profile needs it. */
export function useAccountSync(): void {
  const services = useServices();
  const isCheckEnabled = useAccountStore(({ profile }) => hasNotificationsEnabled(profile));

  useEffect(() => startAccountSync(services), [services]);
  useEffect(() => startWatchReconciliation(), []);
  useEffect(() => {
    void services.backgroundTask.setEnabled(isCheckEnabled);
  }, [isCheckEnabled, services]);
}
