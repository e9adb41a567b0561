import type { NavigationAction, NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';

import { parseDeepLink } from './deepLinks';
import type { RootStackParamList } from './routeParams';

/**
 * Opens incoming links. A link that arrives before the navigator exists, as while the safety
 * notice is shown, stays pending until the returned function is called.
 */
export function useDeepLinks(navigation: NavigationContainerRef<RootStackParamList>): () => void {
  const { links, notifications } = useServices();
  const pendingAction = useRef<NavigationAction>(null);

  const openPendingLink = useCallback(() => {
    if (pendingAction.current === null || !navigation.isReady()) return;
    navigation.dispatch(pendingAction.current);
    pendingAction.current = null;
  }, [navigation]);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url === null) return;
      pendingAction.current = parseDeepLink(url);
      openPendingLink();
    }
    void links.getInitialUrl().then(handleUrl);
    const unsubscribeFromLinks = links.subscribe(handleUrl);
    const unsubscribeFromNotifications = notifications.subscribe(handleUrl);
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromNotifications();
    };
  }, [links, notifications, openPendingLink]);

  return openPendingLink;
}
