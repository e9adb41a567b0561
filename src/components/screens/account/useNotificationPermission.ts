import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import type { NotificationPermission } from '@/services/notifications';

interface NotificationPermissionState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  // The user may be coming back from the system settings.
  useEffect(() => {
    if (isForeground) void notifications.getPermission().then(setPermission);
  }, [isForeground, notifications]);

  return {
    permission,
    requestPermission: () => notifications.requestPermission().then(setPermission),
  };
}
