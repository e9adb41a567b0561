import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { FONT_ASSETS } from '@/constants/text/fonts';
import type { Services } from '@/services/services';
import { hydrateStores } from '@/stores/hydrateStores';

import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';

/** Keeps the splash screen up until the fonts and the cache are loaded; never waits for the API. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const [areStoresHydrated, setAreStoresHydrated] = useState(false);
  const isReady = areStoresHydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void hydrateStores().then(() => setAreStoresHydrated(true));
  }, []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <AppContent />
    </AppProviders>
  );
}
