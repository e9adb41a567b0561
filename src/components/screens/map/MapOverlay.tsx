import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Site } from '@/api/types';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useLoadStatus } from '@/hooks/useLaunchData';
import { useSnackbarHeight } from '@/stores/snackbarStore';

import { FloatingCard } from './FloatingCard';
import { MapControls } from './MapControls';
import { MapStatus } from './MapStatus';
import { NoSitesState } from './NoSitesState';
import type { LocateControl } from './useLocateUser';
import type { MapCamera } from './useMapCamera';

interface MapOverlayProps extends PropsWithChildren {
  sites: readonly Site[];
  camera: MapCamera;
  locateControl: LocateControl;
}

/** Keeps the map's credits and its provider's logo in view. */
const CREDITS_CLEARANCE = 28;

/**
 * Everything that floats below the header, with `children` in the card. Its parent must be a
 * column that covers the map exactly, because the clear area is measured against it.
 */
export function MapOverlay({
  sites,
  camera,
  locateControl,
  children,
}: MapOverlayProps): ReactElement {
  const isEmpty = useLoadStatus('sites') !== 'loading' && sites.length === 0;
  const snackbarHeight = useSnackbarHeight();
  const cardContent = isEmpty ? <NoSitesState /> : children;
  const areControlsHidden = useIsCompactLayout() && Boolean(cardContent);

  return (
    <>
      <MapStatus sites={sites} camera={camera} />
      <View
        testID="clear-area"
        style={[styles.clearArea, !isEmpty && styles.markerClearance]}
        onLayout={camera.handleClearAreaLayout}
      />
      {!areControlsHidden && <MapControls {...locateControl} />}
      {cardContent && <FloatingCard>{cardContent}</FloatingCard>}
      <View style={[styles.spacer, { height: CREDITS_CLEARANCE + snackbarHeight }]} />
    </>
  );
}

const styles = StyleSheet.create({
  clearArea: { flexGrow: 1, pointerEvents: 'none' },
  // A tall card scrolls rather than cover the selected marker.
  markerClearance: { minHeight: TOUCH_TARGET_SIZE },
  spacer: { pointerEvents: 'none' },
});
