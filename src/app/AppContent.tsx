import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SnackbarHost } from '@/components/toast/SnackbarHost';
import { useServices } from '@/context/ServicesContext';
import { usePalette } from '@/context/ThemeContext';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useFavouritesPrefetch } from '@/hooks/useFavouritesPrefetch';
import { useIsForeground } from '@/hooks/useIsForeground';
import { startForegroundSync } from '@/sync/startForegroundSync';

import { NavigationRoot } from './NavigationRoot';

export function AppContent(): ReactElement {
  const services = useServices();
  const palette = usePalette();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) return startForegroundSync(services);
  }, [isForeground, services]);
  useAccountSync();
  useFavouritesPrefetch();

  return (
    <View style={[styles.root, { backgroundColor: palette.background }]}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationRoot />
      <SnackbarHost />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
