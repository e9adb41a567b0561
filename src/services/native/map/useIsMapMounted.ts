import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Longer than a screen transition, during which the map is still visible. */
export const UNMOUNT_DELAY_MS = 600;

/**
 * False on Android while another screen covers the map. Each time that a covered map reappears,
 * react-native-maps leaks its previous renderer, and it loses the children of one that was covered
 * before it became ready. A new map has neither fault.
 */
export function useIsMapMounted(): boolean {
  const shouldMount = useIsFocused() || Platform.OS !== 'android';
  const [isMounted, setIsMounted] = useState(shouldMount);

  useEffect(() => {
    if (shouldMount) return;
    const timer = setTimeout(() => setIsMounted(false), UNMOUNT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsMounted(true);
    };
  }, [shouldMount]);

  return isMounted;
}
